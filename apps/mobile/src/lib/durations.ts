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

/** Returns a function that writes an exact duration: "45 min", "2 h", "1 h 30 min". */
export function useMinutesFormatter(): (minuteCount: number) => string {
  const { t } = useTranslation()
  return (minuteCount) => {
    const hours = t('duration.hours', { value: Math.floor(minuteCount / 60) })
    const minutes = t('duration.minutes', { value: minuteCount % 60 })
    if (minuteCount < 60) {
      return minutes
    }
    return minuteCount % 60 === 0 ? hours : `${hours} ${minutes}`
  }
}
