import { z } from 'zod'

export const ONBOARDING_STEPS = ['profile', 'knowledge', 'simulator', 'channel'] as const
export type OnboardingStep = typeof ONBOARDING_STEPS[number]

export const onboardingSchema = z.object({
  /** Whether each step is done. */
  steps: z.record(z.enum(ONBOARDING_STEPS), z.boolean()),
  isComplete: z.boolean(),
})
export type Onboarding = z.infer<typeof onboardingSchema>
