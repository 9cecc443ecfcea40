import type { Campaign } from '@recado/contracts/campaigns'
import { CANCELLABLE_STATUSES } from '@recado/contracts/campaigns'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { useLocale } from '@/lib/i18n'
import { createThemedStyles } from '@/theme/theme'
import { RADIUS, SPACING } from '@/theme/tokens'

import { CampaignFactList } from './CampaignFactList'
import { SUMMARY_COUNT_NAMES } from './use-campaign-facts'

const useStyles = createThemedStyles(colors => ({
  summary: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, flexBasis: '40%', padding: SPACING.md, borderRadius: RADIUS.lg, backgroundColor: colors.neutralTint },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
}))

export interface CampaignActions {
  areActionsDisabled: boolean
  onResume: () => void
  onCancel: () => void
}

function CountTile({ label, count, totalCount }: { label: string, count: number, totalCount: number }): ReactNode {
  const styles = useStyles()
  const locale = useLocale()
  return (
    <View accessible style={styles.tile}>
      <Text size="secondary" color="textSecondary">{label}</Text>
      <View style={styles.figures}>
        <Text size="figure" font="semibold">{count.toLocaleString(locale)}</Text>
        {count > 0 && <Text size="secondary" color="textSecondary">{(count / totalCount).toLocaleString(locale, { style: 'percent' })}</Text>}
      </View>
    </View>
  )
}

export function CampaignSummary({ campaign, areActionsDisabled, onResume, onCancel }: CampaignActions & { campaign: Campaign }): ReactNode {
  const { t } = useTranslation('campaigns')
  const styles = useStyles()
  const { status, stopReason, templateId, counts, recipientCount } = campaign
  return (
    <View style={styles.summary}>
      <CampaignFactList campaign={campaign} />
      {status === 'sending' && <ProgressBar label={t('progress')} fraction={1 - counts.queued / Math.max(1, recipientCount)} />}
      {stopReason && <Banner tone="danger" message={t(`stopReasons.${stopReason}`)} />}
      {status === 'failed' && templateId !== null && <Button label={t('resume')} isDisabled={areActionsDisabled} onPress={onResume} />}
      {status !== 'scheduled' && (
        <View style={styles.tiles}>
          {SUMMARY_COUNT_NAMES.map(name => <CountTile key={name} label={t(`counts.${name}`)} count={counts[name]} totalCount={recipientCount} />)}
        </View>
      )}
      {CANCELLABLE_STATUSES.includes(status) && <Button label={t('cancel')} variant="danger" isDisabled={areActionsDisabled} onPress={onCancel} />}
    </View>
  )
}
