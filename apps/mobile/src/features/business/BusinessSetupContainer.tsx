import type { BusinessSetup, Locale } from '@recado/contracts/businesses'
import { useMutation } from '@tanstack/react-query'
import { getCountryForTimezone } from 'countries-and-timezones'
import { getCalendars, getLocales } from 'expo-localization'
import type { ReactNode } from 'react'
import { useState } from 'react'

import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { endSession } from '@/features/auth/auth-mutations'
import { JoinTeamView } from '@/features/team/JoinTeamView'
import { acceptInvitation } from '@/features/team/team-mutations'
import { useReceivedInvitationQuery } from '@/features/team/team-queries'
import { useLocale } from '@/lib/i18n'
import { useAndroidBack } from '@/lib/use-android-back'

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
  const joinMutation = useMutation({ mutationFn: acceptInvitation })
  const invitationQuery = useReceivedInvitationQuery()
  const [chosenForm, setChosenForm] = useState<'create' | 'join'>()
  const businessName = invitationQuery.data?.businessName ?? null
  const defaultForm = businessName ? 'join' : 'create'
  const visibleForm = chosenForm ?? defaultForm
  useAndroidBack(() => setChosenForm(undefined), { isEnabled: visibleForm !== defaultForm })

  if (!invitationQuery.data) {
    return <Screen><QueryContent query={invitationQuery}>{() => null}</QueryContent></Screen>
  }
  if (visibleForm === 'join') {
    return <JoinTeamView businessName={businessName} onSubmit={joinMutation.mutateAsync} onCreateInstead={() => setChosenForm('create')} onSignOut={endSession} />
  }
  return <BusinessSetupView defaultValues={readDeviceDefaults(locale)} onSubmit={setupMutation.mutateAsync} onJoinInstead={() => setChosenForm('join')} onSignOut={endSession} />
}
