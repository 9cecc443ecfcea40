import { MEGABYTE } from '@recado/contracts/media'
import readWorkbook from 'read-excel-file/node'

import { ApiError } from '../../../http/errors.ts'
import { assertUnpackedSize, UnpackedSizeError } from '../../../infrastructure/unpacked-size.ts'
import type { ContactFile } from './contact-file.ts'
import { readTable } from './read-table.ts'
import { findTableHeader } from './table-header.ts'

const MAX_UNPACKED_BYTES = 100 * MEGABYTE

/**
 * A phone that was once saved as 5.21556E+12 has zeros instead of its last digits. It is written
 * in that notation again, so that the row is rejected instead of importing another person's number.
 */
function formatCell(cell: unknown): string {
  const isRoundedPhone = typeof cell === 'number' && cell >= 1e11 && cell % 1e6 === 0
  return isRoundedPhone ? cell.toExponential() : String(cell ?? '')
}

async function readSheets(bytes: Uint8Array): Promise<string[][][]> {
  try {
    assertUnpackedSize(bytes, MAX_UNPACKED_BYTES)
    const sheets = await readWorkbook(Buffer.from(bytes))
    return sheets.map(sheet => sheet.data.map(cells => cells.map(formatCell)))
  }
  catch (error) {
    throw error instanceof UnpackedSizeError
      ? new ApiError('import_unpacked_too_large', error.message)
      : new ApiError('unreadable_file', 'The file is not a readable XLSX workbook')
  }
}

export async function readXlsx(bytes: Uint8Array): Promise<ContactFile> {
  const contactSheets = (await readSheets(bytes)).filter(rows => findTableHeader(rows))
  if (contactSheets.length > 1) {
    throw new ApiError('import_multiple_sheets', `${contactSheets.length} sheets have a phone or email column, expected 1`)
  }
  return readTable(contactSheets[0] ?? [])
}
