import * as fc from 'fast-check'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

import { bookEvent, BOOKING_TIME, patchEvent, postEvent, saveBusinessHours, WEEKDAY_HOURS } from '../../../test/factories/agenda.ts'
import { createAgent, createBusiness } from '../../../test/factories/businesses.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

beforeEach(() => server.clock.setTime(BOOKING_TIME))
afterEach(() => vi.unstubAllEnvs())

/** Each range has the form `HH:mm-HH:mm`, and applies to every weekday. */
function buildWeeklyShifts(...ranges) {
  const shifts = ranges.map(range => ({ startTime: range.slice(0, 5), endTime: range.slice(6) }))
  return WEEKDAY_HOURS.weeklyShifts.map(() => shifts)
}

async function createOpenBusiness(ranges, { timezone = 'UTC', ...hours } = {}) {
  const { owner } = await createBusiness(server, { timezone })
  await saveBusinessHours(owner, { ...hours, weeklyShifts: buildWeeklyShifts(...ranges) })
  return owner
}

async function listSlots(owner, date, durationMin) {
  const { body } = await owner.get(`/api/availability?date=${date}&durationMin=${durationMin}`)
  return body.items.map(slot => slot.startAt)
}

async function listUtcTimes(owner, date, durationMin = 60) {
  return (await listSlots(owner, date, durationMin)).map(startAt => startAt.slice(11, 16))
}

describe('availability', () => {
  it('offers the slots that fit in each shift', async () => {
    const owner = await createOpenBusiness(['09:00-10:15', '23:00-00:00'])

    expect(await listUtcTimes(owner, '2027-02-10')).toEqual(['09:00', '09:15', '23:00'])
  })

  it('omits the slots that overlap an event', async () => {
    const owner = await createOpenBusiness(['15:00-17:30'])
    await bookEvent(owner)

    expect(await listUtcTimes(owner, '2027-02-10')).toEqual(['15:00', '16:30'])
  })

  it('omits the slots within the minimum notice', async () => {
    const owner = await createOpenBusiness(['16:00-19:00'], { minNoticeMin: 100 })

    expect(await listUtcTimes(owner, '2027-02-08')).toEqual(['17:45', '18:00'])
  })

  it('offers nothing on a closed date', async () => {
    const owner = await createOpenBusiness(['09:00-18:00'], { closedDates: ['2027-02-10'] })

    expect(await listUtcTimes(owner, '2027-02-10')).toEqual([])
  })

  it.each(['UTC', 'America/New_York', 'Asia/Tokyo'])('follows a daylight-saving change on a server in %s', async (serverTimeZone) => {
    vi.stubEnv('TZ', serverTimeZone)
    const owner = await createOpenBusiness(['09:00-10:00'], { timezone: 'America/New_York' })

    expect([...await listUtcTimes(owner, '2027-03-13'), ...await listUtcTimes(owner, '2027-03-14')]).toEqual(['14:00', '13:00'])
  })

  it('does not count the hour that a daylight-saving change skips', async () => {
    const owner = await createOpenBusiness(['01:00-04:00'], { timezone: 'America/New_York' })

    expect(await listUtcTimes(owner, '2027-03-14', 120)).toEqual(['06:00'])
  })

  it('offers only slots that are within the business hours and can be booked', async () => {
    const formatHour = hour => `${String(hour).padStart(2, '0')}:00`
    const scenarios = fc.record({
      // The first four dates have a daylight-saving change.
      day: fc.constantFrom(
        { timezone: 'America/New_York', date: '2027-03-14' },
        { timezone: 'Europe/Madrid', date: '2027-03-28' },
        { timezone: 'America/Santiago', date: '2027-09-05' },
        { timezone: 'America/New_York', date: '2027-11-07' },
        { timezone: 'Asia/Kathmandu', date: '2027-02-10' },
      ),
      shiftHours: fc.uniqueArray(fc.integer({ min: 0, max: 9 }), { minLength: 4, maxLength: 4 }),
      eventOffsetsMin: fc.array(fc.integer({ min: -360, max: 840 }), { maxLength: 5 }),
      durationMin: fc.integer({ min: 5, max: 120 }),
    })

    await fc.assert(fc.asyncProperty(scenarios, async ({ day: { timezone, date }, shiftHours, eventOffsetsMin, durationMin }) => {
      const times = shiftHours.map(formatHour).toSorted()
      const shifts = [times.slice(0, 2), times.slice(2)]
      const owner = await createOpenBusiness(shifts.map(shift => shift.join('-')), { timezone })
      for (const offsetMin of eventOffsetsMin) {
        await postEvent(owner, { startAt: new Date(Date.parse(date) + offsetMin * 60_000).toISOString() })
      }
      const formatLocalTime = timeMs => new Date(timeMs).toLocaleTimeString('en-GB', { timeZone: timezone, timeStyle: 'short' })

      for (const startAt of await listSlots(owner, date, durationMin)) {
        const [firstMinute, lastMinute] = [0, durationMin - 1].map(offsetMin => formatLocalTime(Date.parse(startAt) + offsetMin * 60_000))
        expect(shifts.some(([startTime, endTime]) => firstMinute >= startTime && lastMinute < endTime)).toBe(true)
        await patchEvent(owner, await bookEvent(owner, { startAt, durationMin }), { status: 'cancelled' })
      }
    }), { seed: 7, numRuns: 20 })
  }, 120_000)
})

describe('business hours', () => {
  it.each([
    ['ends before it starts', ['18:00-09:00']],
    ['overlaps the previous one', ['09:00-14:00', '13:00-18:00']],
  ])('refuses a shift that %s', async (_, ranges) => {
    const { owner } = await createBusiness(server)

    expect(await owner.put('/api/business-hours', { ...WEEKDAY_HOURS, weeklyShifts: buildWeeklyShifts(...ranges) })).toMatchObject({ status: 400 })
  })

  it('refuses a change by an agent', async () => {
    const { business } = await createBusiness(server)
    const agent = await createAgent(server, business)

    expect(await agent.put('/api/business-hours', WEEKDAY_HOURS)).toMatchObject({ status: 403 })
  })
})
