import type { BusinessSetup } from '@recado/contracts/businesses'
import { businessSetupSchema } from '@recado/contracts/businesses'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { TabHeader } from '@/components/common/ScreenHeader'
import { FormTextField } from '@/components/form/FormTextField'
import { SubmitButton } from '@/components/form/SubmitButton'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Button } from '@/components/ui/Button'
import { ScrollContent } from '@/components/ui/ScrollContent'

import { BusinessFields } from './BusinessFields'

interface BusinessSetupViewProps {
  defaultValues: BusinessSetup
  onSubmit: (setup: BusinessSetup) => Promise<unknown>
  onJoinInstead: () => void
  onSignOut: () => void
}

export function BusinessSetupView({ defaultValues, onSubmit, onJoinInstead, onSignOut }: BusinessSetupViewProps): ReactNode {
  const { t } = useTranslation(['business', 'auth', 'team'])
  const form = useSchemaForm(businessSetupSchema, defaultValues)
  return (
    <Screen header={<TabHeader title={t('setupTitle')} actions={<Button label={t('auth:signOut')} variant="secondary" isCompact onPress={onSignOut} />} />}>
      <ScrollContent>
        <FormTextField control={form.control} name="ownerName" label={t('ownerName')} autoComplete="name" autoCapitalize="words" />
        <BusinessFields form={form} />
        <SubmitButton form={form} label={t('create')} onSubmit={onSubmit} />
        <Button label={t('team:joinInstead')} variant="secondary" onPress={onJoinInstead} />
      </ScrollContent>
    </Screen>
  )
}
