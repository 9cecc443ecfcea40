/**
 * One key for the written forms of an international number. WhatsApp ids and address books differ in
 * Argentina's mobile 9, Mexico's former mobile 1 and Brazil's ninth digit, which landlines never have.
 */
export function getPhoneKey(phone: string): string {
  return phone
    .replaceAll(/\D/g, '')
    .replace(/^549(\d{10})$/, '54$1')
    .replace(/^521(\d{10})$/, '52$1')
    .replace(/^(55\d{2})9([6-9]\d{7})$/, '$1$2')
}
