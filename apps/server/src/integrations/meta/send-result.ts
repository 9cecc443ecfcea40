import type { DeliveryFailure, SendResult } from './channel-adapter.ts'
import { GraphError, GraphUnavailableError } from './graph-client.ts'

/** `request` resolves to the provider's id of the message or file. */
export async function captureSendResult(request: Promise<string>, classifyError: (code: number, subcode?: number) => DeliveryFailure): Promise<SendResult> {
  try {
    return { outcome: 'accepted', externalId: await request }
  }
  catch (error) {
    if (error instanceof GraphError) {
      const failure = classifyError(error.code, error.subcode)
      return failure.errorCode === 'unconfirmed' ? { outcome: 'unknown' } : { outcome: 'rejected', ...failure }
    }
    if (error instanceof GraphUnavailableError) {
      return error.wasRequestSent ? { outcome: 'unknown' } : { outcome: 'rejected', errorCode: 'provider_unavailable', isRetryable: true }
    }
    throw error
  }
}
