import type { Order, OrderInput } from '@recado/contracts/orders'
import { orderInputSchema } from '@recado/contracts/orders'
import type { PaymentProviderKind } from '@recado/contracts/payment-providers'
import { PAYMENT_PROVIDERS, paymentProviderKindSchema } from '@recado/contracts/payment-providers'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { EditorScreen } from '@/components/form/EditorScreen'
import { FormSelectField } from '@/components/form/FormSelectField'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Banner } from '@/components/ui/Banner'
import { FormCustomerField } from '@/features/customers/FormCustomerField'
import type { ProviderOutage } from '@/features/payments/use-provider-outage'
import type { SaleRecipient } from '@/features/sales/sale-recipient'

import { OrderLinesField } from './OrderLinesField'

// react-hook-form takes no undefined value, so the form holds null for an order without a link.
const orderFormSchema = orderInputSchema.extend({ provider: paymentProviderKindSchema.nullable().transform(provider => provider ?? undefined) })

interface OrderEditorViewProps {
  recipient: SaleRecipient
  providers: PaymentProviderKind[]
  outage: ProviderOutage | undefined
  onSubmit: (input: OrderInput) => Promise<Order>
  onSaved: (order: Order) => void
}

export function OrderEditorView({ recipient, providers, outage, onSubmit, onSaved }: OrderEditorViewProps): ReactNode {
  const { t } = useTranslation(['orders', 'payments'])
  const form = useSchemaForm(orderFormSchema, { ...recipient, lines: [], provider: null })
  const { control } = form
  const hasLink = useWatch({ control, name: 'provider' }) !== null
  const linkOptions = providers.map(provider => ({ value: provider, label: t('withLink', { providerName: PAYMENT_PROVIDERS[provider].name }) }))
  return (
    <EditorScreen
      title={t('newOrder')}
      form={form}
      submitLabel={t(recipient.conversationId ? 'payments:createAndSend' : 'create')}
      isSubmitDisabled={outage !== undefined}
      onSubmit={onSubmit}
      onSaved={onSaved}
    >
      <FormCustomerField control={control} name="customerId" isDisabled={recipient.customerId !== undefined} />
      <OrderLinesField control={control} name="lines" />
      {providers.length > 0 && (
        <FormSelectField
          control={control}
          name="provider"
          label={t('payment')}
          hint={hasLink ? t('paymentHint') : undefined}
          options={[{ value: null, label: t('withoutLink') }, ...linkOptions]}
          onSelect={outage?.clear}
        />
      )}
      {outage && <Banner tone="warning" message={outage.message} />}
    </EditorScreen>
  )
}
