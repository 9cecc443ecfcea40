import type { ReactNode } from 'react'

import { Bubble } from '@/components/common/Bubble'
import { Text } from '@/components/ui/Text'
import type { OutboxEntry } from '@/features/outbox/outbox-store'
import { removeOutboxEntry, setOutboxRefusal } from '@/features/outbox/outbox-store'
import { useAccount } from '@/lib/account-context'
import { translateErrorCode } from '@/lib/feedback'

import { FailureNotice } from './FailureNotice'
import { MessageFooter } from './MessageFooter'

/** A message that is still on this phone. */
export function OutboxBubble({ entry }: { entry: OutboxEntry }): ReactNode {
  const { member } = useAccount()
  const { clientMessageId, refusal } = entry
  return (
    <Bubble author="agent" authorName={member.name}>
      <Text selectable>{entry.text}</Text>
      <MessageFooter time={entry.createdAt} status={refusal ? 'failed' : 'pending'} />
      {refusal && (
        <FailureNotice
          reason={translateErrorCode(refusal)}
          onRetry={() => setOutboxRefusal(clientMessageId, undefined)}
          onDiscard={() => removeOutboxEntry(clientMessageId)}
        />
      )}
    </Bubble>
  )
}
