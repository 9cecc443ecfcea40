import type { ExtractionErrorCode } from '@recado/contracts/knowledge'

/** A failure that ends a file's extraction without a retry. */
export class ExtractionError extends Error {
  readonly code: ExtractionErrorCode

  constructor(code: ExtractionErrorCode) {
    super(`Extraction failed with code ${code}`)
    this.name = 'ExtractionError'
    this.code = code
  }
}
