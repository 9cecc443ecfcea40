import type { InsightStatus } from '@recado/contracts/crm'
import { MIN_INSIGHT_CONVERSATION_COUNT } from '@recado/contracts/crm'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Markdown from 'react-native-markdown-display'

import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useIsOffline } from '@/lib/connectivity'
import { useDateFormatter } from '@/lib/dates'
import { createThemedStyles } from '@/theme/theme'
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_SIZES } from '@/theme/tokens'

const useStyles = createThemedStyles(colors => ({
  card: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md, borderRadius: RADIUS.lg, backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
}))

const useMarkdownStyles = createThemedStyles(colors => ({
  body: { ...TEXT_SIZES.body, fontFamily: FONT_FAMILIES.regular, color: colors.textPrimary },
  paragraph: { marginTop: 0, marginBottom: SPACING.sm },
  // Each weight is a font family of its own.
  strong: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
  blockquote: { backgroundColor: colors.controlBackground },
  code_inline: { backgroundColor: colors.controlBackground },
  fence: { backgroundColor: colors.controlBackground },
}))

interface InsightCardProps {
  insightQuery: QueryState<InsightStatus>
  isRefreshing: boolean
  onRefresh: () => void
}

function InsightText({ insight, hasEnoughData }: InsightStatus): ReactNode {
  const { t } = useTranslation('crm')
  const markdownStyles = useMarkdownStyles()
  const { formatDate } = useDateFormatter()
  if (!insight) {
    return <Text color="textSecondary">{hasEnoughData ? t('insights.notGenerated') : t('insights.insufficientData', { minimum: MIN_INSIGHT_CONVERSATION_COUNT })}</Text>
  }
  return (
    <>
      {/* A model wrote the text, so its images and links stay inert. */}
      <Markdown style={markdownStyles} rules={{ image: () => null }} onLinkPress={() => false}>{insight.text}</Markdown>
      <Text size="caption" color="textSecondary">{t('insights.generatedAt', { time: formatDate(insight.generatedAt, 'dateTime') })}</Text>
    </>
  )
}

export function InsightCard({ insightQuery, isRefreshing, onRefresh }: InsightCardProps): ReactNode {
  const { t } = useTranslation('crm')
  const styles = useStyles()
  const isOffline = useIsOffline()
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Icon icon={Sparkles} size={16} color="assistant" />
        <Text role="heading" font="medium" color="assistant" style={styles.title}>{t('insights.title')}</Text>
        <Touchable aria-busy={isRefreshing} disabled={isRefreshing || isOffline || !insightQuery.data?.hasEnoughData} style={styles.row} onPress={() => onRefresh()}>
          <Icon icon={RefreshCw} size={14} />
          <Text size="secondary">{t(isRefreshing ? 'insights.refreshing' : 'insights.refresh')}</Text>
        </Touchable>
      </View>
      <QueryContent query={insightQuery}>{status => <InsightText {...status} />}</QueryContent>
    </View>
  )
}
