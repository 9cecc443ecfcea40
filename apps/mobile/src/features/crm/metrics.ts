import type { Metrics } from '@recado/contracts/crm'

export const METRIC_NAMES = ['conversationCount', 'aiResolvedCount', 'bookingCount', 'revenue'] as const
export type MetricName = typeof METRIC_NAMES[number]

export function formatSignedNumber(value: number): string {
  return value < 0 ? `−${-value}` : `+${value}`
}

/** Null when `previousValue` is not positive, since no percentage then describes the change. */
export function formatPercentChange(currentValue: number, previousValue: number): string | null {
  return previousValue > 0 ? `${formatSignedNumber(Math.round((currentValue - previousValue) / previousValue * 100))}%` : null
}

export function formatResolvedPercent({ conversationCount, aiResolvedCount }: Metrics): string {
  return conversationCount > 0 ? `${Math.round(aiResolvedCount / conversationCount * 100)}%` : '–'
}
