import type { Business, BusinessUpdate } from '@recado/contracts/businesses'
import { businessSetupSchema } from '@recado/contracts/businesses'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EditorScreen } from '@/components/form/EditorScreen'
import { useSchemaForm } from '@/components/form/use-schema-form'

import { BusinessFields } from './BusinessFields'

interface BusinessProfileViewProps {
  business: Business
  onSubmit: (update: BusinessUpdate) => Promise<unknown>
}

export function BusinessProfileView({ business, onSubmit }: BusinessProfileViewProps): ReactNode {
  const { t } = useTranslation('business')
  const form = useSchemaForm(businessSetupSchema, business)
  return (
    <EditorScreen title={t('profileTitle')} form={form} onSubmit={onSubmit}>
      <BusinessFields form={form} isCurrencyLocked={business.isCurrencyLocked} />
    </EditorScreen>
  )
}
