import type { BusinessSetup, Locale } from '@recado/contracts/businesses'
import { useMutation } from '@tanstack/react-query'
import { getCountryForTimezone } from 'countries-and-timezones'
import { getCalendars, getLocales } from 'expo-localization'
import type { ReactNode } from 'react'

import { endSession } from '@/features/auth/auth-mutations'
import { useLocale } from '@/lib/i18n'

import { createBusiness } from './business-mutations'
import { BusinessSetupView } from './BusinessSetupView'
import { getCountryDefaults } from './region-options'

/** The time zone locates a phone better than its region, which often follows the language. */
function readDeviceDefaults(locale: Locale): BusinessSetup {
  const timeZone = getCalendars()[0].timeZone ?? ''
  const country = getCountryForTimezone(timeZone)?.id ?? getLocales()[0].regionCode ?? ''
  return { name: '', ownerName: '', locale, country, ...getCountryDefaults(country, timeZone) }
}

export function BusinessSetupContainer(): ReactNode {
  const locale = useLocale()
  const setupMutation = useMutation({ mutationFn: createBusiness })
  return <BusinessSetupView defaultValues={readDeviceDefaults(locale)} onSubmit={setupMutation.mutateAsync} onSignOut={endSession} />
}
