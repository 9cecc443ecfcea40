import type { Conversation } from '@recado/contracts/conversations'
import type { ReactNode } from 'react'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useDraft } from '@/features/outbox/draft-store'
import { getCustomerName } from '@/lib/customer-name'
import { useDateFormatter } from '@/lib/dates'
import { useNow } from '@/lib/use-now'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

import { ConversationBadges } from './ConversationBadges'
import { formatUnreadCount } from './unread-count'
import { useSnippet } from './use-snippet'

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  details: { flex: 1, gap: 3, paddingBottom: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.separator },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  unreadCount: { minWidth: 18, alignItems: 'center', paddingHorizontal: 5, paddingVertical: 1, borderRadius: RADIUS.full, backgroundColor: colors.textPrimary },
}))

interface ConversationRowProps {
  conversation: Conversation
  onPress: (conversationId: string) => void
}

export const ConversationRow = memo(({ conversation, onPress }: ConversationRowProps): ReactNode => {
  const { t } = useTranslation('inbox')
  const styles = useStyles()
  const now = useNow()
  const { formatRecency } = useDateFormatter()
  const snippet = useSnippet(conversation.lastMessage)
  const draft = useDraft(conversation.id).trim()
  const { customer, channel, unreadCount } = conversation

  return (
    <Touchable style={styles.row} onPress={() => onPress(conversation.id)}>
      <Avatar name={customer.displayName} channelKind={channel.kind} />
      <View style={styles.details}>
        <View style={styles.line}>
          <Text font="semibold" numberOfLines={1} style={styles.fill}>{getCustomerName(customer)}</Text>
          <Text size="caption" font="mono" color="textSecondary">{formatRecency(conversation.lastMessageAt, now)}</Text>
        </View>
        <View style={styles.line}>
          <Text color={unreadCount > 0 ? 'textPrimary' : 'textSecondary'} numberOfLines={1} style={styles.fill}>{draft ? t('draft', { text: draft }) : snippet}</Text>
          {unreadCount > 0 && (
            <View aria-label={t('unreadMessages', { count: unreadCount })} style={styles.unreadCount}>
              <Text size="caption" font="semibold" color="surface">{formatUnreadCount(unreadCount)}</Text>
            </View>
          )}
        </View>
        <ConversationBadges conversation={conversation} now={now} />
      </View>
    </Touchable>
  )
})
