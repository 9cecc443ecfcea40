import type { ImportResult, ImportRow, ImportRowStatus } from '@recado/contracts/customer-imports'
import { IMPORT_ROW_STATUSES } from '@recado/contracts/customer-imports'
import { FlashList } from '@shopify/flash-list'
import FileText from 'lucide-react-native/icons/file-text'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'
import { Button } from '@/components/ui/Button'
import { ListRow } from '@/components/ui/ListRow'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { Text } from '@/components/ui/Text'
import { TextField } from '@/components/ui/TextField'
import { SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({ block: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm } })

interface ImportPreviewViewProps {
  fileName: string
  preview: ImportResult
  isImporting: boolean
  onChooseFile: () => void
  onImport: (tag: string) => void
}

function PreviewRow({ row }: { row: ImportRow }): ReactNode {
  const { t } = useTranslation(['customerImport', 'common'])
  const { displayName, contact, reason, rowNumber } = row
  return <ListRow title={displayName || t('common:unnamedCustomer')} description={reason ? t(`reasons.${reason}`, { contact }) : contact} value={t('row', { rowNumber })} />
}

export function ImportPreviewView({ fileName, preview, isImporting, onChooseFile, onImport }: ImportPreviewViewProps): ReactNode {
  const { t } = useTranslation('customerImport')
  const { counts, ignoredColumns } = preview
  const [tag, setTag] = useState('')
  const [status, setStatus] = useState<ImportRowStatus>(counts.rejected > 0 ? 'rejected' : 'new')
  const rows = preview.rows.filter(row => row.status === status)
  const acceptedCount = counts.new + counts.matched

  const header = (
    <>
      <ListRow
        title={fileName}
        description={ignoredColumns.length > 0 ? t('ignoredColumns', { names: ignoredColumns.join(', ') }) : undefined}
        icon={FileText}
        accessory={<Button label={t('changeFile')} variant="secondary" isCompact isDisabled={isImporting} onPress={onChooseFile} />}
      />
      <View style={styles.block}>
        <TextField label={t('tag')} value={tag} maxLength={40} autoCapitalize="none" onChangeText={setTag} />
        <SegmentedControl options={IMPORT_ROW_STATUSES.map(value => ({ value, label: t(`statuses.${value}`, { total: counts[value] }) }))} value={status} onChange={setStatus} />
        <Text size="secondary" color="textSecondary">{rows.length > 0 ? t(`explanations.${status}`) : t('noRows')}</Text>
      </View>
    </>
  )
  return (
    <Screen header={<StackHeader title={t('title')} isModal />}>
      <FlashList
        data={rows}
        keyExtractor={row => String(row.rowNumber)}
        renderItem={({ item }) => <PreviewRow row={item} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListFooterComponent={counts[status] > rows.length ? <ListRow title={t('moreRows', { total: counts[status] - rows.length })} /> : null}
      />
      <View style={styles.block}>
        <Button label={t('submit', { count: acceptedCount })} isLoading={isImporting} isDisabled={acceptedCount === 0} onPress={() => onImport(tag.trim())} />
      </View>
    </Screen>
  )
}
