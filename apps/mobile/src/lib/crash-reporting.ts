import type { ErrorEvent } from '@sentry/react-native'
import * as Sentry from '@sentry/react-native'

/** Keeps error types and stack traces. Every free-text field is removed, since it can quote a customer. */
export function redactEvent(event: ErrorEvent): ErrorEvent {
  const { breadcrumbs, extra, logentry, message, request, user, ...technicalFields } = event
  const exceptions = event.exception?.values?.map(exception => ({ ...exception, value: '[redacted]' }))
  return { ...technicalFields, exception: { values: exceptions } }
}

export function startCrashReporting(dsn: string | undefined): void {
  if (dsn) {
    // Native crash reports bypass beforeSend, so breadcrumbs, which hold URLs and labels, are not recorded at all.
    Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: redactEvent })
  }
}
