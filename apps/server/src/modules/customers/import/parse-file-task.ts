import { isUtf8 } from 'node:buffer'

import type { ImportRow } from '@recado/contracts/customer-imports'
import { fileTypeFromBuffer } from 'file-type'

import { ApiError } from '../../../http/errors.ts'
import type { ContactFile } from './contact-file.ts'
import { readCsv } from './read-csv.ts'
import { readVcard } from './read-vcard.ts'
import { readXlsx } from './read-xlsx.ts'
import type { ValidContact } from './validate-contact.ts'
import { validateContact } from './validate-contact.ts'

export interface ParseRequest {
  bytes: Uint8Array
  defaultCountry: string
}

export type ParseResult
  = | { contacts: ValidContact[], rejectedRows: ImportRow[], ignoredColumns: string[] }
    | { failure: Pick<ApiError, 'code' | 'message' | 'details'> }

async function readContactFile(bytes: Uint8Array): Promise<ContactFile> {
  // UTF-16 text without a byte order mark is valid UTF-8 with a zero byte after each letter.
  if (isUtf8(bytes) && !bytes.includes(0)) {
    const text = new TextDecoder().decode(bytes).replaceAll(/\r+\n?/g, '\n')
    return /^\s*BEGIN:VCARD/i.test(text) ? readVcard(text.trim()) : readCsv(text)
  }
  const extension = (await fileTypeFromBuffer(bytes))?.ext
  if (extension === 'xlsx' || extension === 'zip') {
    return readXlsx(bytes)
  }
  // The byte order mark of UTF-16 is also the signature of MPEG-1 audio.
  if (extension && extension !== 'mp1') {
    throw new ApiError('unsupported_file_type', `The file has type ${extension}, expected CSV, XLSX or vCard`, { formats: 'CSV, XLSX, vCard' })
  }
  throw new ApiError('import_not_utf8', 'The file is not encoded as UTF-8. Save it as "CSV UTF-8" or as XLSX')
}

/** Runs in a child process, because parsing 50,000 rows takes seconds. */
export default async function parseFile({ bytes, defaultCountry }: ParseRequest): Promise<ParseResult> {
  try {
    const { records, ignoredColumns } = await readContactFile(bytes)
    const results = records.map(record => validateContact(record, defaultCountry))
    return { contacts: results.filter(result => 'tags' in result), rejectedRows: results.filter(result => 'reason' in result), ignoredColumns }
  }
  catch (error) {
    if (error instanceof ApiError) {
      return { failure: { code: error.code, message: error.message, details: error.details } }
    }
    throw error
  }
}
