import type { Message } from '@recado/contracts/messages'
import type { LucideIcon } from 'lucide-react-native'
import Copy from 'lucide-react-native/icons/copy'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { OptionSheet } from '@/components/ui/OptionSheet'
import { openMessageCorrection } from '@/features/assistant/fix-answer'
import { usePermission } from '@/lib/account-context'
import { copyText } from '@/lib/clipboard'
import { useDateFormatter } from '@/lib/dates'

import { useShareMedia } from './use-share-media'

interface MessageAction {
  label: string
  icon: LucideIcon
  onPress: () => void
}

interface MessageActionSheetProps {
  message: Message
  isOpen: boolean
  onClose: () => void
}

export function MessageActionSheet({ message, ...sheetProps }: MessageActionSheetProps): ReactNode {
  const { t } = useTranslation(['chat', 'assistant'])
  const canFixAnswer = usePermission('assistant.manage')
  const { formatDate } = useDateFormatter()
  const shareMutation = useShareMedia()
  const { media } = message
  const text = message.text ?? message.transcript

  const actions: MessageAction[] = []
  if (text) {
    actions.push({ label: t('actions.copy'), icon: Copy, onPress: () => copyText(text) })
  }
  if (media) {
    actions.push({ label: t('actions.share'), icon: Share, onPress: () => shareMutation.mutate(media) })
  }
  if (message.author === 'assistant' && canFixAnswer) {
    actions.push({ label: t('assistant:sources.fixAnswer'), icon: Pencil, onPress: () => openMessageCorrection(message) })
  }

  if (actions.length === 0) {
    return null
  }
  return (
    <OptionSheet
      {...sheetProps}
      title={formatDate(message.createdAt, 'dateTime')}
      options={actions.map(({ label, icon }, index) => ({ label, icon, value: index }))}
      onSelect={index => actions[index]?.onPress()}
    />
  )
}
