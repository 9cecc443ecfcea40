import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { ApiError } from '@/lib/api-error'

const RETRY_DELAY_MS = 8000

export interface ProviderOutage {
  message: string
  /** Enables the action at once, as when another provider is chosen. */
  clear: () => void
}

/** Defined for `RETRY_DELAY_MS` after a mutation failed because its payment provider was unreachable. */
export function useProviderOutage({ error, reset }: { error: Error | null, reset: () => void }): ProviderOutage | undefined {
  const { t } = useTranslation('payments')
  const providerName = error instanceof ApiError && error.code === 'provider_unavailable' ? String(error.details.providerName) : undefined

  useEffect(() => {
    if (providerName) {
      const timer = setTimeout(reset, RETRY_DELAY_MS)
      return () => clearTimeout(timer)
    }
  }, [providerName, reset])

  return providerName ? { message: t('providerUnavailable', { providerName }), clear: reset } : undefined
}
