import type { Invitation } from '@recado/contracts/team'
import Send from 'lucide-react-native/icons/send'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/ui/ListRow'
import { OptionSheet } from '@/components/ui/OptionSheet'
import { StatusLabel } from '@/components/ui/StatusLabel'
import { useNow } from '@/lib/use-now'

interface InvitationRowProps {
  invitation: Invitation
  onResend: () => void
  onRevoke: () => void
}

export function InvitationRow({ invitation, onResend, onRevoke }: InvitationRowProps): ReactNode {
  const { t } = useTranslation('team')
  const [isOpen, setIsOpen] = useState(false)
  const isExpired = new Date(invitation.expiresAt) <= useNow()
  const status = isExpired ? <StatusLabel label={t('expired')} tone="neutral" /> : <StatusLabel label={t('invited')} tone="warning" />
  return (
    <>
      <ListRow title={invitation.email} accessory={status} onPress={() => setIsOpen(true)} />
      <OptionSheet
        title={invitation.email}
        options={[{ value: 'resend', label: t('resend'), icon: Send }, { value: 'revoke', label: t('revoke'), icon: X }]}
        isOpen={isOpen}
        onSelect={action => action === 'resend' ? onResend() : onRevoke()}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
