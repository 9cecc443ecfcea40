import FileText from 'lucide-react-native/icons/file-text'
import ImageIcon from 'lucide-react-native/icons/image'
import Plus from 'lucide-react-native/icons/plus'
import StickyNote from 'lucide-react-native/icons/sticky-note'
import type { PropsWithChildren, ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { IconButton } from '@/components/ui/IconButton'
import type { Option } from '@/components/ui/OptionSheet'
import { OptionSheet } from '@/components/ui/OptionSheet'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { useIsOffline } from '@/lib/connectivity'
import { useIsPermissionRefused } from '@/lib/device-permissions'

export type KnowledgeTab = 'files' | 'notes' | 'questions'

interface KnowledgeViewProps {
  tab: KnowledgeTab
  questionCount: number
  onChangeTab: (tab: KnowledgeTab) => void
  onPickDocument: () => void
  onPickPhoto: () => void
  onWriteNote: () => void
}

/** `children` is the list of the selected tab. */
export function KnowledgeView({ tab, questionCount, onChangeTab, onPickDocument, onPickPhoto, onWriteNote, children }: PropsWithChildren<KnowledgeViewProps>): ReactNode {
  const { t } = useTranslation('knowledge')
  const isOffline = useIsOffline()
  const arePhotosRefused = useIsPermissionRefused('photos')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const tabOptions: Option<KnowledgeTab>[] = [
    { value: 'files', label: t('tabs.files') },
    { value: 'notes', label: t('tabs.notes') },
    { value: 'questions', label: questionCount > 0 ? t('tabs.questionsWithCount', { total: questionCount }) : t('tabs.questions') },
  ]
  const addButton = <IconButton icon={Plus} label={t('add')} isFilled isDisabled={isOffline} onPress={() => setIsSheetOpen(true)} />
  const addHandlers = { document: onPickDocument, photo: onPickPhoto, note: onWriteNote }
  const addOptions: Option<keyof typeof addHandlers>[] = [
    { value: 'document', label: t('files.upload'), description: t('files.formats'), icon: FileText },
    { value: 'photo', label: t('files.choosePhoto'), description: t('files.choosePhotoDescription'), icon: ImageIcon },
    { value: 'note', label: t('notes.write'), description: t('notes.writeDescription'), icon: StickyNote },
  ]

  return (
    <Screen header={<StackHeader title={t('title')} actions={addButton} />}>
      <SegmentedControl options={tabOptions} value={tab} isInset onChange={onChangeTab} />
      {children}
      <OptionSheet
        title={t('add')}
        options={addOptions.filter(({ value }) => value !== 'photo' || !arePhotosRefused)}
        isOpen={isSheetOpen}
        onSelect={source => addHandlers[source]()}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  )
}
