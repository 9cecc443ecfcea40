import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { showSuccess } from '@/lib/feedback'

import { InvitationEditorView } from './InvitationEditorView'
import { sendInvitation } from './team-mutations'

export function InvitationEditorContainer(): ReactNode {
  const { t } = useTranslation('team')
  const inviteMutation = useMutation({ mutationFn: sendInvitation, onSuccess: () => showSuccess(t('invitationSent')) })
  return <InvitationEditorView onSubmit={inviteMutation.mutateAsync} />
}
