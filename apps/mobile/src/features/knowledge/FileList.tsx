import type { KnowledgeFile } from '@recado/contracts/knowledge'
import { MAX_KNOWLEDGE_TOTAL_BYTES } from '@recado/contracts/knowledge'
import FileText from 'lucide-react-native/icons/file-text'
import ImageIcon from 'lucide-react-native/icons/image'
import Upload from 'lucide-react-native/icons/upload'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { PagedQueryState } from '@/components/common/PagedList'
import { PagedList } from '@/components/common/PagedList'
import { Placeholder } from '@/components/ui/Placeholder'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { StatusLabel } from '@/components/ui/StatusLabel'
import { Text } from '@/components/ui/Text'
import { useFileSizeFormatter } from '@/lib/file-sizes'
import { SPACING } from '@/theme/tokens'

import { KnowledgeRow } from './KnowledgeRow'
import type { ActiveUpload } from './use-knowledge-uploads'

const STATUS_TONES = { uploading: 'neutral', processing: 'warning', ready: 'success', failed: 'danger' } as const

const styles = StyleSheet.create({
  storage: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
})

function FileRow({ file, onDelete }: { file: KnowledgeFile, onDelete: () => void }): ReactNode {
  const { t } = useTranslation('knowledge')
  const formatSize = useFileSizeFormatter()
  return (
    <KnowledgeRow icon={file.mime.startsWith('image/') ? ImageIcon : FileText} title={file.fileName} onDelete={onDelete}>
      <View style={styles.facts}>
        <StatusLabel label={t(`files.statuses.${file.status}`)} tone={STATUS_TONES[file.status]} />
        <Text size="caption" color="textSecondary">{formatSize(file.sizeBytes)}</Text>
      </View>
      {file.error !== null && <Text size="secondary" color="danger">{file.error}</Text>}
    </KnowledgeRow>
  )
}

interface FileListProps {
  query: PagedQueryState<KnowledgeFile>
  uploads: ActiveUpload[]
  usedBytes: number
  onUpload: () => void
  onDelete: (file: KnowledgeFile) => void
}

export function FileList({ query, uploads, usedBytes, onUpload, onDelete }: FileListProps): ReactNode {
  const { t } = useTranslation('knowledge')
  const formatSize = useFileSizeFormatter()
  const storageLabel = t('files.storage', { used: formatSize(usedBytes), total: formatSize(MAX_KNOWLEDGE_TOTAL_BYTES) })
  const header = (
    <>
      {usedBytes > 0 && (
        <View style={styles.storage}>
          <Text size="secondary" color="textSecondary">{storageLabel}</Text>
          <ProgressBar label={storageLabel} fraction={usedBytes / MAX_KNOWLEDGE_TOTAL_BYTES} />
        </View>
      )}
      {uploads.map(({ file, fraction }) => (
        <KnowledgeRow key={file.uri} icon={Upload} title={file.name}>
          <StatusLabel label={t('files.statuses.uploading')} tone={STATUS_TONES.uploading} />
          <ProgressBar label={file.name} fraction={fraction} />
        </KnowledgeRow>
      ))}
    </>
  )
  const placeholder = <Placeholder icon={FileText} title={t('files.emptyTitle')} description={t('files.emptyDescription')} action={{ label: t('files.upload'), onPress: onUpload }} />
  return (
    <PagedList
      query={query}
      ListHeaderComponent={header}
      emptyState={uploads.length > 0 ? <View /> : placeholder}
      renderItem={({ item }) => <FileRow file={item} onDelete={() => onDelete(item)} />}
    />
  )
}
