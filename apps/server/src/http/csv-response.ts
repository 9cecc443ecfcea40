import type { Page } from '@recado/contracts/common'
import { create as createContentDisposition } from 'content-disposition'
import Papa from 'papaparse'

// Without it Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF'
const EXPORT_PAGE_SIZE = 1000

/** A cell that a spreadsheet would evaluate gets a leading apostrophe. A negative number is left as it is. */
const FORMULA_PATTERN = /^(?!-\d+(?:\.\d+)?$)[=+\-@\t\r]/

interface CsvExport<Item> {
  fileName: string
  header: string[]
  loadPage: (query: { cursor?: string, limit: number }) => Promise<Page<Item>>
  buildRow: (item: Item) => (string | null)[]
}

function encodeRows(rows: (string | null)[][]): Buffer {
  return Buffer.from(rows.map(row => `${Papa.unparse([row], { escapeFormulae: FORMULA_PATTERN })}\r\n`).join(''))
}

async function* generateChunks<Item>({ header, loadPage, buildRow }: CsvExport<Item>): AsyncGenerator<Buffer> {
  yield Buffer.concat([Buffer.from(BYTE_ORDER_MARK), encodeRows([header])])
  let cursor: string | undefined
  do {
    const page = await loadPage({ cursor, limit: EXPORT_PAGE_SIZE })
    yield encodeRows(page.items.map(buildRow))
    cursor = page.nextCursor ?? undefined
  } while (cursor)
}

/** Streams every page of a list as a CSV download. */
export function createCsvResponse<Item>(csvExport: CsvExport<Item>): Response {
  return new Response(ReadableStream.from(generateChunks(csvExport)), {
    headers: { 'Content-Type': 'text/csv; charset=utf-8', 'Content-Disposition': createContentDisposition(csvExport.fileName) },
  })
}
