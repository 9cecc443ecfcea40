import type { PaymentProviderStatus } from '@recado/contracts/payment-providers'
import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import KeyRound from 'lucide-react-native/icons/key-round'
import Unplug from 'lucide-react-native/icons/unplug'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Banner } from '@/components/ui/Banner'
import { ListRow } from '@/components/ui/ListRow'
import { Section } from '@/components/ui/Section'
import { StatusLabel } from '@/components/ui/StatusLabel'
import { Text } from '@/components/ui/Text'
import { createThemedStyles } from '@/theme/theme'
import { SPACING } from '@/theme/tokens'

const useStyles = createThemedStyles(colors => ({
  header: { gap: SPACING.xs, padding: SPACING.lg, borderBottomWidth: 1, borderBottomColor: colors.separator },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
}))

interface ProviderCardProps {
  status: PaymentProviderStatus
  onConnect: () => void
  onDisconnect: () => void
}

export function ProviderCard({ status, onConnect, onDisconnect }: ProviderCardProps): ReactNode {
  const { t } = useTranslation('paymentProviders')
  const styles = useStyles()
  const { isConnected } = status
  const providerName = PAYMENT_PROVIDERS[status.provider].name
  return (
    <Section>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Text role="heading" font="semibold">{providerName}</Text>
          <StatusLabel label={t(isConnected ? 'connected' : 'notConnected')} tone={isConnected ? 'success' : 'neutral'} />
        </View>
        {status.isSandbox && <Text size="secondary" color="warning">{t('sandboxNotice')}</Text>}
        {status.hasSignatureError && <Banner tone="danger" message={t('signatureError', { providerName })} />}
      </View>
      <ListRow title={isConnected ? t('replace') : t('connect', { providerName })} icon={KeyRound} onPress={onConnect} />
      {isConnected && <ListRow title={t('disconnect')} icon={Unplug} accessory={false} isDestructive onPress={onDisconnect} />}
    </Section>
  )
}
