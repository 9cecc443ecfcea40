import type { Plan } from '@recado/contracts/plans'
import { PLAN_LIMITS } from '@recado/contracts/plans'
import Check from 'lucide-react-native/icons/check'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Badge } from '@/components/ui/Badge'
import { Icon } from '@/components/ui/Icon'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
})

/** `children` follows the plan's limits. */
export function PlanCard({ plan, isCurrent, children }: PropsWithChildren<{ plan: Plan, isCurrent: boolean }>): ReactNode {
  const { t } = useTranslation('plan')
  const { aiReplyCount, channelCount } = PLAN_LIMITS[plan]
  return (
    <Section isPadded>
      <View style={styles.line}>
        <Text role="heading" size="figure" font="semibold" style={styles.fill}>{t(`names.${plan}`)}</Text>
        {isCurrent && <Badge label={t('current')} tone="success" />}
      </View>
      {[t('replyLimit', { limit: aiReplyCount }), t('channelLimit', { count: channelCount })].map(limitText => (
        <View key={limitText} style={styles.line}>
          <Icon icon={Check} size={16} color="textSecondary" />
          <Text style={styles.fill}>{limitText}</Text>
        </View>
      ))}
      {children}
    </Section>
  )
}
