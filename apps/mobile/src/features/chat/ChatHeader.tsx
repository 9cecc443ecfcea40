import type { Conversation, ConversationMode } from '@recado/contracts/conversations'
import { getWindowRemainingMs } from '@recado/contracts/messaging-window'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { StackHeader } from '@/components/common/ScreenHeader'
import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { getCustomerName } from '@/lib/customer-name'
import { useDurationFormatter } from '@/lib/durations'
import { useNow } from '@/lib/use-now'
import { createThemedStyles } from '@/theme/theme'
import { MAX_FONT_SCALES, SPACING } from '@/theme/tokens'

const SUBTITLE_PROPS = { size: 'secondary', color: 'textSecondary', numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALES.header } as const

const useStyles = createThemedStyles(colors => ({
  header: { paddingBottom: SPACING.xs, borderBottomWidth: 1, borderBottomColor: colors.separator },
  customer: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
  subtitle: { flexDirection: 'row' },
  // On a narrow screen the category is truncated, and the remaining time is not.
  category: { flexShrink: 1 },
  window: { flexShrink: 0, maxWidth: '100%' },
}))

interface ChatHeaderProps {
  conversation: Conversation
  isUpdating: boolean
  onChangeMode: (mode: ConversationMode) => void
  onOpenCustomer: () => void
}

export function ChatHeader({ conversation, isUpdating, onChangeMode, onOpenCustomer }: ChatHeaderProps): ReactNode {
  const { t } = useTranslation('chat')
  const styles = useStyles()
  const formatDuration = useDurationFormatter()
  const remainingMs = getWindowRemainingMs(conversation.lastInboundAt, useNow())
  const closedLabel = t(conversation.lastInboundAt ? 'windowClosed' : 'noInboundMessage')
  const windowLabel = remainingMs > 0 ? t('timeLeft', { duration: formatDuration(remainingMs) }) : closedLabel
  const nextMode = conversation.mode === 'ai' ? 'human' : 'ai'

  return (
    <View style={styles.header}>
      <StackHeader actions={<Button label={t(`switchTo.${nextMode}`)} variant="secondary" isCompact isDisabled={isUpdating} onPress={() => onChangeMode(nextMode)} />}>
        <Touchable accessibilityHint={t('customerDetails')} style={styles.customer} onPress={() => onOpenCustomer()}>
          <Avatar name={conversation.customer.displayName} channelKind={conversation.channel.kind} />
          <View style={styles.labels}>
            <Text role="heading" font="semibold" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.header}>{getCustomerName(conversation.customer)}</Text>
            <View style={styles.subtitle}>
              {conversation.category !== null && <Text {...SUBTITLE_PROPS} style={styles.category}>{conversation.category}</Text>}
              <Text {...SUBTITLE_PROPS} style={styles.window}>{conversation.category === null ? windowLabel : `\u00A0· ${windowLabel}`}</Text>
            </View>
          </View>
        </Touchable>
      </StackHeader>
    </View>
  )
}
