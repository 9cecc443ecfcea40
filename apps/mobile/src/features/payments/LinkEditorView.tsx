import type { PaymentProviderKind } from '@recado/contracts/payment-providers'
import { hasAcceptedPrecision, PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import type { PaymentLink, PaymentLinkInput } from '@recado/contracts/payments'
import { MAX_PAYMENT_DESCRIPTION_LENGTH, paymentLinkInputSchema } from '@recado/contracts/payments'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EditorScreen } from '@/components/form/EditorScreen'
import { FormAmountField } from '@/components/form/FormAmountField'
import { FormSelectField } from '@/components/form/FormSelectField'
import { FormTextField } from '@/components/form/FormTextField'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Banner } from '@/components/ui/Banner'
import { FormCustomerField } from '@/features/customers/FormCustomerField'
import type { SaleRecipient } from '@/features/sales/sale-recipient'
import { useAccount } from '@/lib/account-context'

import type { ProviderOutage } from './use-provider-outage'

interface LinkEditorViewProps {
  recipient: SaleRecipient
  providers: PaymentProviderKind[]
  outage: ProviderOutage | undefined
  onSubmit: (input: PaymentLinkInput) => Promise<PaymentLink>
  onSaved: (link: PaymentLink) => void
}

function buildFormSchema(currency: string): typeof paymentLinkInputSchema {
  return paymentLinkInputSchema.refine(
    ({ amount, provider }) => !provider || hasAcceptedPrecision(amount, currency, provider),
    { path: ['amount'], params: { messageKey: 'amountNotWhole' } },
  )
}

export function LinkEditorView({ recipient, providers, outage, onSubmit, onSaved }: LinkEditorViewProps): ReactNode {
  const { t } = useTranslation('payments')
  const { currency } = useAccount().business
  const form = useSchemaForm(buildFormSchema(currency), { ...recipient, amount: '', description: '', provider: providers[0] })
  const { control } = form
  return (
    <EditorScreen
      title={t('newLink')}
      form={form}
      submitLabel={t(recipient.conversationId ? 'createAndSend' : 'createLink')}
      isSubmitDisabled={outage !== undefined}
      onSubmit={onSubmit}
      onSaved={onSaved}
    >
      <FormCustomerField control={control} name="customerId" isDisabled={recipient.customerId !== undefined} />
      <FormAmountField control={control} name="amount" label={t('amount')} currency={currency} />
      <FormTextField control={control} name="description" label={t('description')} hint={t('descriptionHint')} maxLength={MAX_PAYMENT_DESCRIPTION_LENGTH} />
      <FormSelectField
        control={control}
        name="provider"
        label={t('provider')}
        hint={t('providerHint')}
        options={providers.map(provider => ({ value: provider, label: PAYMENT_PROVIDERS[provider].name }))}
        onSelect={outage?.clear}
      />
      {outage && <Banner tone="warning" message={outage.message} />}
    </EditorScreen>
  )
}
