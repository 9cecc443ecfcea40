import type { CampaignInput, CampaignPreview } from '@recado/contracts/campaigns'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { TemplatePreview } from '@/features/templates/TemplatePreview'
import { getCustomerName } from '@/lib/customer-name'
import { useDateFormatter } from '@/lib/dates'
import { SPACING } from '@/theme/tokens'

const styles = StyleSheet.create({ review: { gap: SPACING.lg, paddingHorizontal: SPACING.lg } })

interface CampaignReviewProps {
  input: CampaignInput
  preview: CampaignPreview
  isOffline: boolean
  /** The body of the request in progress. */
  pendingInput: CampaignInput | undefined
  onConfirm: () => void
  onSaveDraft: () => void
}

function ExclusionNotice({ exclusion: { reason, count, customers } }: { exclusion: CampaignPreview['exclusions'][number] }): ReactNode {
  const { t } = useTranslation('campaigns')
  const names = customers.map(getCustomerName).join(', ')
  return (
    <View>
      <Text font="medium">{t(`exclusions.${reason}`, { count })}</Text>
      <Text size="secondary" color="textSecondary">{count > customers.length ? t('namesAndMore', { names, count: count - customers.length }) : names}</Text>
    </View>
  )
}

/** What the owner confirms before a campaign is created. */
export function CampaignReview({ input: { mediaKey, scheduledAt }, preview, isOffline, pendingInput, onConfirm, onSaveDraft }: CampaignReviewProps): ReactNode {
  const { t } = useTranslation('campaigns')
  const { formatDate } = useDateFormatter()
  const { recipientCount, exclusions, content, remainingDailyCount } = preview
  const isDisabled = isOffline || pendingInput !== undefined
  return (
    <View style={styles.review}>
      <Text size="figure" font="semibold">{t('recipientCount', { count: recipientCount })}</Text>
      {exclusions.map(exclusion => <ExclusionNotice key={exclusion.reason} exclusion={exclusion} />)}
      <TemplatePreview content={content} mediaKey={mediaKey} />
      {recipientCount === 0 && <Banner tone="danger" message={t('errors.campaign_without_recipients')} />}
      {remainingDailyCount !== null && remainingDailyCount < recipientCount && <Banner tone="warning" message={t('dailyLimit', { count: remainingDailyCount })} />}
      <Text size="secondary" color="textSecondary">{t('consentNotice')}</Text>
      <Button
        label={scheduledAt ? t('scheduleFor', { time: formatDate(scheduledAt, 'dateTime') }) : t('sendNow')}
        isLoading={pendingInput?.isDraft === false}
        isDisabled={isDisabled || recipientCount === 0}
        onPress={onConfirm}
      />
      <Button label={t('draft.save')} variant="secondary" isLoading={pendingInput?.isDraft} isDisabled={isDisabled} onPress={onSaveDraft} />
    </View>
  )
}
