import type { Channel } from '@recado/contracts/channels'

export function listConnectedNumbers(channels: Channel[] = []): Channel[] {
  return channels.filter(channel => channel.kind === 'whatsapp' && channel.status === 'connected')
}
