import type { Campaign } from '@recado/contracts/campaigns'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { StatusRow } from '@/components/common/StatusRow'
import { Badge } from '@/components/ui/Badge'
import { Text } from '@/components/ui/Text'
import { SPACING } from '@/theme/tokens'

import { SUMMARY_COUNT_NAMES, useCampaignFacts } from './use-campaign-facts'

const styles = StyleSheet.create({ counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs } })

export function CampaignRow({ campaign, onPress }: { campaign: Campaign, onPress: (campaignId: string) => void }): ReactNode {
  const { t } = useTranslation('campaigns')
  const { status, description } = useCampaignFacts(campaign)
  const badges = SUMMARY_COUNT_NAMES.filter(name => campaign.counts[name] > 0).map(name => (
    <Badge key={name} label={t('countLabel', { label: t(`counts.${name}`), count: campaign.counts[name] })} tone={name === 'failed' ? 'danger' : 'neutral'} />
  ))
  return (
    <StatusRow title={campaign.name} status={status} onPress={() => onPress(campaign.id)}>
      <Text size="secondary" color="textSecondary">{description}</Text>
      {badges.length > 0 && <View style={styles.counts}>{badges}</View>}
    </StatusRow>
  )
}
