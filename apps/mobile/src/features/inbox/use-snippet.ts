import type { MessagePreview } from '@recado/contracts/messages'
import { useTranslation } from 'react-i18next'

import { useAccount } from '@/lib/account-context'

/** One line that describes a conversation's last message. */
export function useSnippet(message: MessagePreview | null): string {
  const { t } = useTranslation('inbox')
  const { member } = useAccount()
  if (!message) {
    return ''
  }
  const text = message.text?.replaceAll(/\s+/g, ' ') || t(`messageTypes.${message.type}`)
  if (message.author !== 'agent' || !message.authorName) {
    return text
  }
  return `${message.memberId === member.id ? t('you') : message.authorName}: ${text}`
}
