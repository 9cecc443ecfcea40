import type { KnowledgeNote } from '@recado/contracts/knowledge'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { PagedQueryState } from '@/components/common/PagedList'
import { PagedList } from '@/components/common/PagedList'
import { Placeholder } from '@/components/ui/Placeholder'
import { Text } from '@/components/ui/Text'

import { KnowledgeRow } from './KnowledgeRow'

interface NoteListProps {
  query: PagedQueryState<KnowledgeNote>
  onCreate: () => void
  onEdit: (note: KnowledgeNote) => void
  onDelete: (note: KnowledgeNote) => void
}

export function NoteList({ query, onCreate, onEdit, onDelete }: NoteListProps): ReactNode {
  const { t } = useTranslation('knowledge')
  const createAction = { label: t('notes.write'), onPress: onCreate }
  return (
    <PagedList
      query={query}
      emptyState={<Placeholder icon={StickyNote} title={t('notes.emptyTitle')} description={t('notes.emptyDescription')} action={createAction} />}
      renderItem={({ item }) => (
        <KnowledgeRow icon={StickyNote} title={item.title} onPress={() => onEdit(item)} onDelete={() => onDelete(item)}>
          <Text size="secondary" color="textSecondary" numberOfLines={3}>{item.text}</Text>
        </KnowledgeRow>
      )}
    />
  )
}
