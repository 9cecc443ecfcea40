import { randomUUID } from 'expo-crypto'

import type { LocalFile } from '@/device/device-services'
import { useDeviceServices } from '@/device/device-services'
import { useAccount } from '@/lib/account-context'

import { addOutboxEntry } from './outbox-store'

export interface ComposedMessage {
  text: string
  attachment?: LocalFile
}

/** Returns a function that puts a message in the outbox, after copying its attachment to durable storage. */
export function useQueueMessage(conversationId: string): (message: ComposedMessage) => Promise<void> {
  const { member } = useAccount()
  const { outboxFiles } = useDeviceServices()
  return async ({ text, attachment }) => {
    const clientMessageId = randomUUID()
    if (attachment) {
      await outboxFiles.saveFile(clientMessageId, attachment.uri)
    }
    addOutboxEntry({ clientMessageId, conversationId, memberId: member.id, text, attachment, createdAt: new Date().toISOString() })
  }
}
