import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'
import { useTranslation } from 'react-i18next'

/** Returns a function that rounds a duration down to its largest unit: "6 min", "23 h", "2 d". */
export function useDurationFormatter(): (durationMs: number) => string {
  const { t } = useTranslation()
  return (durationMs) => {
    if (durationMs >= 2 * millisecondsInDay) {
      return t('duration.days', { value: Math.floor(durationMs / millisecondsInDay) })
    }
    if (durationMs >= millisecondsInHour) {
      return t('duration.hours', { value: Math.floor(durationMs / millisecondsInHour) })
    }
    return t('duration.minutes', { value: Math.max(1, Math.floor(durationMs / millisecondsInMinute)) })
  }
}
