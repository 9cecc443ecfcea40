import { MAX_IMPORT_ROW_COUNT } from '@recado/contracts/customer-imports'

import { ApiError } from '../../../http/errors.ts'

/** One contact as the file writes it. A missing value is an empty string. */
export interface ContactRecord {
  rowNumber: number
  displayName: string
  phone: string
  email: string
  tags: string[]
}

export interface ContactFile {
  records: ContactRecord[]
  ignoredColumns: string[]
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new ApiError('import_too_many_rows', `The file has ${rowCount} rows, and the limit is ${MAX_IMPORT_ROW_COUNT}`, { maxCount: MAX_IMPORT_ROW_COUNT })
  }
}
