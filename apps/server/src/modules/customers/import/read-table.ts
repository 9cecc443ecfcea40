import { ApiError } from '../../../http/errors.ts'
import type { ContactFile, ContactRecord } from './contact-file.ts'
import { assertRowCount } from './contact-file.ts'
import type { ContactField, TableHeader } from './table-header.ts'
import { findTableHeader } from './table-header.ts'

/** Removes the two markers that keep a spreadsheet from reading text as a formula or number: `'+52` and `="0155"`. */
function unescapeCell(cell: string): string {
  return cell.trim().replace(/^'(?=[=+\-@\d])/, '').replace(/^="(.*)"$/, '$1')
}

/** Google Contacts joins the phones or emails of one label with " ::: ". */
function getFirstEntry(cell = ''): string {
  return cell.replace(/ ::: .*/s, '')
}

function buildRecord(header: TableHeader, cells: string[], rowNumber: number): ContactRecord {
  function listValues(field: ContactField): string[] {
    return cells.filter((_cell, columnIndex) => header.fields[columnIndex] === field).map(unescapeCell).filter(Boolean)
  }

  // "Nombre" is a first name beside "Apellido", and a full name in an export that has both forms.
  const name = listValues('name')[0] ?? listValues('firstName')[0] ?? ''
  const lastName = listValues('lastName').join(' ')
  const phone = getFirstEntry(listValues('mobile')[0] ?? listValues('phone')[0])
  const countryCode = listValues('countryCode')[0]?.match(/^\+?(\d{1,3})$/)?.[1]
  return {
    rowNumber,
    displayName: name.endsWith(` ${lastName}`) ? name : `${name} ${lastName}`,
    phone: countryCode && /^[\d(]/.test(phone) ? `+${countryCode} ${phone}` : phone,
    email: getFirstEntry(listValues('email')[0]),
    tags: listValues('tags').flatMap(cell => cell.split(/[,;|]/)),
  }
}

/** Reads the contacts below a table's header. `rows` includes the empty rows, so that row numbers match the file. */
export function readTable(rows: string[][]): ContactFile {
  const header = findTableHeader(rows)
  if (!header) {
    throw new ApiError('import_header_missing', 'No header row names a phone or email column. Add a first row such as: Name, Phone, Email')
  }
  const headerCells = rows[header.rowIndex] ?? []
  const dataRows = rows
    .map((cells, rowIndex) => ({ cells, rowNumber: rowIndex + 1 }))
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => cells.some(cell => cell.trim()) && cells.join() !== headerCells.join())
  assertRowCount(dataRows.length)
  return {
    records: dataRows.map(({ cells, rowNumber }) => buildRecord(header, cells, rowNumber)),
    ignoredColumns: headerCells.filter((_cell, columnIndex) => !header.fields[columnIndex]).map(cell => cell.trim()).filter(Boolean),
  }
}
