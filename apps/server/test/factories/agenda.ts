import type { BusinessHours } from '@recado/contracts/business-hours'
import type { AgendaEvent, EventInput, EventUpdate } from '@recado/contracts/events'

import type { ApiClient, ApiResponse } from '../api-client.ts'
import { requireSuccess } from '../api-client.ts'
import type { TestServer } from '../test-server.ts'

const OFFICE_SHIFTS = [{ startTime: '09:00', endTime: '18:00' }]

export const WEEKDAY_HOURS: BusinessHours = {
  weeklyShifts: [OFFICE_SHIFTS, OFFICE_SHIFTS, OFFICE_SHIFTS, OFFICE_SHIFTS, OFFICE_SHIFTS, [], []],
  closedDates: [],
  minNoticeMin: 60,
}

/** Monday 10:00 in Mexico City, 48 hours before the default event. */
export const BOOKING_TIME = '2027-02-08T16:00:00Z'

/** By default, 30 minutes on Wednesday 10 February 2027 at 10:00 in Mexico City. */
export const EVENT_INPUT: EventInput = { title: 'First visit', type: 'appointment', startAt: '2027-02-10T16:00:00Z', durationMin: 30 }

export async function saveBusinessHours(owner: ApiClient, overrides: Partial<BusinessHours> = {}): Promise<BusinessHours> {
  return requireSuccess(owner.put('/api/business-hours', { ...WEEKDAY_HOURS, ...overrides }))
}

export function postEvent(member: ApiClient, overrides: Partial<EventInput> = {}): Promise<ApiResponse> {
  return member.post('/api/events', { ...EVENT_INPUT, ...overrides })
}

export async function bookEvent(member: ApiClient, overrides: Partial<EventInput> = {}): Promise<AgendaEvent> {
  return requireSuccess(postEvent(member, overrides))
}

export async function patchEvent(member: ApiClient, event: { id: string }, update: EventUpdate): Promise<AgendaEvent> {
  return requireSuccess(member.patch(`/api/events/${event.id}`, update))
}

export async function getEvent(member: ApiClient, event: { id: string }): Promise<AgendaEvent> {
  return requireSuccess(member.get(`/api/events/${event.id}`))
}

export async function listEvents(member: ApiClient, queryString = ''): Promise<AgendaEvent[]> {
  const { items } = await requireSuccess(member.get(`/api/events?${queryString}`))
  return items
}

/** Sends the reminders that are due at `time`, delivers their messages and emails, and records the outcomes. */
export async function runReminders(server: TestServer, time: Date | string): Promise<void> {
  server.clock.setTime(time)
  for (const queueName of ['send-reminders', 'track-reminders']) {
    await server.runRecurringJob(queueName)
    await server.runJobs()
  }
}
