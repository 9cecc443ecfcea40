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

const QUOTA_WARNING_RATIO = 0.8

/** The number of AI replies from which a business is warned about its limit. */
export function getQuotaWarningCount(plan: Plan): number {
  return Math.ceil(PLAN_LIMITS[plan].aiReplyCount * QUOTA_WARNING_RATIO)
}
