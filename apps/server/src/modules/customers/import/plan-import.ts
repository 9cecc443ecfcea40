import type { ImportRow } from '@recado/contracts/customer-imports'
import type { CustomerRow } from '@recado/db/schema'

import type { ValidContact } from './validate-contact.ts'

type ExistingCustomer = Pick<CustomerRow, 'id' | 'phoneKey' | 'email'>

/** What the file says about one person. `id` is set when the person is already a customer. */
export type PlannedCustomer = Omit<ValidContact, 'rowNumber'> & { id?: string }

interface ImportPlan {
  plannedCustomers: PlannedCustomer[]
  rows: ImportRow[]
}

/** A phone identifies a person. Relatives share email addresses, so an email is used only for a row without a phone. */
export function planImport(contacts: ValidContact[], existingCustomers: ExistingCustomer[]): ImportPlan {
  const existingIds = new Map(existingCustomers.flatMap(({ id, phoneKey, email }) => [[phoneKey, id], [email, id]]))
  const plannedByKey = new Map<string | null, PlannedCustomer>()
  const plannedCustomers: PlannedCustomer[] = []
  const rows: ImportRow[] = []

  // Rows with a phone go first, so that a row with only an email finds them wherever it is in the file.
  for (const { rowNumber, ...contact } of contacts.toSorted((first, second) => Number(!first.phone) - Number(!second.phone))) {
    const identityKey = contact.phoneKey ?? contact.email
    const earlierEntry = plannedByKey.get(identityKey)
    if (earlierEntry) {
      earlierEntry.displayName ||= contact.displayName
      earlierEntry.email ??= contact.email
      earlierEntry.tags = [...new Set([...earlierEntry.tags, ...contact.tags])]
    }
    else {
      const plannedCustomer = { ...contact, id: existingIds.get(identityKey) }
      plannedCustomers.push(plannedCustomer)
      plannedByKey.set(identityKey, plannedCustomer).set(contact.email, plannedCustomer)
    }
    const status = earlierEntry || existingIds.has(identityKey) ? 'matched' : 'new'
    rows.push({ rowNumber, status, displayName: contact.displayName, contact: contact.phone ?? contact.email ?? '', reason: null })
  }
  return { plannedCustomers, rows: rows.sort((first, second) => first.rowNumber - second.rowNumber) }
}
