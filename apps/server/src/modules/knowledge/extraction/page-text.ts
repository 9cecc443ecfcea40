import type { StructuredTextItem } from 'unpdf'

const CELL_SEPARATOR = ' | '
// "150", "R$ 1.500,00" and "30 min".
const NUMERIC_CELL_PATTERN = /^\D{0,4}\d[\d., ]*\D{0,6}$/

interface Line {
  text: string
  startX: number
  endX: number
  y: number
  fontSize: number
}

function sharesBaseline(line: Line, y: number): boolean {
  return Math.abs(line.y - y) < line.fontSize / 2
}

/** Keeps the order of drawing, which is the reading order of text in columns. A gap wider than the font size separates cells. */
function listLines(items: StructuredTextItem[]): Line[] {
  const lines: Line[] = []
  let line: Line | undefined
  for (const { str, x, y, width, fontSize, hasEOL } of items) {
    if (line) {
      line.text += str === ' ' && width > line.fontSize ? CELL_SEPARATOR : str
      line.endX = x + width
    }
    else if (str.trim()) {
      line = { text: str, startX: x, endX: x + width, y, fontSize }
      lines.push(line)
    }
    if (hasEOL) {
      line = undefined
    }
  }
  return lines
}

/** Design tools draw a price list column by column, so a number on a line of its own joins the nearest text to its left. */
export function buildPageText(items: StructuredTextItem[]): string {
  const lines = new Set(listLines(items))
  const numericCells = [...lines].filter(line => NUMERIC_CELL_PATTERN.test(line.text)).sort((first, second) => first.startX - second.startX)
  for (const cell of numericCells) {
    const [row] = [...lines].filter(line => line.endX < cell.startX && sharesBaseline(line, cell.y)).sort((first, second) => second.endX - first.endX)
    if (row) {
      row.text += CELL_SEPARATOR + cell.text
      lines.delete(cell)
    }
  }
  return Array.from(lines, line => line.text).join('\n')
}
