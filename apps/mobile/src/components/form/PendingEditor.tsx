import type { ReactNode } from 'react'

import type { QueryState } from '@/components/common/QueryContent'
import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { StackHeader } from '@/components/common/ScreenHeader'

/** Shown instead of an editor until the query with its default values has data. */
export function PendingEditor({ title, query }: { title: string, query: QueryState<unknown> }): ReactNode {
  return (
    <Screen header={<StackHeader title={title} isModal />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  )
}
