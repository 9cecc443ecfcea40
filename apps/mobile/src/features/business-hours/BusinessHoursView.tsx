import type { BusinessHours } from '@recado/contracts/business-hours'
import { businessHoursSchema } from '@recado/contracts/business-hours'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EditorScreen } from '@/components/form/EditorScreen'
import { FormMinutesField } from '@/components/form/FormMinutesField'
import { useSchemaForm } from '@/components/form/use-schema-form'
import { Text } from '@/components/ui/Text'

import { ClosedDatesField } from './ClosedDatesField'
import { DayShiftsField } from './DayShiftsField'

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const
const NOTICE_MINUTE_COUNTS = [0, 30, 60, 120, 240, 720, 1440, 2880]

export function BusinessHoursView({ hours, onSubmit }: { hours: BusinessHours, onSubmit: (hours: BusinessHours) => Promise<void> }): ReactNode {
  const { t } = useTranslation('businessHours')
  const form = useSchemaForm(businessHoursSchema, hours)
  const { control } = form
  return (
    <EditorScreen title={t('title')} form={form} onSubmit={onSubmit}>
      <Text color="textSecondary">{t('introduction')}</Text>
      {WEEKDAYS.map((weekday, index) => <DayShiftsField key={weekday} control={control} weekdayIndex={index} label={t(`weekdays.${weekday}`)} />)}
      <FormMinutesField control={control} name="minNoticeMin" label={t('minNotice')} hint={t('minNoticeHint')} minuteCounts={NOTICE_MINUTE_COUNTS} />
      <ClosedDatesField control={control} />
    </EditorScreen>
  )
}
