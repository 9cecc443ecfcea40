export const PLANS = ['free', 'pro'] as const
export type Plan = typeof PLANS[number]

interface PlanLimits {
  aiReplyCount: number
  channelCount: number
}

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: { aiReplyCount: 300, channelCount: 1 },
  pro: { aiReplyCount: 5000, channelCount: 10 },
}
