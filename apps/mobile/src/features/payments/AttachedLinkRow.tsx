import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import Link from 'lucide-react-native/icons/link'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/ui/ListRow'

import { usePaymentLinkQuery } from './payment-queries'
import { useLinkStatus } from './use-link-status'

/** The link that an order or event carries. */
export function AttachedLinkRow({ linkId, onPress }: { linkId: string, onPress: (linkId: string) => void }): ReactNode {
  const { t } = useTranslation('payments')
  const getStatus = useLinkStatus()
  const { data: link } = usePaymentLinkQuery(linkId)
  const description = link && `${PAYMENT_PROVIDERS[link.provider].name} · ${getStatus(link).label}`
  return <ListRow title={t('link')} description={description} icon={Link} onPress={() => onPress(linkId)} />
}
