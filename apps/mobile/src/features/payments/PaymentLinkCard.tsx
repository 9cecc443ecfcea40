import { PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import { router } from 'expo-router'
import Link from 'lucide-react-native/icons/link'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { RecordCard } from '@/components/common/RecordCard'
import { useMoneyFormatter } from '@/lib/money'

import { usePaymentLinkQuery } from './payment-queries'
import { useLinkStatus } from './use-link-status'

export function PaymentLinkCard({ linkId }: { linkId: string }): ReactNode {
  const { t } = useTranslation('payments')
  const formatAmount = useMoneyFormatter()
  const getStatus = useLinkStatus()
  const linkQuery = usePaymentLinkQuery(linkId)
  return (
    <RecordCard
      icon={Link}
      fallbackTitle={t('link')}
      query={linkQuery}
      summarizeRecord={link => ({
        title: link.description,
        description: PAYMENT_PROVIDERS[link.provider].name,
        amount: formatAmount(link.amount, link.currency),
        status: getStatus(link),
      })}
      onPress={() => router.push(`/payments/${linkId}`)}
    />
  )
}
