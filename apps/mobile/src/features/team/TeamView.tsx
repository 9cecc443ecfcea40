import type { Member } from '@recado/contracts/businesses'
import type { Invitation } from '@recado/contracts/team'
import UserMinus from 'lucide-react-native/icons/user-minus'
import UserPlus from 'lucide-react-native/icons/user-plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { Badge } from '@/components/ui/Badge'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { ListRow } from '@/components/ui/ListRow'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { Section } from '@/components/ui/Section'

import { InvitationRow } from './InvitationRow'
import type { Team } from './team-queries'

interface TeamViewProps {
  teamQuery: QueryState<Team>
  onInvite: () => void
  onResend: (invitation: Invitation) => void
  onRevoke: (invitation: Invitation) => void
  onRemove: (member: Member) => void
}

function MemberRow({ member, onRemove }: { member: Member, onRemove: () => void }): ReactNode {
  const { t } = useTranslation(['team', 'common'])
  const accessory = member.role === 'owner'
    ? <Badge label={t('common:roles.owner')} />
    : <IconButton icon={UserMinus} label={t('removeMember', { name: member.name })} onPress={onRemove} />
  return <ListRow title={member.name} description={member.email} leading={<Avatar name={member.name} />} accessory={accessory} />
}

export function TeamView({ teamQuery, onInvite, onResend, onRevoke, onRemove }: TeamViewProps): ReactNode {
  const { t } = useTranslation('team')
  return (
    <Screen header={<StackHeader title={t('title')} />} isGrouped>
      <QueryContent query={teamQuery}>
        {({ members, invitations }) => (
          <ScrollContent>
            <Section title={t('members')} footer={t('agentAbilities')}>
              {members.map(member => <MemberRow key={member.id} member={member} onRemove={() => onRemove(member)} />)}
            </Section>
            {invitations.length > 0 && (
              <Section title={t('invitations')}>
                {invitations.map(invitation => (
                  <InvitationRow key={invitation.id} invitation={invitation} onResend={() => onResend(invitation)} onRevoke={() => onRevoke(invitation)} />
                ))}
              </Section>
            )}
            <Button label={t('invite')} icon={UserPlus} onPress={onInvite} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  )
}
