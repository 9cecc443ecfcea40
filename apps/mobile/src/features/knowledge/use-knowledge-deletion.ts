import type { KnowledgeFile, KnowledgeNote, UnansweredQuestion } from '@recado/contracts/knowledge'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/device-services'
import { showSuccess } from '@/lib/feedback'

import { deleteFile, deleteNote, dismissQuestion } from './knowledge-mutations'

interface KnowledgeDeletion {
  confirmFileDeletion: (file: KnowledgeFile) => Promise<void>
  confirmNoteDeletion: (note: KnowledgeNote) => Promise<void>
  confirmDismissal: (question: UnansweredQuestion) => Promise<void>
}

export function useKnowledgeDeletion(): KnowledgeDeletion {
  const { t } = useTranslation('knowledge')
  const { requestConfirmation } = useDeviceServices()
  const fileMutation = useMutation({ mutationFn: deleteFile, onSuccess: () => showSuccess(t('files.deleted')) })
  const noteMutation = useMutation({ mutationFn: deleteNote, onSuccess: () => showSuccess(t('notes.deleted')) })
  const questionMutation = useMutation({ mutationFn: dismissQuestion })
  const deletionPrompt = { message: t('deleteMessage'), confirmLabel: t('delete'), isDestructive: true }

  return {
    async confirmFileDeletion(file) {
      if (await requestConfirmation({ ...deletionPrompt, title: t('files.deleteTitle', { name: file.fileName }) })) {
        fileMutation.mutate(file.id)
      }
    },
    async confirmNoteDeletion(note) {
      if (await requestConfirmation({ ...deletionPrompt, title: t('notes.deleteTitle') })) {
        noteMutation.mutate(note.id)
      }
    },
    async confirmDismissal(question) {
      if (await requestConfirmation({ title: t('questions.dismissTitle'), message: t('questions.dismissMessage'), confirmLabel: t('questions.dismiss') })) {
        questionMutation.mutate(question.id)
      }
    },
  }
}
