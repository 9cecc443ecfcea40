import { isStandardCollectField } from '@recado/contracts/assistant-profile'
import type { Campaign, CampaignInput, CampaignPreview } from '@recado/contracts/campaigns'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Sheet } from '@/components/ui/Sheet'
import { useAssistantProfileQuery } from '@/features/assistant/assistant-queries'
import { useCustomerTags } from '@/features/customers/tag-queries'
import { useCategoriesQuery } from '@/features/inbox/inbox-queries'
import { useIsOffline } from '@/lib/connectivity'
import { useIdempotencyKey } from '@/lib/use-idempotency-key'

import { createCampaign, previewCampaign } from './campaign-mutations'
import { CampaignEditorView } from './CampaignEditorView'
import { CampaignReview } from './CampaignReview'

/** A submitted form that waits for the owner's confirmation. */
interface PendingReview {
  input: CampaignInput
  preview: CampaignPreview
  resolve: (campaign: Campaign) => void
  reject: (error: Error) => void
}

export function CampaignEditorContainer(): ReactNode {
  const { t } = useTranslation('campaigns')
  const tags = useCustomerTags()
  const categoriesQuery = useCategoriesQuery()
  const profileQuery = useAssistantProfileQuery()
  const isOffline = useIsOffline()
  const addIdempotencyKey = useIdempotencyKey()
  const [review, setReview] = useState<PendingReview>()
  const [isReviewOpen, setIsReviewOpen] = useState(false)
  const previewMutation = useMutation({ mutationFn: previewCampaign })
  const createMutation = useMutation({ mutationFn: createCampaign, onSettled: () => setIsReviewOpen(false) })

  async function requestReview(input: CampaignInput): Promise<Campaign> {
    const preview = await previewMutation.mutateAsync(input)
    setIsReviewOpen(true)
    return new Promise((resolve, reject) => setReview({ input, preview, resolve, reject }))
  }

  function confirmReview({ input, resolve, reject }: PendingReview): void {
    createMutation.mutateAsync(addIdempotencyKey(input)).then(resolve, reject)
  }

  function dismissReview(): void {
    setIsReviewOpen(false)
    if (!createMutation.isPending) {
      review?.reject(new Error('The campaign review was dismissed'))
    }
  }

  return (
    <>
      <CampaignEditorView
        audienceOptions={{ tags, categories: categoriesQuery.data ?? [] }}
        dataKeys={profileQuery.data?.collectFields.filter(field => !isStandardCollectField(field)) ?? []}
        onSubmit={requestReview}
        onSaved={campaign => router.replace(`/campaigns/${campaign.id}`)}
      />
      <Sheet title={t('review')} isOpen={isReviewOpen} onClose={dismissReview}>
        {review && (
          <CampaignReview input={review.input} preview={review.preview} isOffline={isOffline} isSending={createMutation.isPending} onConfirm={() => confirmReview(review)} />
        )}
      </Sheet>
    </>
  )
}
