import type { Channel, ChannelKind, ChannelLogin } from '@recado/contracts/channels'
import { CHANNEL_KINDS } from '@recado/contracts/channels'
import Gem from 'lucide-react-native/icons/gem'
import KeyRound from 'lucide-react-native/icons/key-round'
import LogIn from 'lucide-react-native/icons/log-in'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ChannelIcon } from '@/components/common/ChannelIcon'
import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { ListRow } from '@/components/ui/ListRow'
import { OptionSheet } from '@/components/ui/OptionSheet'
import { Placeholder } from '@/components/ui/Placeholder'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { Section } from '@/components/ui/Section'
import { Spinner } from '@/components/ui/Spinner'

import { ChannelCard } from './ChannelCard'
import type { ConnectionTarget } from './connection-target'

interface ChannelsViewProps {
  channelsQuery: QueryState<Channel[]>
  /** A finished login whose account the owner has yet to choose. */
  login: ChannelLogin | null
  /** The plan's limit, which counts every channel that is not disconnected. */
  maxChannelCount: number
  isConnecting: boolean
  onLogIn: (kind: ChannelKind) => void
  onEnterCredentials: (target: ConnectionTarget) => void
  onChooseAccount: (loginId: string, externalAccountId: string) => void
  onDismissLogin: () => void
  onDisconnect: (channel: Channel) => void
  onOpenPlan: () => void
}

export function ChannelsView(
  { channelsQuery, login, maxChannelCount, isConnecting, onLogIn, onEnterCredentials, onChooseAccount, onDismissLogin, onDisconnect, onOpenPlan }: ChannelsViewProps,
): ReactNode {
  const { t } = useTranslation(['channels', 'plan'])
  const [target, setTarget] = useState<ConnectionTarget>({ kind: 'whatsapp' })
  const [isMethodSheetOpen, setIsMethodSheetOpen] = useState(false)

  function chooseMethod(nextTarget: ConnectionTarget): void {
    setTarget(nextTarget)
    setIsMethodSheetOpen(true)
  }

  function renderChannels(channels: Channel[]): ReactNode {
    const isAtLimit = channels.filter(channel => channel.status !== 'disconnected').length >= maxChannelCount
    return (
      <ScrollContent>
        {channels.length === 0 && <Placeholder icon={MessagesSquare} title={t('emptyTitle')} description={t('emptyDescription')} />}
        {channels.map(channel => <ChannelCard key={channel.id} channel={channel} onReconnect={() => chooseMethod(channel)} onDisconnect={() => onDisconnect(channel)} />)}
        <Section title={t('addChannel')} footer={isAtLimit ? t('limitHint', { count: maxChannelCount }) : undefined}>
          {isAtLimit
            ? <ListRow icon={Gem} title={t('plan:open')} onPress={onOpenPlan} />
            : CHANNEL_KINDS.map(kind => <ListRow key={kind} title={t(`kinds.${kind}.connect`)} leading={<ChannelIcon kind={kind} size={28} />} onPress={() => chooseMethod({ kind })} />)}
        </Section>
      </ScrollContent>
    )
  }

  return (
    <Screen header={<StackHeader title={t('title')} />} isGrouped>
      {isConnecting ? <Spinner /> : <QueryContent query={channelsQuery}>{renderChannels}</QueryContent>}
      <OptionSheet
        title={t(`kinds.${target.kind}.connect`)}
        options={[
          { value: 'login', label: t('methods.login'), description: t(`kinds.${target.kind}.loginHint`), icon: LogIn },
          { value: 'credentials', label: t('methods.credentials'), description: t('methods.credentialsHint'), icon: KeyRound },
        ]}
        isOpen={isMethodSheetOpen}
        onSelect={method => method === 'login' ? onLogIn(target.kind) : onEnterCredentials(target)}
        onClose={() => setIsMethodSheetOpen(false)}
      />
      <OptionSheet
        title={t('chooseAccount')}
        options={login?.accounts.map(account => ({ value: account.externalAccountId, label: account.displayName, description: account.handle ?? undefined })) ?? []}
        isOpen={login !== null}
        onSelect={externalAccountId => login && onChooseAccount(login.id, externalAccountId)}
        onClose={onDismissLogin}
      />
    </Screen>
  )
}
