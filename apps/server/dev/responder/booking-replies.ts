import { getWeekdayIndex, listCalendarDates } from '@recado/contracts/wall-clock'
import { z } from 'zod'

import type { ReplyDraft, ReplyRequest } from '../../src/integrations/ai/responder.ts'
import type { CatalogItem } from './tool-results.ts'
import { creationSchema, findNamedItem, getPaymentUrl, listCatalogItems, recordSchema, runTool, ToolRefusedError } from './tool-results.ts'

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday']
export const WEEKDAY_PATTERN = new RegExp(WEEKDAY_NAMES.join('|'), 'i')
const OFFERED_TIME_COUNT = 3

const slotsSchema = z.object({ days: z.array(z.object({ sourceId: z.string(), date: z.string(), times: z.array(z.string()) })) })

function getWeekdayName(date: string): string {
  return WEEKDAY_NAMES[getWeekdayIndex(date)] ?? ''
}

/** The next date after today whose weekday `text` names, or else tomorrow. */
function resolveDate({ instructions }: ReplyRequest, text: string): string | undefined {
  const [, today = ''] = instructions.match(/^Local time: \w+ (\S+)/m) ?? []
  const dates = listCalendarDates(today, WEEKDAY_NAMES.length + 1).slice(1)
  return dates.find(date => text.toLowerCase().includes(getWeekdayName(date).toLowerCase())) ?? dates[0]
}

/** The service that the customer named last, or else the first in the catalog. */
async function chooseService(request: ReplyRequest): Promise<CatalogItem> {
  for (const turn of request.turns.filter(({ role }) => role === 'user').toReversed()) {
    const item = await findNamedItem(request, turn.text)
    if (item?.durationMin) {
      return item
    }
  }
  const items = await listCatalogItems(request)
  const service = items.find(item => item.durationMin)
  if (!service) {
    throw new ToolRefusedError('tool_unavailable')
  }
  return service
}

async function getNextBookingId(request: ReplyRequest): Promise<string> {
  const { bookings: [booking] } = await runTool(request, 'listCustomerBookings', {}, z.object({ bookings: z.array(recordSchema) }))
  if (!booking) {
    throw new ToolRefusedError('not_found')
  }
  return booking.recordId
}

async function offerTimes(request: ReplyRequest, text: string, target: { itemId: string } | { bookingId: string }): Promise<ReplyDraft> {
  const { days: [day] } = await runTool(request, 'listAvailableSlots', { ...target, date: resolveDate(request, text) }, slotsSchema)
  const fullHours = day?.times.filter(time => time.endsWith(':00')) ?? []
  if (!day || fullHours.length === 0) {
    throw new ToolRefusedError('slot_not_offered')
  }
  const times = /afternoon/i.test(text) ? fullHours.slice(-OFFERED_TIME_COUNT) : fullHours.slice(0, OFFERED_TIME_COUNT)
  return { text: `${getWeekdayName(day.date)} has ${new Intl.ListFormat('en-GB').format(times)}.`, citedSourceIds: [day.sourceId] }
}

export async function offerBooking(request: ReplyRequest, text: string): Promise<ReplyDraft> {
  const service = await chooseService(request)
  const offer = await offerTimes(request, text, { itemId: service.recordId })
  const price = service.text.match(/: (.+?) [A-Z]{3}\b/)?.[1]?.replace(/\.00$/, '')
  return { text: `Yes! ${offer.text} It takes ${service.durationMin} minutes and costs ${price}.`, citedSourceIds: [service.id, ...offer.citedSourceIds] }
}

export async function offerReschedule(request: ReplyRequest, text: string): Promise<ReplyDraft> {
  const offer = await offerTimes(request, text, { bookingId: await getNextBookingId(request) })
  return { ...offer, text: `I can move it. ${offer.text}` }
}

/** `proposal` is the message that offered `time`. */
export async function acceptTime(request: ReplyRequest, proposal: string, time: string): Promise<ReplyDraft> {
  const slot = { date: resolveDate(request, proposal), time: time.padStart(5, '0') }
  if (proposal.includes(' move ')) {
    await runTool(request, 'rescheduleBooking', { ...slot, bookingId: await getNextBookingId(request) }, z.unknown())
    return { text: `Done. See you at ${time}.`, citedSourceIds: [] }
  }
  const service = await chooseService(request)
  const url = getPaymentUrl(await runTool(request, 'createBooking', { ...slot, itemId: service.recordId }, creationSchema))
  return { text: url ? `I’m holding it for you. Pay here to confirm: ${url}` : 'I’ve reserved it for you.', citedSourceIds: [] }
}

export async function cancelNextBooking(request: ReplyRequest): Promise<ReplyDraft> {
  await runTool(request, 'cancelBooking', { bookingId: await getNextBookingId(request) }, z.unknown())
  return { text: 'It’s cancelled.', citedSourceIds: [] }
}
