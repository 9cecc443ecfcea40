import { knowledgeFileSchema, MAX_KNOWLEDGE_FILE_BYTES } from '@recado/contracts/knowledge'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import type { LocalFile } from '@/device/device-services'
import { invalidateCache } from '@/lib/cache-invalidation'
import { useUploadFile } from '@/lib/use-upload-file'

import { KNOWLEDGE_KEY } from './knowledge-queries'

export interface ActiveUpload {
  file: LocalFile
  fraction: number
}

export function useKnowledgeUploads(): { uploads: ActiveUpload[], startUpload: (file: LocalFile) => void } {
  const uploadFile = useUploadFile()
  const [uploads, setUploads] = useState<ActiveUpload[]>([])

  function setProgress(file: LocalFile, fraction: number): void {
    setUploads(current => current.map(upload => upload.file === file ? { file, fraction } : upload))
  }

  const uploadMutation = useMutation({
    mutationFn: (file: LocalFile) => uploadFile('/api/knowledge-files', {
      file,
      schema: knowledgeFileSchema,
      maxBytes: MAX_KNOWLEDGE_FILE_BYTES,
      onProgress: fraction => setProgress(file, fraction),
    }),
    onMutate: file => setUploads(current => [{ file, fraction: 0 }, ...current]),
    onSuccess: () => invalidateCache({ queryKey: KNOWLEDGE_KEY }),
    onSettled: (_result, _error, file) => setUploads(current => current.filter(upload => upload.file !== file)),
  })

  return { uploads, startUpload: uploadMutation.mutate }
}
