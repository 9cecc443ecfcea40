import type { MinuteRange } from '@recado/contracts/business-hours'

export const HOUR_HEIGHT = 70
export const HOURS = Array.from({ length: 24 }, (_, hour) => hour)

/** The width of the hour labels. */
export const GUTTER_WIDTHS = { day: 64, week: 48 }
export type AgendaMode = keyof typeof GUTTER_WIDTHS

export function getMinuteOffset(minute: number): number {
  return minute * HOUR_HEIGHT / 60
}

export function getRangeFrame({ startMinute, endMinute }: MinuteRange): { top: number, height: number } {
  return { top: getMinuteOffset(startMinute), height: getMinuteOffset(endMinute - startMinute) }
}
