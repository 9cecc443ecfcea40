import * as Sentry from '@sentry/react-native'

import { redactEvent, startCrashReporting } from './crash-reporting'

describe('crash reporting', () => {
  it('stays off without a DSN', () => {
    startCrashReporting(undefined)

    expect(Sentry.init).not.toHaveBeenCalled()
  })

  it('removes every field that can quote a customer', () => {
    const event = redactEvent({
      release: '1.0.0',
      message: 'Lucía',
      extra: { text: 'Lucía' },
      breadcrumbs: [{ message: 'Lucía' }],
      request: { url: '/api/conversations?search=Lucía' },
      exception: { values: [{ type: 'TypeError', value: 'Cannot render Lucía' }] },
    })

    expect(event).toEqual({ release: '1.0.0', exception: { values: [{ type: 'TypeError', value: '[redacted]' }] } })
  })
})
