import { LOCALES } from '@recado/contracts/businesses'
import { listWords, normalizeText } from '@recado/contracts/text'
import { getMinuteOfDay } from '@recado/contracts/wall-clock'

const NOON_MINUTE = 12 * 60
const MORNING = String.raw`a\.? ?m\b|de la (?:manana|madrugada)|da (?:manha|madrugada)|in the morning`
const AFTERNOON = String.raw`p\.? ?m\b|de la (?:tarde|noche)|da (?:tarde|noite)|in the (?:afternoon|evening)`
// "16:00", "16h30", "4 p. m.", "4 y media de la tarde" and "a las 9", in normalized text.
const TIME_PATTERN = new RegExp(
  String.raw`(?<preposition>\b(?:las?|as|at) )?(?<![\d:])(?<hour>\d{1,2})(?:[:h](?<minute>\d{2}))?(?!\d)(?<unit> ?h(?:r?s)?\b| horas\b)?`
  + String.raw`(?<halfHour> y media| e meia)?(?: ?(?:(?<morning>${MORNING})|(?<afternoon>${AFTERNOON})))?`,
  'g',
)
const MONTH_PREFIXES = 'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec'
// What follows the weekday in "jueves 14", "quinta-feira, dia 14" and "thursday, january 14".
const DAY_OF_MONTH = String.raw`(?:-feira)?[,( ]*(?:(?:dia|the|(?:${MONTH_PREFIXES})[a-z]*) )?(?<date>\d{1,2}(?:/\d{1,2})?(?!\d))?`

/** The minutes of the day that a match can denote: none if nothing marks it as a time, and two for "a las 4". */
function listMinutesOfDay({ preposition, hour = '', minute, unit, halfHour, morning, afternoon }: Partial<Record<string, string>>): number[] {
  if (![preposition, minute, unit, morning, afternoon].some(Boolean)) {
    return []
  }
  const minuteOfDay = Number(hour) * 60 + (halfHour ? 30 : Number(minute ?? 0))
  if (morning || afternoon) {
    return [minuteOfDay % NOON_MINUTE + (afternoon ? NOON_MINUTE : 0)]
  }
  return /^[1-7]$/.test(hour) ? [minuteOfDay, minuteOfDay + NOON_MINUTE] : [minuteOfDay]
}

/** A day of the month after the weekday must be that of `startAt` too. */
function containsDay(text: string, startAt: Date, timeZone: string): boolean {
  // The first word suffices, because "quinta-feira" is usually written "quinta".
  const weekdayNames = LOCALES.map(locale => listWords(startAt.toLocaleDateString(locale, { weekday: 'long', timeZone }))[0])
  const dayOfMonth = Number(startAt.toLocaleDateString('en', { day: 'numeric', timeZone }))
  const mentions = [...text.matchAll(new RegExp(String.raw`\b(?:${weekdayNames.join('|')})\b${DAY_OF_MONTH}`, 'g'))]
  return mentions.some(({ groups }) => !groups?.date || groups.date.split('/').map(Number).includes(dayOfMonth))
}

/** Whether `text` states the weekday and time of `startAt`, in English, Spanish or Portuguese. */
export function containsStartTime(text: string, startAt: Date, timeZone: string): boolean {
  const normalizedText = normalizeText(text.normalize('NFKC'))
  const times = [...normalizedText.matchAll(TIME_PATTERN)]
    .map(match => ({ timeText: match[0], minutesOfDay: listMinutesOfDay(match.groups ?? {}) }))
    .filter(time => time.minutesOfDay.length > 0)
  // The hour of "jueves 16:00" must not be read as a day of the month.
  const textWithoutTimes = times.reduce((remainingText, { timeText }) => remainingText.replace(timeText, '|'), normalizedText)
  return times.some(time => time.minutesOfDay.includes(getMinuteOfDay(startAt, timeZone))) && containsDay(textWithoutTimes, startAt, timeZone)
}
