import type { OnboardingStep } from '@recado/contracts/onboarding'
import type { Href } from 'expo-router'
import { router, useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'

import { usePermission } from '@/lib/account-context'

import { useOnboardingQuery } from './onboarding-queries'
import { OnboardingView } from './OnboardingView'

const STEP_ROUTES: Record<OnboardingStep, Href> = {
  profile: '/assistant-profile',
  knowledge: '/knowledge',
  simulator: '/simulator',
  channel: '/settings/channels',
}

/** The owner's checklist. It renders nothing once every step is done. */
export function OnboardingContainer(): ReactNode {
  const canManage = usePermission('assistant.manage')
  const isFocused = useIsFocused()
  const { data: onboarding } = useOnboardingQuery({ isEnabled: canManage && isFocused })
  if (!onboarding || onboarding.isComplete) {
    return null
  }
  return <OnboardingView steps={onboarding.steps} onOpenStep={step => router.navigate(STEP_ROUTES[step], { withAnchor: true })} />
}
