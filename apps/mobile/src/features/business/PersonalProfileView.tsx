import type { Member, MemberUpdate } from '@recado/contracts/businesses'
import { memberUpdateSchema } from '@recado/contracts/businesses'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EditorScreen } from '@/components/form/EditorScreen'
import { FormTextField } from '@/components/form/FormTextField'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Text } from '@/components/ui/Text'

interface PersonalProfileViewProps {
  member: Member
  onSubmit: (update: MemberUpdate) => Promise<unknown>
}

export function PersonalProfileView({ member, onSubmit }: PersonalProfileViewProps): ReactNode {
  const { t } = useTranslation('business')
  const form = useSchemaForm(memberUpdateSchema, { name: member.name })
  return (
    <EditorScreen title={t('personalTitle')} form={form} onSubmit={onSubmit}>
      <Text color="textSecondary">{t('signedInAs', { email: member.email })}</Text>
      <FormTextField control={form.control} name="name" label={t('ownerName')} hint={t('nameHint')} autoComplete="name" autoCapitalize="words" />
    </EditorScreen>
  )
}
