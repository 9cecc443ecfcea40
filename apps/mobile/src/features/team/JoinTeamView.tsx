import type { InvitationAcceptance } from '@recado/contracts/team'
import { invitationAcceptanceSchema } from '@recado/contracts/team'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { TabHeader } from '@/components/common/ScreenHeader'
import { FormTextField } from '@/components/form/FormTextField'
import { SubmitButton } from '@/components/form/SubmitButton'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Button } from '@/components/ui/Button'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { Text } from '@/components/ui/Text'

interface JoinTeamViewProps {
  businessName: string | null
  onSubmit: (acceptance: InvitationAcceptance) => Promise<unknown>
  onCreateInstead: () => void
  onSignOut: () => void
}

export function JoinTeamView({ businessName, onSubmit, onCreateInstead, onSignOut }: JoinTeamViewProps): ReactNode {
  const { t } = useTranslation(['team', 'business', 'auth'])
  const form = useSchemaForm(invitationAcceptanceSchema, { code: '', name: '' })
  return (
    <Screen header={<TabHeader title={t('joinTitle')} />}>
      <ScrollContent>
        <Text color="textSecondary">{businessName ? t('invitedBy', { businessName }) : t('notInvited')}</Text>
        <FormTextField control={form.control} name="name" label={t('business:ownerName')} autoComplete="name" autoCapitalize="words" />
        <FormTextField control={form.control} name="code" label={t('invitationCode')} autoCapitalize="characters" autoCorrect={false} />
        <SubmitButton form={form} label={t('join')} onSubmit={onSubmit} />
        <Button label={t('createInstead')} variant="secondary" onPress={onCreateInstead} />
        <Button label={t('auth:signOut')} variant="secondary" onPress={onSignOut} />
      </ScrollContent>
    </Screen>
  )
}
