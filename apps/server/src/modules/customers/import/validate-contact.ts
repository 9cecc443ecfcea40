import { emailSchema } from '@recado/contracts/common'
import type { ImportRow } from '@recado/contracts/customer-imports'
import { customerUpdateSchema } from '@recado/contracts/customers'
import { getPhoneKey } from '@recado/contracts/phone-key'

import { parsePhone } from '../parse-phone.ts'
import type { ContactRecord } from './contact-file.ts'

const MAX_QUOTED_LENGTH = 120

/** It has a phone, an email or both. */
export interface ValidContact {
  rowNumber: number
  displayName: string
  phone: string | null
  phoneKey: string | null
  email: string | null
  tags: string[]
}

/** Address books surround numbers with invisible direction marks, and spreadsheets keep line breaks in cells. */
function normalizeValue(text: string): string {
  return text.normalize().replaceAll(/[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, '').replaceAll(/[\s\p{Cc}]+/gu, ' ').trim()
}

export function validateContact(record: ContactRecord, defaultCountry: string): ValidContact | ImportRow {
  const { rowNumber } = record
  const displayName = normalizeValue(record.displayName)
  // A numeric column can be saved with decimals, whose zeros would otherwise extend the number.
  const phoneText = normalizeValue(record.phone).replace(/^(\+?\d{8,})[.,]0+$/, '$1')
  const emailText = normalizeValue(record.email)

  function rejectRow(reason: ImportRow['reason'], value: string): ImportRow {
    return { rowNumber, status: 'rejected', reason, displayName: displayName.slice(0, MAX_QUOTED_LENGTH), contact: value.slice(0, MAX_QUOTED_LENGTH) }
  }

  if (!phoneText && !emailText) {
    return rejectRow('missing_contact', '')
  }
  if (/\de[+-]?\d+$/i.test(phoneText)) {
    return rejectRow('scientific_notation', phoneText)
  }
  const phone = parsePhone(phoneText, defaultCountry)
  if (phoneText && !phone) {
    return rejectRow('invalid_phone', phoneText)
  }
  const email = emailText ? emailSchema.safeParse(emailText).data : null
  if (email === undefined) {
    return rejectRow('invalid_email', emailText)
  }
  const texts = customerUpdateSchema.safeParse({ displayName: displayName || undefined, tags: record.tags.map(normalizeValue).filter(Boolean) })
  if (!texts.success) {
    return rejectRow('text_too_long', phoneText || emailText)
  }
  return { rowNumber, displayName, phone, phoneKey: phone && getPhoneKey(phone), email, tags: texts.data.tags ?? [] }
}
