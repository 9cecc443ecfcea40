import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { ChannelCredentialsContainer } from '@/features/channels/ChannelCredentialsContainer'
import { connectionTargetSchema } from '@/features/channels/connection-target'

export default function ChannelCredentialsRoute(): ReactNode {
  const params = useLocalSearchParams()

  return <ChannelCredentialsContainer target={connectionTargetSchema.parse(params)} />
}
