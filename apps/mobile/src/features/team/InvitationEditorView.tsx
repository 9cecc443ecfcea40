import type { InvitationInput } from '@recado/contracts/team'
import { invitationInputSchema } from '@recado/contracts/team'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EditorScreen } from '@/components/form/EditorScreen'
import { FormTextField } from '@/components/form/FormTextField'
import { useSchemaForm } from '@/components/form/use-schema-form'

export function InvitationEditorView({ onSubmit }: { onSubmit: (input: InvitationInput) => Promise<unknown> }): ReactNode {
  const { t } = useTranslation(['team', 'auth'])
  const form = useSchemaForm(invitationInputSchema, { email: '' })
  return (
    <EditorScreen title={t('invite')} form={form} submitLabel={t('sendInvitation')} onSubmit={onSubmit}>
      <FormTextField control={form.control} name="email" label={t('auth:email')} hint={t('inviteHint')} inputMode="email" autoCapitalize="none" autoCorrect={false} />
    </EditorScreen>
  )
}
