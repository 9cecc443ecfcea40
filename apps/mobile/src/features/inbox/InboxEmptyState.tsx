import Inbox from 'lucide-react-native/icons/inbox'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Placeholder } from '@/components/ui/Placeholder'

interface InboxEmptyStateProps {
  isFiltered: boolean
  hasChannel: boolean
  onClearFilters: () => void
  onOpenChannels?: () => void
}

export function InboxEmptyState({ isFiltered, hasChannel, onClearFilters, onOpenChannels }: InboxEmptyStateProps): ReactNode {
  const { t } = useTranslation('inbox')
  if (isFiltered) {
    return <Placeholder icon={SearchX} title={t('empty.noMatches')} action={{ label: t('empty.clearFilters'), variant: 'secondary', onPress: onClearFilters }} />
  }
  if (hasChannel) {
    return <Placeholder icon={Inbox} title={t('empty.ready')} description={t('empty.readyDescription')} />
  }
  return (
    <Placeholder
      icon={Inbox}
      title={t('empty.noChannel')}
      description={t(onOpenChannels ? 'empty.ownerDescription' : 'empty.agentDescription')}
      action={onOpenChannels && { label: t('empty.connectChannel'), onPress: onOpenChannels }}
    />
  )
}
