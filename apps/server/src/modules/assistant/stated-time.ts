import { LOCALES } from '@recado/contracts/businesses'
import { listWords, normalizeText } from '@recado/contracts/text'
import { getMinuteOfDay } from '@recado/contracts/wall-clock'

const MORNING = String.raw`a\.? ?m\b|de la (?:manana|madrugada)|da (?:manha|madrugada)|in the morning`
const AFTERNOON = String.raw`p\.? ?m\b|de la (?:tarde|noche)|da (?:tarde|noite)|in the (?:afternoon|evening)`
// "16:00", "16h30", "4 p. m.", "4 y media de la tarde" and "a las 9", in normalized text.
const TIME_PATTERN = new RegExp(
  String.raw`(?<preposition>\b(?:las?|as|at) )?(?<![\d:])(?<hour>\d{1,2})(?:[:h](?<minute>\d{2}))?(?!\d)(?<unit> ?h(?:r?s)?\b| horas\b)?`
  + String.raw`(?<halfHour> y media| e meia)?(?: ?(?:(?<morning>${MORNING})|(?<afternoon>${AFTERNOON})))?`,
  'g',
)
// What follows the weekday in "jueves 14", "quinta-feira, dia 14" and "thursday, january 14".
const DAY_OF_MONTH = String.raw`(?:-feira)?[,( ]*(?:(?:dia|the|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*) )?(?<date>\d{1,2}(?:/\d{1,2})?(?!\d))?`

/** Null for a number that nothing marks as a time. */
function parseTime({ preposition, hour, minute, unit, halfHour, morning, afternoon }: Partial<Record<string, string>>): number | null {
  if (![preposition, minute, unit, morning, afternoon].some(Boolean)) {
    return null
  }
  const periodStartHour = afternoon ? 12 : 0
  const hourOfDay = morning || afternoon ? periodStartHour + Number(hour) % 12 : Number(hour)
  return hourOfDay * 60 + (halfHour ? 30 : Number(minute ?? 0))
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
  const times = Array.from(normalizedText.matchAll(TIME_PATTERN), ({ 0: timeText, groups = {} }) => ({ timeText, minuteOfDay: parseTime(groups) }))
    .filter(time => time.minuteOfDay !== null)
  // The hour of "jueves 16:00" must not be read as a day of the month.
  const textWithoutTimes = times.reduce((remainingText, { timeText }) => remainingText.replace(timeText, '|'), normalizedText)
  return times.some(time => time.minuteOfDay === getMinuteOfDay(startAt, timeZone)) && containsDay(textWithoutTimes, startAt, timeZone)
}
