/** WhatsApp shows mobiles in forms that the numbering plans have dropped: with Mexico's 1, and without Brazil's ninth digit. */
export function getDialablePhone(phone: string): string {
  return phone.replace(/^\+521(?=\d{10}$)/, '+52').replace(/^\+55\d{2}(?=[6-9]\d{7}$)/, '$&9')
}
