import { tz } from '@date-fns/tz'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { enUS } from 'date-fns/locale/en-US'
import { es } from 'date-fns/locale/es'
import { ptBR } from 'date-fns/locale/pt-BR'
import { useTranslation } from 'react-i18next'

import type { common } from '@/locales/en'

import { useAccount } from './account-context'
import { useLocale } from './i18n'

const DATE_LOCALES = { 'en': enUS, 'es': es, 'pt-BR': ptBR }

type Instant = Date | string
type DateFormatName = keyof typeof common.dateFormats

interface DateFormatter {
  formatDate: (instant: Instant, formatName: DateFormatName) => string
  /** "Today", "Yesterday", "Tomorrow" or the date. */
  formatDay: (instant: Instant, now: Date) => string
  /** For list rows: the time for today, and otherwise the day. */
  formatRecency: (instant: Instant, now: Date) => string
}

/** Formats in the language of the app and the time zone of the business. */
export function useDateFormatter(): DateFormatter {
  const { t } = useTranslation()
  const options = { locale: DATE_LOCALES[useLocale()], in: tz(useAccount().business.timezone) }

  function formatDate(instant: Instant, formatName: DateFormatName): string {
    return format(instant, t(`dateFormats.${formatName}`), options)
  }

  function formatRelativeDay(instant: Instant, now: Date, formatName: DateFormatName): string {
    const dayNames: Record<number, string> = { [-1]: t('yesterday'), 0: t('today'), 1: t('tomorrow') }
    const isCurrentYear = format(instant, 'yyyy', options) === format(now, 'yyyy', options)
    return dayNames[differenceInCalendarDays(instant, now, options)] ?? formatDate(instant, isCurrentYear ? formatName : 'date')
  }

  function formatRecency(instant: Instant, now: Date): string {
    const isToday = differenceInCalendarDays(instant, now, options) === 0
    return isToday ? formatDate(instant, 'time') : formatRelativeDay(instant, now, 'dayMonth')
  }

  return { formatDate, formatDay: (instant, now) => formatRelativeDay(instant, now, 'weekdayDate'), formatRecency }
}
