import type { MessagePreview } from '@recado/contracts/messages'
import { useTranslation } from 'react-i18next'

import { formatPlaybackTime } from '@/features/audio/playback-time'
import { useAccount } from '@/lib/account-context'

/** One line that describes a message, for an Inbox row or a quotation. */
export function useSnippet(message: MessagePreview | null): string {
  const { t } = useTranslation('inbox')
  const { member } = useAccount()
  if (!message) {
    return ''
  }
  const typeLabel = message.type === 'text' && message.text ? null : t(`messageTypes.${message.type}`)
  const duration = message.durationMs === undefined ? null : formatPlaybackTime(message.durationMs)
  const text = [typeLabel, duration, message.text?.replaceAll(/\s+/g, ' ')].filter(Boolean).join(' · ')
  if (message.author !== 'agent' || !message.authorName) {
    return text
  }
  return `${message.memberId === member.id ? t('you') : message.authorName}: ${text}`
}
