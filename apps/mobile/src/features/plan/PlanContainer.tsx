import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'

import { openLink } from '@/lib/open-link'
import { useRefetchOnFocus } from '@/lib/use-refetch-on-focus'

import { createPlanCheckout, saveKeptChannel } from './plan-mutations'
import { usePlanQuery } from './plan-queries'
import { PlanView } from './PlanView'

export function PlanContainer(): ReactNode {
  const planQuery = usePlanQuery()
  const checkoutMutation = useMutation({ mutationFn: createPlanCheckout, onSuccess: checkout => openLink(checkout.url) })
  const channelMutation = useMutation({ mutationFn: saveKeptChannel })
  useRefetchOnFocus(planQuery)
  return (
    <PlanView
      planQuery={planQuery}
      isStartingCheckout={checkoutMutation.isPending}
      onBuy={checkoutMutation.mutate}
      onContactOperator={email => openLink(`mailto:${email}`)}
      onKeepChannel={channelMutation.mutate}
    />
  )
}
