import type { ImportResult } from '@recado/contracts/customer-imports'
import { importResultSchema, MAX_IMPORT_BYTES } from '@recado/contracts/customer-imports'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { LocalFile } from '@/device/device-services'
import { getErrorMessage, showError, showSuccess } from '@/lib/feedback'
import { pickDocument } from '@/lib/file-pickers'
import { useUploadFile } from '@/lib/use-upload-file'

import { ImportPreviewView } from './ImportPreviewView'
import { ImportStartView } from './ImportStartView'

interface ImportRequest {
  file: LocalFile
  tag?: string
  dryRun: boolean
}

export function CustomerImportContainer(): ReactNode {
  const { t } = useTranslation('customerImport')
  const uploadFile = useUploadFile()

  function importFile({ file, tag, dryRun }: ImportRequest): Promise<ImportResult> {
    return uploadFile(`/api/customers/imports?dryRun=${dryRun}`, { file, fields: tag ? { tag } : {}, maxBytes: MAX_IMPORT_BYTES, schema: importResultSchema })
  }

  // The start view keeps the reason of a refused file on screen, instead of a toast.
  const previewMutation = useMutation({ mutationFn: importFile, onError: () => {} })
  const importMutation = useMutation({
    mutationFn: importFile,
    onSuccess: () => showSuccess(t('imported')),
  })

  async function chooseFile(): Promise<void> {
    const file = await pickDocument().catch(showError)
    if (file) {
      previewMutation.mutate({ file, dryRun: true })
    }
  }

  if (!previewMutation.isSuccess) {
    const errorMessage = previewMutation.error ? getErrorMessage(previewMutation.error) : undefined
    return <ImportStartView errorMessage={errorMessage} isReading={previewMutation.isPending} onChooseFile={chooseFile} />
  }
  const { file } = previewMutation.variables
  return (
    <ImportPreviewView
      fileName={file.name}
      preview={previewMutation.data}
      isImporting={importMutation.isPending}
      onChooseFile={chooseFile}
      onImport={tag => importMutation.mutate({ file, tag, dryRun: false }, { onSuccess: () => router.back() })}
    />
  )
}
