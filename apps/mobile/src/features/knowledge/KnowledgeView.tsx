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
import { ListRow } from '@/components/ui/ListRow'
import type { Option } from '@/components/ui/OptionSheet'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { Sheet } from '@/components/ui/Sheet'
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

  function selectAction(runAction: () => void): void {
    setIsSheetOpen(false)
    runAction()
  }

  return (
    <Screen header={<StackHeader title={t('title')} actions={addButton} />}>
      <SegmentedControl options={tabOptions} value={tab} isInset onChange={onChangeTab} />
      {children}
      <Sheet title={t('add')} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ListRow icon={FileText} title={t('files.upload')} description={t('files.formats')} onPress={() => selectAction(onPickDocument)} />
        {!arePhotosRefused && <ListRow icon={ImageIcon} title={t('files.choosePhoto')} description={t('files.choosePhotoDescription')} onPress={() => selectAction(onPickPhoto)} />}
        <ListRow icon={StickyNote} title={t('notes.write')} description={t('notes.writeDescription')} onPress={() => selectAction(onWriteNote)} />
      </Sheet>
    </Screen>
  )
}
