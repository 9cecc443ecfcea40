import Papa from 'papaparse'

import { ApiError } from '../../../http/errors.ts'
import type { ContactFile } from './contact-file.ts'
import { readTable } from './read-table.ts'
import { findTableHeader } from './table-header.ts'

const DELIMITERS = [',', ';', '\t', '|']
const SAMPLE_LENGTH = 20_000

/** A title above the header breaks the parser's delimiter detection, so the delimiter is the one that gives the best header. */
function chooseDelimiter(text: string): string | undefined {
  const fieldCounts = DELIMITERS.map(delimiter => findTableHeader(Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter }).data)?.fieldCount ?? 0)
  return DELIMITERS[fieldCounts.indexOf(Math.max(...fieldCounts))]
}

export function readCsv(text: string): ContactFile {
  const { data: rows, errors: [quoteError] } = Papa.parse<string[]>(text, { delimiter: chooseDelimiter(text) })
  // An unclosed quote merges the rows after it into one cell.
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1
    throw new ApiError('import_unclosed_quote', `Row ${rowNumber} has a misplaced or unclosed quotation mark`, { rowNumber })
  }
  return readTable(rows)
}
