import type { Channel, ChannelStatus } from '@recado/contracts/channels'
import Copy from 'lucide-react-native/icons/copy'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Unplug from 'lucide-react-native/icons/unplug'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ChannelIcon } from '@/components/common/ChannelIcon'
import { Icon } from '@/components/ui/Icon'
import { ListRow } from '@/components/ui/ListRow'
import { Section } from '@/components/ui/Section'
import { StatusLabel } from '@/components/ui/StatusLabel'
import { copyText } from '@/lib/clipboard'
import type { Tone } from '@/theme/tokens'

const STATUS_TONES: Record<ChannelStatus, Tone> = { connected: 'success', error: 'danger', disconnected: 'neutral' }

interface ChannelCardProps {
  channel: Channel
  onReconnect: () => void
  onDisconnect: () => void
}

function CopyRow({ title, value }: { title: string, value: string }): ReactNode {
  return <ListRow title={title} description={value} accessory={<Icon icon={Copy} size={16} color="textSecondary" />} onPress={() => copyText(value)} />
}

export function ChannelCard({ channel, onReconnect, onDisconnect }: ChannelCardProps): ReactNode {
  const { t } = useTranslation(['channels', 'common'])
  const { status } = channel
  const webhook = status === 'disconnected' ? null : channel.webhook
  return (
    <Section footer={webhook ? t('webhookHint') : undefined}>
      <ListRow
        title={channel.displayName}
        description={channel.handle ?? t(`common:channelKinds.${channel.kind}`)}
        leading={<ChannelIcon kind={channel.kind} size={36} />}
        accessory={<StatusLabel label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />}
      />
      {webhook && <CopyRow title={t('callbackUrl')} value={webhook.url} />}
      {webhook && <CopyRow title={t('verifyToken')} value={webhook.verifyToken} />}
      {status !== 'connected' && <ListRow title={t('reconnect')} icon={RefreshCw} onPress={onReconnect} />}
      {status !== 'disconnected' && <ListRow title={t('disconnect')} icon={Unplug} accessory={false} isDestructive onPress={onDisconnect} />}
    </Section>
  )
}
