import type { PayPalCredentials } from '@recado/contracts/payment-providers'
import { PAYMENT_PROVIDERS, payPalCredentialsSchema } from '@recado/contracts/payment-providers'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EditorScreen } from '@/components/form/EditorScreen'
import { FormSelectField } from '@/components/form/FormSelectField'
import { FormTextField } from '@/components/form/FormTextField'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Text } from '@/components/ui/Text'

export function PayPalCredentialsView({ onSubmit }: { onSubmit: (credentials: PayPalCredentials) => Promise<void> }): ReactNode {
  const { t } = useTranslation('paymentProviders')
  const form = useSchemaForm(payPalCredentialsSchema, { provider: 'paypal', clientId: '', clientSecret: '', environment: 'live' })
  const { control } = form
  return (
    <EditorScreen title={PAYMENT_PROVIDERS.paypal.name} form={form} submitLabel={t('submit')} onSubmit={onSubmit}>
      <Text color="textSecondary">{t('paypal.instructions')}</Text>
      <FormTextField control={control} name="clientId" label={t('paypal.clientId')} autoCapitalize="none" autoCorrect={false} />
      <FormTextField control={control} name="clientSecret" label={t('paypal.clientSecret')} hint={t('secretHint')} autoCapitalize="none" secureTextEntry />
      <FormSelectField
        control={control}
        name="environment"
        label={t('paypal.environment')}
        options={[{ value: 'live', label: t('paypal.live') }, { value: 'sandbox', label: t('paypal.sandbox') }]}
      />
    </EditorScreen>
  )
}
