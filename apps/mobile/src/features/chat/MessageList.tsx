import type { Message } from '@recado/contracts/messages'
import type { FlashListRef } from '@shopify/flash-list'
import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'

import type { PagedQueryState } from '@/components/common/PagedList'
import { QueryContent } from '@/components/common/QueryContent'
import { Spinner } from '@/components/ui/Spinner'
import type { OutboxEntry } from '@/features/outbox/outbox-store'
import { useAccount } from '@/lib/account-context'
import { getNextPageLoader, listPagedItems } from '@/lib/paged-data'
import { SPACING } from '@/theme/tokens'

import type { ChatRow } from './chat-rows'
import { buildChatRows } from './chat-rows'
import { DaySeparator } from './DaySeparator'
import { MessageActionSheet } from './MessageActionSheet'
import { MessageBubble } from './MessageBubble'
import { OutboxBubble } from './OutboxBubble'
import { ReceiptNotice } from './ReceiptNotice'
import { useEndAnchor } from './use-end-anchor'

// The list starts at the newest message, and follows new ones while the member is near the end.
const SCROLL_POSITION_OPTIONS = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 }

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.lg } })

interface MessageListProps {
  query: PagedQueryState<Message>
  outboxEntries: OutboxEntry[]
  onRetryMessage: (message: Message) => void
}

export function MessageList({ query, outboxEntries, onRetryMessage }: MessageListProps): ReactNode {
  const { business } = useAccount()
  const rows = buildChatRows(listPagedItems(query.data), outboxEntries, business.timezone)
  const listRef = useRef<FlashListRef<ChatRow>>(null)
  const anchorProps = useEndAnchor(listRef)
  const [selectedMessage, setSelectedMessage] = useState<Message>()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const newestQueuedId = outboxEntries.at(-1)?.clientMessageId

  // A member who sends while reading older messages is taken to their new one.
  useEffect(() => {
    if (newestQueuedId) {
      listRef.current?.scrollToEnd()
    }
  }, [newestQueuedId])

  function showActions(message: Message): void {
    setSelectedMessage(message)
    setIsSheetOpen(true)
  }

  function renderRow({ item }: { item: ChatRow }): ReactElement {
    switch (item.type) {
      case 'day':
        return <DaySeparator time={item.time} />
      case 'message':
        return <MessageBubble message={item.message} onRetry={onRetryMessage} onShowActions={showActions} />
      case 'receipt':
        return (
          <ReceiptNotice key={item.key} receipt={item.receipt}>
            {item.messages.map(message => <MessageBubble key={message.id} message={message} onRetry={onRetryMessage} onShowActions={showActions} />)}
          </ReceiptNotice>
        )
      case 'outbox':
        return <OutboxBubble entry={item.entry} />
    }
  }

  const list = (
    <FlashList
      {...anchorProps}
      ref={listRef}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={query.isFetchingNextPage ? <Spinner /> : null}
      onStartReached={getNextPageLoader(query)}
    />
  )
  return (
    <>
      {/* Queued messages stay visible when the history cannot be loaded. */}
      {rows.length > 0 ? list : <QueryContent query={query}>{() => list}</QueryContent>}
      {selectedMessage && <MessageActionSheet key={selectedMessage.id} message={selectedMessage} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
