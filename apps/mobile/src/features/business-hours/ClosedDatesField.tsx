import type { BusinessHours } from '@recado/contracts/business-hours'
import { MAX_CLOSED_DATES } from '@recado/contracts/business-hours'
import { formatCalendarDate } from '@recado/contracts/calendar'
import { addCalendarDays, resolveNoon } from '@recado/contracts/wall-clock'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { DateField } from '@/components/common/DateField'
import { RemovableField } from '@/components/form/RemovableField'
import { Button } from '@/components/ui/Button'
import { useAccount } from '@/lib/account-context'

export function ClosedDatesField({ control }: { control: Control<BusinessHours> }): ReactNode {
  const { t } = useTranslation('businessHours')
  const { timezone } = useAccount().business
  const { field: { value: dates, onChange } } = useController({ control, name: 'closedDates' })

  /** The new date follows the last one, so each further tap extends a holiday by a day. */
  function addDate(): void {
    const today = formatCalendarDate(new Date(), timezone)
    const lastDate = dates.findLast(date => date > today) ?? today
    onChange([...dates, addCalendarDays(lastDate, 1)])
  }

  return (
    <>
      {[...dates.entries()].map(([index, date]) => (
        <RemovableField key={index} label={t('removeClosedDate')} onRemove={() => onChange(dates.toSpliced(index, 1))}>
          <DateField mode="date" label={t('closedOn')} value={resolveNoon(date, timezone)} onChange={instant => onChange(dates.with(index, formatCalendarDate(instant, timezone)))} />
        </RemovableField>
      ))}
      <Button label={t('addClosedDate')} icon={Plus} variant="secondary" isDisabled={dates.length >= MAX_CLOSED_DATES} onPress={addDate} />
    </>
  )
}
