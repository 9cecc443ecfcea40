import type { Campaign } from '@recado/contracts/campaigns'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { StatusLabel } from '@/components/ui/StatusLabel'
import { Text } from '@/components/ui/Text'

import { useCampaignFacts } from './use-campaign-facts'

const styles = StyleSheet.create({ facts: { gap: 2 } })

export function CampaignFactList({ campaign }: { campaign: Campaign }): ReactNode {
  const { status, description, audience } = useCampaignFacts(campaign)
  return (
    <View style={styles.facts}>
      <StatusLabel {...status} />
      <Text>{description}</Text>
      <Text size="secondary" color="textSecondary">{audience}</Text>
    </View>
  )
}
