import type { Member } from '@recado/contracts/businesses'
import type { Invitation } from '@recado/contracts/team'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/device-services'
import { showSuccess } from '@/lib/feedback'

import { removeMember, revokeInvitation, sendInvitation } from './team-mutations'
import { useTeamQuery } from './team-queries'
import { TeamView } from './TeamView'

export function TeamContainer(): ReactNode {
  const { t } = useTranslation('team')
  const { requestConfirmation } = useDeviceServices()
  const teamQuery = useTeamQuery()
  const resendMutation = useMutation({ mutationFn: sendInvitation, onSuccess: () => showSuccess(t('invitationSent')) })
  const revokeMutation = useMutation({ mutationFn: revokeInvitation, onSuccess: () => showSuccess(t('revoked')) })
  const removeMutation = useMutation({ mutationFn: removeMember, onSuccess: () => showSuccess(t('removed')) })

  async function confirmRevocation({ id, email }: Invitation): Promise<void> {
    if (await requestConfirmation({ title: t('revokeTitle'), message: t('revokeMessage', { email }), confirmLabel: t('revoke'), isDestructive: true })) {
      revokeMutation.mutate(id)
    }
  }

  async function confirmRemoval({ id, name }: Member): Promise<void> {
    if (await requestConfirmation({ title: t('removeTitle', { name }), message: t('removeMessage'), confirmLabel: t('remove'), isDestructive: true })) {
      removeMutation.mutate(id)
    }
  }

  return (
    <TeamView
      teamQuery={teamQuery}
      onInvite={() => router.navigate('/invitation-editor')}
      onResend={({ email }) => resendMutation.mutate({ email })}
      onRevoke={confirmRevocation}
      onRemove={confirmRemoval}
    />
  )
}
