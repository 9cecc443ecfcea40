import type { BusinessHours } from '@recado/contracts/business-hours'
import { hasShifts, listOpenRanges } from '@recado/contracts/business-hours'
import { formatCalendarDate } from '@recado/contracts/calendar'
import { getMinuteOfDay } from '@recado/contracts/wall-clock'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormDateTimeField } from '@/components/form/FormDateTimeField'
import { FormMinutesField } from '@/components/form/FormMinutesField'
import { useAccount } from '@/lib/account-context'

import type { EventForm } from './event-form'

const DURATION_MINUTE_COUNTS = [10, 15, 20, 30, 40, 45, 50, 60, 75, 90, 120, 150, 180, 240, 360, 480]

function isWithinHours(hours: BusinessHours, startAt: Date, durationMin: number, timeZone: string): boolean {
  const minute = getMinuteOfDay(startAt, timeZone)
  return listOpenRanges(hours, formatCalendarDate(startAt, timeZone)).some(range => range.startMinute <= minute && minute + durationMin <= range.endMinute)
}

export function TimeFields({ form: { control }, hours }: { form: EventForm, hours: BusinessHours | undefined }): ReactNode {
  const { t } = useTranslation('agenda')
  const { timezone } = useAccount().business
  const [startAt, durationMin] = useWatch({ control, name: ['startAt', 'durationMin'] })
  const isOutsideHours = hours && hasShifts(hours) && !isWithinHours(hours, new Date(startAt), durationMin, timezone)
  return (
    <>
      <FormDateTimeField control={control} name="startAt" />
      <FormMinutesField control={control} name="durationMin" label={t('fields.duration')} hint={isOutsideHours ? t('outsideHours') : undefined} minuteCounts={DURATION_MINUTE_COUNTS} />
    </>
  )
}
