import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Placeholder } from '@/components/ui/Placeholder'
import { Spinner } from '@/components/ui/Spinner'
import { getErrorMessage } from '@/lib/feedback'

/** The part of a React Query result that views depend on. */
export interface QueryState<Data> {
  data: Data | undefined
  error: Error | null
  isPaused: boolean
  refetch: () => Promise<unknown>
}

interface QueryContentProps<Data> {
  query: QueryState<Data>
  children: (data: Data) => ReactNode
}

/** Renders the data, also when it is stale, or else the offline, error or loading state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation()
  if (query.data !== undefined) {
    return children(query.data)
  }
  if (query.isPaused) {
    return <Placeholder icon={WifiOff} title={t('notLoadedOffline')} description={t('loadsWhenOnline')} />
  }
  if (query.error) {
    return <Placeholder icon={CircleAlert} title={t('loadFailed')} description={getErrorMessage(query.error)} action={{ label: t('retry'), onPress: query.refetch }} />
  }
  return <Spinner />
}
