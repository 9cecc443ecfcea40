import { usePreventRemove } from 'expo-router'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/device-services'

interface DiscardGuard {
  isLeaving: boolean
  /** Calls `navigate` without asking. */
  leaveScreen: (navigate: () => void) => void
}

/** Asks `question` before the screen closes, while `hasUnsavedInput` is true. */
export function useDiscardGuard(hasUnsavedInput: boolean, question: { title: string, message: string }): DiscardGuard {
  const { t } = useTranslation()
  const { requestConfirmation } = useDeviceServices()
  const [pendingExit, setPendingExit] = useState<{ navigate: () => void }>()

  usePreventRemove(hasUnsavedInput && !pendingExit, async ({ repeat }) => {
    if (await requestConfirmation({ ...question, confirmLabel: t('discard.confirm'), isDestructive: true })) {
      setPendingExit({ navigate: repeat })
    }
  })

  // The navigation waits for the render that turns the removal guard off.
  useEffect(() => {
    pendingExit?.navigate()
  }, [pendingExit])

  return { isLeaving: pendingExit !== undefined, leaveScreen: navigate => setPendingExit({ navigate }) }
}
