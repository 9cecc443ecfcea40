import type { ChannelSummary } from '@recado/contracts/channels'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/Banner'
import { QuotaBanner } from '@/features/assistant/QuotaBanner'
import { OnboardingContainer } from '@/features/onboarding/OnboardingContainer'
import { SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({ banners: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs } })

interface InboxBannersProps {
  channels: ChannelSummary[]
  onOpenChannels?: () => void
}

/** The notices above the conversations. */
export function InboxBanners({ channels, onOpenChannels }: InboxBannersProps): ReactNode {
  const { t } = useTranslation(['inbox', 'channels', 'common'])
  return (
    <View style={styles.banners}>
      {channels.filter(channel => channel.status === 'error').map(channel => (
        <Banner
          key={channel.id}
          tone="danger"
          message={t(onOpenChannels ? 'channelError.owner' : 'channelError.agent', { channel: t(`common:channelKinds.${channel.kind}`) })}
          action={onOpenChannels && { label: t('channels:reconnect'), onPress: onOpenChannels }}
        />
      ))}
      <QuotaBanner />
      <OnboardingContainer />
    </View>
  )
}
