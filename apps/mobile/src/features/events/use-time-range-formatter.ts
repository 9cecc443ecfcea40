import type { AgendaEvent } from '@recado/contracts/events'

import { useDateFormatter } from '@/lib/dates'

export function useTimeRangeFormatter(): (event: Pick<AgendaEvent, 'startAt' | 'endAt'>) => string {
  const { formatDate } = useDateFormatter()
  return ({ startAt, endAt }) => `${formatDate(startAt, 'time')}–${formatDate(endAt, 'time')}`
}
