import type { MercadoPagoCredentials } from '@recado/contracts/payment-providers'
import { mercadoPagoCredentialsSchema, PAYMENT_PROVIDERS } from '@recado/contracts/payment-providers'
import Copy from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EditorScreen } from '@/components/form/EditorScreen'
import { FormTextField } from '@/components/form/FormTextField'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { copyText } from '@/lib/clipboard'

interface MercadoPagoCredentialsViewProps {
  webhookUrl: string | undefined
  onSubmit: (credentials: MercadoPagoCredentials) => Promise<void>
}

export function MercadoPagoCredentialsView({ webhookUrl, onSubmit }: MercadoPagoCredentialsViewProps): ReactNode {
  const { t } = useTranslation('paymentProviders')
  const form = useSchemaForm(mercadoPagoCredentialsSchema, { provider: 'mercadopago', accessToken: '', webhookSecret: '' })
  const secretProps = { control: form.control, autoCapitalize: 'none', secureTextEntry: true } as const
  return (
    <EditorScreen title={PAYMENT_PROVIDERS.mercadopago.name} form={form} submitLabel={t('submit')} onSubmit={onSubmit}>
      <Text color="textSecondary">{t('mercadopago.instructions')}</Text>
      <FormTextField {...secretProps} name="accessToken" label={t('mercadopago.accessToken')} hint={t('secretHint')} />
      <FormTextField {...secretProps} name="webhookSecret" label={t('mercadopago.webhookSecret')} hint={t('mercadopago.webhookSecretHint')} />
      {webhookUrl !== undefined && <Button label={t('mercadopago.copyWebhookUrl')} icon={Copy} variant="secondary" onPress={() => copyText(webhookUrl)} />}
    </EditorScreen>
  )
}
