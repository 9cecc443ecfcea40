import ICAL from 'ical.js'
import { decode as decodeQuotedPrintable } from 'libqp'

import { ApiError } from '../../../http/errors.ts'
import type { ContactFile, ContactRecord } from './contact-file.ts'
import { assertRowCount } from './contact-file.ts'

/** Removes custom labels, and prefixes each unnamed parameter with `TYPE=`. */
function convertParameters(nameWithParameters: string): string {
  return nameWithParameters.replaceAll(/;X-CUSTOM\([^)]*\)/g, '').replaceAll(/;(?=[^;=]+(?:;|$))/g, ';TYPE=')
}

/**
 * Android exports vCard 2.1, which ical.js cannot parse. That version continues a quoted-printable
 * value after a trailing "=", and writes `TEL;CELL` for `TEL;TYPE=CELL`.
 */
function convertToVersion3(cardText: string): string {
  const lines = cardText
    .replaceAll(/QUOTED-PRINTABLE(?:.*=\n)+/gi, wrappedValue => wrappedValue.replaceAll('=\n', ''))
    .replaceAll(/\n[ \t]/g, '')
    .split('\n')
    .filter(line => /^(?:\w+\.)?(?:FN|N|ORG|TEL|EMAIL)[;:]/i.test(line))
    .map(line => line.replace(/^[^:]*/, convertParameters))
  return ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD'].join('\n')
}

/** The components of a structured value, or the single text of any other. */
function readValues(property: ICAL.Property | null | undefined): string[] {
  const values = [property?.getFirstValue() ?? []].flat().map(String)
  if (!property || !/quoted-printable/i.test(property.getFirstParameter('encoding'))) {
    return values
  }
  const decoder = new TextDecoder(property.getFirstParameter('charset') ?? 'utf-8', { fatal: true })
  return values.map(value => decoder.decode(decodeQuotedPrintable(value)))
}

function buildRecord(cardText: string, rowNumber: number): ContactRecord {
  const card = ICAL.Component.fromString(convertToVersion3(cardText))
  const [formattedName] = readValues(card.getFirstProperty('fn'))
  const [familyName = '', givenName = ''] = readValues(card.getFirstProperty('n'))
  const [organization = ''] = readValues(card.getFirstProperty('org'))
  const phones = card.getAllProperties('tel')
  const mobilePhone = phones.find(property => /cell|iphone/i.test(String(property.getParameter('type'))))
  const [phone = ''] = readValues(mobilePhone ?? phones[0])
  const [email = ''] = readValues(card.getFirstProperty('email'))
  const displayName = formattedName || `${givenName} ${familyName}`.trim() || organization
  return { rowNumber, displayName, phone: phone.replace(/^tel:/, ''), email, tags: [] }
}

export function readVcard(text: string): ContactFile {
  const cardTexts = text.split(/^BEGIN:VCARD/im).slice(1)
  assertRowCount(cardTexts.length)
  const records = cardTexts.map((cardText, index) => {
    try {
      return buildRecord(cardText, index + 1)
    }
    catch {
      throw new ApiError('unreadable_file', `Contact ${index + 1} is not a valid vCard`)
    }
  })
  return { records, ignoredColumns: [] }
}
