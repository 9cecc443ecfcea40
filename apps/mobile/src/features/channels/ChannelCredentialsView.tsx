import type { ChannelCredentials } from '@recado/contracts/channels'
import { channelCredentialsSchema } from '@recado/contracts/channels'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EditorScreen } from '@/components/form/EditorScreen'
import { FormTextField } from '@/components/form/FormTextField'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Text } from '@/components/ui/Text'

import type { ConnectionTarget } from './connection-target'

interface ChannelCredentialsViewProps {
  target: ConnectionTarget
  onSubmit: (credentials: ChannelCredentials) => Promise<unknown>
}

export function ChannelCredentialsView({ target, onSubmit }: ChannelCredentialsViewProps): ReactNode {
  const { t } = useTranslation('channels')
  const { kind } = target
  const form = useSchemaForm(channelCredentialsSchema, {
    kind,
    externalAccountId: target.externalAccountId ?? '',
    businessAccountId: kind === 'whatsapp' ? target.businessAccountId ?? '' : undefined,
    accessToken: '',
    appSecret: '',
  })
  const { control } = form
  return (
    <EditorScreen title={t(`kinds.${kind}.connect`)} form={form} submitLabel={t('connect')} onSubmit={onSubmit}>
      <Text color="textSecondary">{t(`kinds.${kind}.credentialsIntroduction`)}</Text>
      <FormTextField control={control} name="externalAccountId" label={t(`kinds.${kind}.accountId`)} inputMode="numeric" />
      {kind === 'whatsapp' && <FormTextField control={control} name="businessAccountId" label={t('businessAccountId')} inputMode="numeric" />}
      <FormTextField control={control} name="accessToken" label={t('accessToken')} hint={t('accessTokenHint')} autoCapitalize="none" secureTextEntry />
      <FormTextField control={control} name="appSecret" label={t('appSecret')} hint={t('appSecretHint')} autoCapitalize="none" secureTextEntry />
    </EditorScreen>
  )
}
