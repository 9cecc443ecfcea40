import type { Conversation } from '@recado/contracts/conversations'
import { isWindowOpen } from '@recado/contracts/messaging-window'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/Banner'
import type { ComposedMessage } from '@/features/outbox/use-queue-message'
import { useNow } from '@/lib/use-now'
import { SPACING } from '@/theme/tokens'

import { Composer } from './Composer'

const styles = StyleSheet.create({ notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm } })

export interface ReplyAreaProps {
  conversation: Conversation
  onSend: (message: ComposedMessage) => Promise<void>
  onUseTemplate: () => void
  /** Absent for members who cannot manage channels. */
  onOpenChannels?: () => void
}

function RestrictionNotice({ conversation: { channel }, onUseTemplate, onOpenChannels }: Omit<ReplyAreaProps, 'onSend'>): ReactNode {
  const { t } = useTranslation(['chat', 'channels', 'common'])
  if (channel.status !== 'connected') {
    const message = t(onOpenChannels ? 'channels:reconnectToReply' : 'channels:errors.channel_not_connected')
    return <Banner tone="danger" message={message} action={onOpenChannels && { label: t('channels:reconnect'), onPress: onOpenChannels }} />
  }
  if (channel.kind === 'whatsapp') {
    return <Banner tone="warning" message={t('window.templateRequired')} action={{ label: t('window.useTemplate'), onPress: onUseTemplate }} />
  }
  return <Banner tone="warning" message={t('window.noTemplates', { channel: t(`common:channelKinds.${channel.kind}`) })} />
}

/** The composer, and the reason when a free-form reply cannot be sent. */
export function ReplyArea({ onSend, ...noticeProps }: ReplyAreaProps): ReactNode {
  const { conversation } = noticeProps
  const now = useNow()
  const canSend = conversation.channel.status === 'connected' && isWindowOpen(conversation.lastInboundAt, now)
  return (
    <>
      {!canSend && <View style={styles.notice}><RestrictionNotice {...noticeProps} /></View>}
      <Composer key={conversation.id} draftKey={conversation.id} channelKind={conversation.channel.kind} canSend={canSend} onSend={onSend} />
    </>
  )
}
