import type { OverlapDetails } from '@recado/contracts/events'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Banner } from '@/components/ui/Banner'
import { Chip } from '@/components/ui/Chip'
import { Field } from '@/components/ui/Field'
import { useDateFormatter } from '@/lib/dates'
import { SPACING } from '@/theme/tokens'

import type { EventForm } from './event-form'
import { useTimeRangeFormatter } from './use-time-range-formatter'

const styles = StyleSheet.create({ slots: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm } })

export function OverlapNotice({ form, overlap: { event, nearestSlots } }: { form: EventForm, overlap: OverlapDetails }): ReactNode {
  const { t } = useTranslation('agenda')
  const { formatDate } = useDateFormatter()
  const formatTimeRange = useTimeRangeFormatter()
  const selectedStartAt = useWatch({ control: form.control, name: 'startAt' })
  const isResolved = nearestSlots.some(slot => slot.startAt === selectedStartAt)
  return (
    <>
      <Banner tone={isResolved ? 'neutral' : 'danger'} message={t('overlap', { title: event.title, timeRange: formatTimeRange(event) })} />
      {nearestSlots.length > 0 && (
        <Field label={t('nearestSlots')}>
          <View style={styles.slots}>
            {nearestSlots.map(({ startAt }) => (
              <Chip key={startAt} label={formatDate(startAt, 'dateTime')} isSelected={startAt === selectedStartAt} onPress={() => form.setValue('startAt', startAt, { shouldDirty: true })} />
            ))}
          </View>
        </Field>
      )}
    </>
  )
}
