import { isStandardCollectField } from '@recado/contracts/assistant-profile'
import type { Campaign, CampaignInput, CampaignPreview } from '@recado/contracts/campaigns'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { PendingEditor } from '@/components/form/PendingEditor'
import { Sheet } from '@/components/ui/Sheet'
import { useAssistantProfileQuery } from '@/features/assistant/assistant-queries'
import { useCustomerTags } from '@/features/customers/tag-queries'
import { useCategoriesQuery } from '@/features/inbox/inbox-queries'
import { useTemplateQuery } from '@/features/templates/template-queries'
import { useIsOffline } from '@/lib/connectivity'
import { useIdempotencyKey } from '@/lib/use-idempotency-key'

import { previewCampaign, saveCampaign } from './campaign-mutations'
import { useCampaignQuery } from './campaign-queries'
import { CampaignEditorView } from './CampaignEditorView'
import { CampaignReview } from './CampaignReview'

/** A submitted form that waits for the owner's confirmation. */
interface PendingReview {
  input: CampaignInput
  preview: CampaignPreview
  resolve: (campaign: Campaign) => void
  reject: (error: Error) => void
}

/** With `draftId`, the editor continues that draft. */
export function CampaignEditorContainer({ draftId }: { draftId?: string }): ReactNode {
  const { t } = useTranslation('campaigns')
  const draftQuery = useCampaignQuery(draftId)
  const draftTemplateId = draftQuery.data?.templateId ?? undefined
  const draftTemplateQuery = useTemplateQuery(draftTemplateId)
  const tags = useCustomerTags()
  const categoriesQuery = useCategoriesQuery()
  const profileQuery = useAssistantProfileQuery()
  const isOffline = useIsOffline()
  const addIdempotencyKey = useIdempotencyKey()
  const [review, setReview] = useState<PendingReview>()
  const [isReviewOpen, setIsReviewOpen] = useState(false)
  const previewMutation = useMutation({ mutationFn: previewCampaign })
  const saveMutation = useMutation({ mutationFn: (input: CampaignInput) => saveCampaign(draftId, input), onSettled: () => setIsReviewOpen(false) })

  async function requestReview(input: CampaignInput): Promise<Campaign> {
    const preview = await previewMutation.mutateAsync(input)
    setIsReviewOpen(true)
    return new Promise((resolve, reject) => setReview({ input, preview, resolve, reject }))
  }

  function confirmReview({ input, resolve, reject }: PendingReview, isDraft: boolean): void {
    saveMutation.mutateAsync(addIdempotencyKey({ ...input, isDraft })).then(resolve, reject)
  }

  function dismissReview(): void {
    setIsReviewOpen(false)
    if (!saveMutation.isPending) {
      review?.reject(new Error('The campaign review was dismissed'))
    }
  }

  if (draftId && !draftQuery.data) {
    return <PendingEditor title={t('newCampaign')} query={draftQuery} />
  }
  if (draftTemplateId && !draftTemplateQuery.data) {
    return <PendingEditor title={t('newCampaign')} query={draftTemplateQuery} />
  }
  return (
    <>
      <CampaignEditorView
        draft={draftQuery.data}
        draftTemplate={draftTemplateQuery.data}
        audienceOptions={{ tags, categories: categoriesQuery.data ?? [] }}
        dataKeys={profileQuery.data?.collectFields.filter(field => !isStandardCollectField(field)) ?? []}
        onSubmit={requestReview}
        onSaved={campaign => draftId ? router.back() : router.replace(`/campaigns/${campaign.id}`)}
      />
      <Sheet title={t('review')} isOpen={isReviewOpen} onClose={dismissReview}>
        {review && (
          <CampaignReview
            input={review.input}
            preview={review.preview}
            isOffline={isOffline}
            pendingInput={saveMutation.isPending ? saveMutation.variables : undefined}
            onConfirm={() => confirmReview(review, false)}
            onSaveDraft={() => confirmReview(review, true)}
          />
        )}
      </Sheet>
    </>
  )
}
