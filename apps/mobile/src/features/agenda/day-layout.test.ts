import { findFreeMinute, layOutDay } from './day-layout'

function buildEvent(startTime, endTime, overrides = {}) {
  return { status: 'confirmed', startAt: `2027-02-10T${startTime}:00.000Z`, endAt: `2027-02-10T${endTime}:00.000Z`, ...overrides }
}

describe('layOutDay', () => {
  it('splits an event at midnight in the time zone of the business', () => {
    const events = [buildEvent('05:00', '07:00')]

    const blocks = ['2027-02-09', '2027-02-10'].flatMap(date => layOutDay(events, date, 'America/Mexico_City'))

    expect(blocks).toMatchObject([{ startMinute: 1380, endMinute: 1440 }, { startMinute: 0, endMinute: 60 }])
  })

  it('puts only overlapping events side by side', () => {
    const blocks = layOutDay([buildEvent('10:00', '11:00'), buildEvent('10:30', '12:00'), buildEvent('12:00', '13:00')], '2027-02-10', 'UTC')

    expect(blocks.map(block => [block.columnIndex, block.columnCount])).toEqual([[0, 2], [1, 2], [0, 1]])
  })

  it('omits a cancelled event', () => {
    expect(layOutDay([buildEvent('10:00', '11:00', { status: 'cancelled' })], '2027-02-10', 'UTC')).toEqual([])
  })
})

describe('findFreeMinute', () => {
  it('skips the events that cover the minute', () => {
    const blocks = layOutDay([buildEvent('11:30', '12:15'), buildEvent('12:15', '12:45')], '2027-02-10', 'UTC')

    expect(findFreeMinute(blocks, 720)).toBe(765)
  })
})
