import type { MessageStatus } from '@recado/contracts/messages'
import Check from 'lucide-react-native/icons/check'
import CheckCheck from 'lucide-react-native/icons/check-check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useDateFormatter } from '@/lib/dates'
import { SPACING } from '@/theme/tokens'

const STATUS_ICONS = {
  pending: { icon: Clock, color: 'textSecondary' },
  sent: { icon: Check, color: 'textSecondary' },
  delivered: { icon: CheckCheck, color: 'textSecondary' },
  read: { icon: CheckCheck, color: 'human' },
  failed: { icon: CircleAlert, color: 'danger' },
} as const

const styles = StyleSheet.create({ footer: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: SPACING.xs } })

interface MessageFooterProps {
  time: string
  /** Absent for a customer's message. */
  status?: MessageStatus
  reaction?: string | null
  isEdited?: boolean
  /** Offered to screen readers, which cannot long-press the bubble. */
  onShowActions?: () => void
}

export function MessageFooter({ time, status, reaction, isEdited, onShowActions }: MessageFooterProps): ReactNode {
  const { t } = useTranslation('chat')
  const { formatDate } = useDateFormatter()
  return (
    <View style={styles.footer}>
      {Boolean(reaction) && <Text aria-label={t('placeholders.reaction', { emoji: reaction })}>{reaction}</Text>}
      {isEdited && <Text size="caption" color="textSecondary">{t('edited')}</Text>}
      <Text
        size="caption"
        font="mono"
        color="textSecondary"
        accessibilityActions={onShowActions && [{ name: 'longpress', label: t('actions.title') }]}
        onAccessibilityAction={onShowActions}
      >
        {formatDate(time, 'time')}
      </Text>
      {status && <View accessible role="img" aria-label={t(`statuses.${status}`)}><Icon {...STATUS_ICONS[status]} size={14} /></View>}
    </View>
  )
}
