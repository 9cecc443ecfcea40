import Package from 'lucide-react-native/icons/package'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Placeholder } from '@/components/ui/Placeholder'

export function CatalogEmptyState({ search, onCreateItem }: { search: string, onCreateItem?: () => void }): ReactNode {
  const { t } = useTranslation(['catalog', 'common'])
  if (search.trim()) {
    return <Placeholder icon={SearchX} title={t('common:noResults')} />
  }
  return <Placeholder icon={Package} title={t('emptyTitle')} description={t('emptyDescription')} action={onCreateItem && { label: t('addFirstItem'), onPress: onCreateItem }} />
}
