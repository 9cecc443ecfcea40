import type { Locale } from '@recado/contracts/businesses'
import type { Statistics } from '@recado/contracts/crm'

/** Counts and sums only. The sole texts are the business's own category and item names. */
export interface BusinessAggregates extends Statistics {
  currency: string
  /** The hours of the week with the most customer messages, in the business's time zone. */
  busyHours: { weekday: string, hour: number, messageCount: number }[]
  categories: { category: string | null, conversationCount: number }[]
  unansweredQuestionCount: number
  expiredLinks: { linkCount: number, amount: string }
  bestSellers: { itemName: string, unitCount: number, revenue: string }[]
}

export interface AnalysisRequest {
  locale: Locale
  aggregates: BusinessAggregates
}

export interface Analyst {
  /** Returns Markdown in the language of `locale`. */
  writeInsight: (request: AnalysisRequest) => Promise<string>
}
