import type { OnboardingStep } from '@recado/contracts/onboarding'
import { onboardingSchema } from '@recado/contracts/onboarding'
import { useQuery } from '@tanstack/react-query'
import type { Href } from 'expo-router'
import { router, useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'

import { usePermission } from '@/lib/account-context'
import { requestApi } from '@/lib/api-client'

import { OnboardingView } from './OnboardingView'

const STEP_ROUTES: Record<OnboardingStep, Href> = {
  profile: '/assistant-profile',
  knowledge: '/knowledge',
  simulator: '/simulator',
  channel: '/settings/channels',
}

/** The owner's checklist. It renders nothing once every step is done. */
export function OnboardingContainer(): ReactNode {
  const isOwner = usePermission('assistant.manage')
  const isFocused = useIsFocused()
  const { data: onboarding } = useQuery({
    queryKey: ['onboarding'],
    queryFn: ({ signal }) => requestApi('/api/onboarding', { schema: onboardingSchema, signal }),
    // Steps are completed on other screens, so an unfinished checklist is refetched on every return.
    enabled: isOwner && isFocused,
    staleTime: query => query.state.data?.isComplete ? Infinity : 0,
  })
  if (!onboarding || onboarding.isComplete) {
    return null
  }
  return <OnboardingView steps={onboarding.steps} onOpenStep={step => router.navigate(STEP_ROUTES[step], { withAnchor: true })} />
}
