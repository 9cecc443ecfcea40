import { describe, expect, it } from 'vitest'
import writeWorkbook from 'write-excel-file/node'

import parseFile from './parse-file-task.ts'

const EXPECTED_CONTACTS = [{ displayName: 'Inês Prado', phone: '+5521985550142' }]

function parseContent(content) {
  return parseFile({ bytes: Buffer.from(content), defaultCountry: 'BR' })
}

describe('reading a CSV file', () => {
  it.each([
    ['a clean file', 'name,phone\nInês Prado,+5521985550142'],
    ['a BOM, semicolons and a local number', '\uFEFFNome;Telefone\r\nInês Prado;21985550142\r\n'],
    ['a title and empty rows', 'Clientes, janeiro\n\nNOMBRE;TELÉFONO\n;\nInês Prado;(21) 98555-0142\n\n'],
    ['separate name columns', 'First Name,Last Name,Phone 1 - Label,Phone 1 - Value\nInês,Prado,Mobile,021 98555 0142'],
    ['a landline before the mobile', 'Cliente\tTelefone fixo\tNº de celular\nInês Prado\t2135550100\t21985550142'],
    [
      'several values in a Google Contacts cell',
      'Name,Phone 1 - Value,E-mail 1 - Value\nInês Prado,21985550142 ::: 21985550143,a@example.test ::: b@example.test',
    ],
    ['a country code column', 'Name,Country code,Phone\nInês Prado,55,21985550142'],
    ['a number saved with decimals', 'name,phone\nInês Prado,21985550142.0'],
  ])('reads %s', async (_description, content) => {
    expect(await parseContent(content)).toMatchObject({ contacts: EXPECTED_CONTACTS, rejectedRows: [] })
  })

  it.each(['044 55 5555 0101', '(045) 55-5555-0101', '015555550101'])('reads the Mexican number %s without its former dialing prefix', async (phone) => {
    const result = await parseFile({ bytes: Buffer.from(`name,phone\nTeo,${phone}`), defaultCountry: 'MX' })

    expect(result).toMatchObject({ contacts: [{ phone: '+525555550101' }] })
  })

  it.each([
    ['scientific_notation', 'Ana;5,52199E+12;'],
    ['invalid_phone', 'Ana;98555-0142;'],
    ['invalid_email', 'Ana;21985550142;ana@'],
    ['missing_contact', 'Ana;;'],
  ])('rejects a row as %s with its row number', async (reason, row) => {
    expect(await parseContent(`Clientes\nNome;Telefone;E-mail\n\n${row}`)).toMatchObject({ contacts: [], rejectedRows: [{ rowNumber: 4, reason }] })
  })

  it.each([
    ['Latin-1', Buffer.from('Nome;Telefone\nInês Prado;21985550142', 'latin1'), 'import_not_utf8'],
    ['UTF-16', Buffer.from('\uFEFFNome;Telefone\nInês Prado;21985550142', 'utf16le'), 'import_not_utf8'],
    ['no header', 'Inês Prado;21985550142', 'import_header_missing'],
    ['an unclosed quote', 'name,phone\n"Inês,21985550142\nBia,21985550143', 'import_unclosed_quote'],
    ['50,001 rows', `phone${'\n1'.repeat(50_001)}`, 'import_too_many_rows'],
  ])('refuses a file with %s', async (_description, content, code) => {
    expect(await parseContent(content)).toMatchObject({ failure: { code } })
  })
})

describe('reading an XLSX file', () => {
  it('reads a phone stored as a number below a title', async () => {
    const workbook = await writeWorkbook([['Clientes'], [null], ['Nome', 'Celular'], ['Inês Prado', 5521985550142]]).toBuffer()

    expect(await parseContent(workbook)).toMatchObject({ contacts: [{ ...EXPECTED_CONTACTS[0], rowNumber: 4 }] })
  })

  it('rejects a phone that lost its last digits to rounding', async () => {
    const workbook = await writeWorkbook([['Nome', 'Celular'], ['Inês Prado', 5.52199e12]]).toBuffer()

    expect(await parseContent(workbook)).toMatchObject({ rejectedRows: [{ reason: 'scientific_notation' }] })
  })
})

describe('reading a vCard file', () => {
  it.each([
    [
      'an iPhone',
      ['VERSION:3.0', 'N:Prado;Inês;;;', 'FN:Inês Prado', 'TEL;type=HOME:2135550100', 'item1.TEL;type=CELL;type=VOICE;type=pref:\u202A+55 21 98555-0142\u202C'],
    ],
    ['an Android phone', [
      'VERSION:2.1',
      'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=49=6E=C3=AA=73=20=',
      '=50=72=61=64=6F',
      'TEL;X-CUSTOM(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,=41):2135550100',
      'TEL;CELL;PREF:21985550142',
      'PHOTO;ENCODING=BASE64;JPEG:/9j/4AAQ',
      ' SkZJRg==',
      '',
    ]],
    ['version 4', ['VERSION:4.0', 'FN:Inês Prado', 'TEL;VALUE=uri;TYPE="voice,cell":tel:+55-21-98555-0142']],
  ])('reads a card from %s', async (_source, lines) => {
    expect(await parseContent(['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n'))).toMatchObject({ contacts: EXPECTED_CONTACTS })
  })
})
