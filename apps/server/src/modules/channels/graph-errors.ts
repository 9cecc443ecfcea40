import type { ErrorCode } from '@recado/contracts/errors'

import { ApiError } from '../../http/errors.ts'
import { GraphError, GraphUnavailableError, isGraphRefusal } from '../../integrations/meta/graph-client.ts'

/** Reports a refusal by Meta as `refusalCode`, and an outage or throttling as `provider_unavailable`. */
export async function convertGraphErrors<Result>(request: Promise<Result>, refusalCode: ErrorCode): Promise<Result> {
  try {
    return await request
  }
  catch (error) {
    if (error instanceof GraphError || error instanceof GraphUnavailableError) {
      throw new ApiError(isGraphRefusal(error) ? refusalCode : 'provider_unavailable', error.message)
    }
    throw error
  }
}
