import { mediaSchema } from '@recado/contracts/media'
import type { SimulatorReply } from '@recado/contracts/simulator'
import { simulatorReplySchema } from '@recado/contracts/simulator'
import { useMutation } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import type { ReactNode } from 'react'
import { useState } from 'react'

import type { ComposedMessage } from '@/features/outbox/use-queue-message'
import { requestApi } from '@/lib/api-client'
import { useUploadFile } from '@/lib/use-upload-file'

import type { Exchange } from './exchanges'
import { buildRequestMessages } from './exchanges'
import { SimulatorView } from './SimulatorView'

export function SimulatorContainer(): ReactNode {
  const uploadFile = useUploadFile()
  const [exchanges, setExchanges] = useState<Exchange[]>([])

  // After a reset no exchange has the id, which discards a late result.
  function updateExchange(id: string, changes: Partial<Exchange>): void {
    setExchanges(current => current.map(exchange => exchange.id === id ? { ...exchange, ...changes } : exchange))
  }

  async function requestReply(exchange: Exchange): Promise<SimulatorReply> {
    const media = exchange.media ?? (exchange.attachment && await uploadFile('/api/media', { file: exchange.attachment, schema: mediaSchema }))
    updateExchange(exchange.id, { media })
    const messages = buildRequestMessages(exchanges, { ...exchange, media })
    return requestApi('/api/simulator/replies', { method: 'POST', body: { messages }, schema: simulatorReplySchema })
  }

  const replyMutation = useMutation({
    mutationFn: requestReply,
    onMutate: ({ id }) => updateExchange(id, { error: undefined }),
    onSuccess: (reply, { id }) => updateExchange(id, { reply }),
    onError: (error, { id }) => updateExchange(id, { error }),
  })

  async function sendMessage(message: ComposedMessage): Promise<void> {
    const exchange = { ...message, id: randomUUID() }
    setExchanges(current => [...current, exchange])
    replyMutation.mutate(exchange)
  }

  function resetChat(): void {
    setExchanges([])
    replyMutation.reset()
  }

  return <SimulatorView exchanges={exchanges} isReplying={replyMutation.isPending} onSend={sendMessage} onRetry={replyMutation.mutate} onReset={resetChat} />
}
