import type { Permission } from '@recado/contracts/permissions'
import type { Href } from 'expo-router'
import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { TabHeader } from '@/components/common/ScreenHeader'
import { IconButton } from '@/components/ui/IconButton'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { CatalogContainer } from '@/features/catalog/CatalogContainer'
import { OrdersContainer } from '@/features/orders/OrdersContainer'
import { PaymentsContainer } from '@/features/payments/PaymentsContainer'
import { usePermissionCheck } from '@/lib/account-context'
import { useIsOffline } from '@/lib/connectivity'

type SalesSectionName = 'catalog' | 'orders' | 'payments'

interface SalesSection {
  content: ReactNode
  addLabel: string
  addPermission: Permission
  editorHref: Href
}

const SECTION_NAMES: SalesSectionName[] = ['catalog', 'orders', 'payments']

export function SalesScreen({ sectionName }: { sectionName?: string }): ReactNode {
  const { t } = useTranslation(['common', 'catalog', 'orders', 'payments'])
  const isPermitted = usePermissionCheck()
  const isOffline = useIsOffline()
  const sections: Record<SalesSectionName, SalesSection> = {
    catalog: { content: <CatalogContainer />, addLabel: t('catalog:newItem'), addPermission: 'catalog.manage', editorHref: '/item-editor' },
    orders: { content: <OrdersContainer />, addLabel: t('orders:newOrder'), addPermission: 'orders.manage', editorHref: '/order-editor' },
    payments: { content: <PaymentsContainer />, addLabel: t('payments:newLink'), addPermission: 'paymentLinks.manage', editorHref: '/payment-link-editor' },
  }
  const selectedName = SECTION_NAMES.find(name => name === sectionName) ?? 'catalog'
  const { content, addLabel, addPermission, editorHref } = sections[selectedName]
  const addButton = <IconButton icon={Plus} label={addLabel} isFilled isDisabled={isOffline} onPress={() => router.push(editorHref)} />

  return (
    <Screen header={<TabHeader title={t('tabs.sales')} actions={isPermitted(addPermission) && addButton} />}>
      <SegmentedControl
        options={SECTION_NAMES.map(name => ({ value: name, label: t(`${name}:title`) }))}
        value={selectedName}
        isInset
        onChange={section => router.setParams({ section })}
      />
      {content}
    </Screen>
  )
}
