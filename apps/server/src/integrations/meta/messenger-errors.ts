import type { DeliveryErrorCode } from '@recado/contracts/messages'

import type { DeliveryFailure } from './channel-adapter.ts'

const FAILURES: { errorCode: DeliveryErrorCode, codes?: number[], subcodes?: number[], isRetryable?: boolean }[] = [
  { errorCode: 'unconfirmed', subcodes: [1357046] },
  { errorCode: 'window_closed', subcodes: [2018278, 2534022, 2018065] },
  { errorCode: 'account_restricted', codes: [368], subcodes: [1893063] },
  { errorCode: 'undeliverable', codes: [551], subcodes: [1545041, 2018108, 2018001, 2534014] },
  { errorCode: 'media_rejected', subcodes: [2018008, 2018047, 2018109, 2018294] },
  { errorCode: 'channel_unauthorized', codes: [190], subcodes: [2534041, 2018028] },
  { errorCode: 'rate_limited', codes: [4, 17, 32, 613, 80006], isRetryable: true },
  { errorCode: 'provider_unavailable', codes: [1, 2], isRetryable: true },
]

/** Messenger and Instagram use codes 10, 100 and 200 for unrelated failures, which only the subcode tells apart. */
export function classifyMessengerError(code: number, subcode = 0): DeliveryFailure {
  const failure = FAILURES.find(({ codes, subcodes }) => subcodes?.includes(subcode) || codes?.includes(code))
  return { errorCode: failure?.errorCode ?? 'rejected', isRetryable: failure?.isRetryable ?? false }
}
