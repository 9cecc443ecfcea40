import type { DeliveryFailure } from './channel-adapter.ts'
import { isAuthorizationCode } from './graph-client.ts'

const FAILURES: (DeliveryFailure & { graphCodes: number[] })[] = [
  { graphCodes: [1, 2, 131000, 131016, 131057, 133004], errorCode: 'provider_unavailable', isRetryable: true },
  { graphCodes: [4, 80007, 130429, 131056], errorCode: 'rate_limited', isRetryable: true },
  { graphCodes: [33, 368, 130497, 131031, 131037, 131045, 133010], errorCode: 'account_restricted', isRetryable: false },
  { graphCodes: [131042], errorCode: 'billing_error', isRetryable: false },
  { graphCodes: [131048, 131064], errorCode: 'messaging_limit', isRetryable: false },
  { graphCodes: [130403, 131021, 131026], errorCode: 'undeliverable', isRetryable: false },
  { graphCodes: [131030], errorCode: 'recipient_not_allowed', isRetryable: false },
  { graphCodes: [131047], errorCode: 'window_closed', isRetryable: false },
  { graphCodes: [130472, 131049], errorCode: 'marketing_limit', isRetryable: false },
  { graphCodes: [131050], errorCode: 'opted_out', isRetryable: false },
  { graphCodes: [131051, 131052, 131053], errorCode: 'media_rejected', isRetryable: false },
  { graphCodes: [132000, 132001, 132005, 132007, 132012, 132018], errorCode: 'template_rejected', isRetryable: false },
  { graphCodes: [132015, 132016], errorCode: 'template_paused', isRetryable: false },
]

/** The same codes arrive in a send response and in a `failed` status. The HTTP status is not reliable. */
export function classifyWhatsAppError(graphCode: number): DeliveryFailure {
  if (isAuthorizationCode(graphCode)) {
    return { errorCode: 'channel_unauthorized', isRetryable: false }
  }
  const failure = FAILURES.find(({ graphCodes }) => graphCodes.includes(graphCode))
  return { errorCode: failure?.errorCode ?? 'rejected', isRetryable: failure?.isRetryable ?? false }
}
