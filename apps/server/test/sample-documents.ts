import { Document, Packer, Paragraph, Table, TableCell, TableRow } from 'docx'
import { PDFDocument, PDFHexString } from 'pdf-lib'

/** A page is a text or the bytes of a JPEG scan. */
export async function buildPdf(pages: (string | Uint8Array)[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create()
  for (const content of pages) {
    if (typeof content === 'string') {
      pdf.addPage().drawText(content, { x: 40, y: 780, size: 11 })
    }
    else {
      pdf.addPage().drawImage(await pdf.embedJpg(new Uint8Array(content)), { width: 595, height: 842 })
    }
  }
  return pdf.save()
}

/** A PDF whose encryption dictionary matches no password. */
export async function buildEncryptedPdf(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create()
  const hash = PDFHexString.of('ab'.repeat(32))
  pdf.context.trailerInfo.ID = pdf.context.obj([hash, hash])
  pdf.context.trailerInfo.Encrypt = pdf.context.obj({ Filter: 'Standard', V: 1, R: 2, O: hash, U: hash, P: -4 })
  return pdf.save({ useObjectStreams: false })
}

export async function buildDocx(heading: string, tableRows: string[][]): Promise<Buffer> {
  const rows = tableRows.map(cells => new TableRow({ children: cells.map(cell => new TableCell({ children: [new Paragraph(cell)] })) }))
  return Packer.toBuffer(new Document({ sections: [{ children: [new Paragraph(heading), new Table({ rows })] }] }))
}
