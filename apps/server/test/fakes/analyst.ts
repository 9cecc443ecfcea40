import { formatMoney } from '@recado/contracts/money'

import type { AnalysisRequest, Analyst, BusinessAggregates } from '../../src/integrations/ai/analyst.ts'

export interface FakeAnalyst extends Analyst {
  requests: AnalysisRequest[]
  failNextRequest: () => void
  resetState: () => void
}

function describeAggregates({ current, expiredLinks, unansweredQuestionCount, currency }: BusinessAggregates): string {
  const expiredAmount = formatMoney(expiredLinks.amount, currency, 'en')
  return [
    `**The assistant resolved ${current.aiResolvedCount} of ${current.conversationCount} conversations** without your team.`,
    expiredLinks.linkCount > 1 && `**${expiredLinks.linkCount} payment links expired unpaid,** worth ${expiredAmount}. Send them again.`,
    unansweredQuestionCount > 1 && `**${unansweredQuestionCount} questions had no answer.** Add them to Knowledge.`,
  ].filter(Boolean).join('\n\n')
}

/** Restates some of the aggregates, always in English. */
export function createFakeAnalyst(): FakeAnalyst {
  const requests: AnalysisRequest[] = []
  let shouldFailNext = false
  return {
    requests,
    async writeInsight(request) {
      requests.push(request)
      if (shouldFailNext) {
        shouldFailNext = false
        throw new Error('The model is unavailable')
      }
      return describeAggregates(request.aggregates)
    },
    failNextRequest() {
      shouldFailNext = true
    },
    resetState() {
      requests.length = 0
      shouldFailNext = false
    },
  }
}
