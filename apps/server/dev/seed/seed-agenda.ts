import { formatCalendarDate } from '@recado/contracts/calendar'
import type { AgendaEvent, EventInput } from '@recado/contracts/events'
import { addCalendarDays, getWeekdayIndex, listCalendarDates, parseMinuteOfDay, resolveInstant } from '@recado/contracts/wall-clock'
import { min } from 'date-fns/min'
import { subDays } from 'date-fns/subDays'
import { subMinutes } from 'date-fns/subMinutes'

import { createEvent } from '../../src/modules/agenda/create-event.ts'
import { requireSuccess } from '../../test/api-client.ts'
import { patchEvent, saveBusinessHours } from '../../test/factories/agenda.ts'
import { BUSINESS_SETUP } from '../../test/factories/businesses.ts'
import type { TestServer } from '../../test/test-server.ts'
import type { DemoBusiness } from './seed-demo-business.ts'

type SampleEvent = [time: string, fields: Omit<EventInput, 'startAt'>, customerName?: string]

const PAST_DAY_COUNT = 42
const FUTURE_DAY_COUNT = 6
const TIME_ZONE = BUSINESS_SETUP.timezone
export const ADDRESS = 'Calle Colima 142, Roma Norte'
export const VIDEO_LINK = 'https://meet.example.com/clinica-sol'

const FIRST_VISIT = { title: 'First visit', type: 'appointment', durationMin: 60, location: ADDRESS } as const
const FOLLOW_UP = { title: 'Follow-up visit', type: 'appointment', durationMin: 30, location: ADDRESS } as const
const CONSULTATION = { title: 'Online consultation', type: 'consultation', durationMin: 45, videoLink: VIDEO_LINK } as const
const PREPAID_CONSULTATION = { ...CONSULTATION, prepayAmount: '800', provider: 'mercadopago' } as const
const LUNCH = { title: 'Lunch', type: 'other', durationMin: 60 } as const

const TODAY_EVENTS: SampleEvent[] = [['10:00', FIRST_VISIT, 'Teo Vidal'], ['13:00', LUNCH], ['16:00', CONSULTATION, 'Renata Cruz']]

/** Monday first. */
const WEEKDAY_EVENTS: SampleEvent[][] = [
  [['09:30', FOLLOW_UP, 'Renata Cruz'], ['12:00', CONSULTATION, 'Andrés Molina']],
  [['11:00', CONSULTATION, 'Camila Duarte'], ['15:00', FIRST_VISIT, 'Paula Neri']],
  [['10:00', FOLLOW_UP, 'Marta Ríos'], ['13:00', LUNCH], ['16:30', CONSULTATION, 'Renata Cruz']],
  [['14:30', FOLLOW_UP, 'Paula Neri'], ['09:00', FIRST_VISIT, 'Andrés Molina']],
  [['12:30', CONSULTATION, 'Andrés Molina'], ['16:00', FOLLOW_UP, 'Camila Duarte']],
]

/** The sample is booked at `bookedAt`, or shortly before its start if that is earlier. */
async function bookSample(
  server: TestServer,
  { owner, business }: DemoBusiness,
  date: string,
  [time, fields, customerName]: SampleEvent,
  bookedAt: Date,
): Promise<AgendaEvent> {
  const startAt = resolveInstant(date, parseMinuteOfDay(time), TIME_ZONE)
  server.clock.setTime(min([bookedAt, subMinutes(startAt, 30)]))
  const page = customerName ? await requireSuccess(owner.get(`/api/customers?search=${customerName}`)) : undefined
  const input = { ...fields, startAt: startAt.toISOString(), customerId: page?.items[0].id }
  return createEvent(server.context, business.id, input, { shouldNotifyCustomer: false })
}

async function seedWeeks(server: TestServer, demo: DemoBusiness, today: string): Promise<void> {
  for (const date of listCalendarDates(addCalendarDays(today, -PAST_DAY_COUNT), PAST_DAY_COUNT + 1 + FUTURE_DAY_COUNT)) {
    const samples = date === today ? TODAY_EVENTS : WEEKDAY_EVENTS[getWeekdayIndex(date)] ?? []
    // Earlier weeks are quieter, so that the statistics show a change.
    for (const sample of date < addCalendarDays(today, -7) ? samples.slice(0, 1) : samples) {
      const event = await bookSample(server, demo, date, sample, subDays(date, FUTURE_DAY_COUNT))
      if (date < today) {
        await patchEvent(demo.owner, event, { status: 'done' })
      }
    }
  }
}

export async function seedAgenda(server: TestServer, demo: DemoBusiness): Promise<void> {
  const now = new Date()
  const today = formatCalendarDate(now, TIME_ZONE)
  await saveBusinessHours(demo.owner)
  await seedWeeks(server, demo, today)

  await bookSample(server, demo, today, ['11:30', PREPAID_CONSULTATION, 'Iván Soto'], subMinutes(now, 50))
  server.clock.resetState()
}
