import type { Channel } from '@recado/contracts/channels'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { Button } from '@/components/ui/Button'
import { Placeholder } from '@/components/ui/Placeholder'
import { ScrollContent } from '@/components/ui/ScrollContent'

import { ChannelCard } from './ChannelCard'

interface ChannelsViewProps {
  channelsQuery: QueryState<Channel[]>
  onConnect: () => void
  onDisconnect: (channel: Channel) => void
}

export function ChannelsView({ channelsQuery, onConnect, onDisconnect }: ChannelsViewProps): ReactNode {
  const { t } = useTranslation('channels')
  return (
    <Screen header={<StackHeader title={t('title')} />} isGrouped>
      <QueryContent query={channelsQuery}>
        {channels => (
          <ScrollContent>
            {channels.length === 0 && <Placeholder icon={MessagesSquare} title={t('emptyTitle')} description={t('emptyDescription')} />}
            {channels.map(channel => <ChannelCard key={channel.id} channel={channel} onReconnect={onConnect} onDisconnect={() => onDisconnect(channel)} />)}
            <Button label={t('connectWhatsApp')} onPress={onConnect} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  )
}
