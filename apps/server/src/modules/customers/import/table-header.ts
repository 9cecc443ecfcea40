import { normalizeText } from '@recado/contracts/text'

const MAX_HEADER_ROW_INDEX = 50

/** Words that qualify a header without changing its meaning, as in "Número de teléfono del cliente". */
const STOP_WORDS = new Set([
  ...'de del do da no n nro num number numero address direccion endereco value primary main principal'.split(' '),
  ...'customer client cliente contact contacto contato patient paciente'.split(' '),
])

/** Matched against a header without accents, stop words, numbers and spaces. */
const FIELD_PATTERNS = {
  name: /^(?:name|fullname|displayname|nombre|nombrecompleto|nombres?y?apellidos?|apellidos?y?nombres?|nome|nomecompleto|nomee?sobrenome)$/,
  firstName: /^(?:firstname|givenname|nombres|primernombre|primeironome)$/,
  lastName: /^(?:lastname|familyname|surname|(?:primer|segundo)?apellidos?(?:paterno|materno)?|sobrenome|ultimonome)$/,
  mobile: /^(?:phone|tel|telefono|telefone|celular)?(?:whatsapp|whats|mobile|cell|cel|celular|movil|telemovel)(?:phone|celular)?$/,
  phone: /^(?:home|work|business)?(?:phones?|telephone|tel|tlf|telefonos?|telefones?|fone)(?:fijo|fixo)?$/,
  countryCode: /^(?:countrycode|codigopais|ddi)$/,
  email: /^(?:e?mail|correo|correoelectronico|correio|correioeletronico)$/,
  tags: /^(?:tags?|etiquetas?)$/,
}
export type ContactField = keyof typeof FIELD_PATTERNS

const CONTACT_FIELDS = Object.keys(FIELD_PATTERNS) as ContactField[]
const IDENTIFYING_FIELDS: ContactField[] = ['mobile', 'phone', 'email']

export interface TableHeader {
  rowIndex: number
  /** The field of each column, or undefined for a column that is not imported. */
  fields: (ContactField | undefined)[]
  fieldCount: number
}

function identifyField(headerCell: string): ContactField | undefined {
  const words = normalizeText(headerCell).replaceAll(/\([^()]*\)|[^a-z\d]/g, ' ').trim()
  if (/^(?:customer|client|cliente|patient|paciente)$/.test(words)) {
    return 'name'
  }
  const keywords = words.split(' ').filter(word => !STOP_WORDS.has(word) && !/^\d+$/.test(word))
  const headerKey = keywords.join('').replace(/number$/, '')
  return CONTACT_FIELDS.find(field => FIELD_PATTERNS[field].test(headerKey))
}

/** The row near the top that names the most fields, one of which must be a phone or email. Titles can precede it. */
export function findTableHeader(rows: string[][]): TableHeader | undefined {
  return rows
    .slice(0, MAX_HEADER_ROW_INDEX)
    .map((cells, rowIndex) => {
      const fields = cells.map(identifyField)
      return { rowIndex, fields, fieldCount: fields.filter(Boolean).length }
    })
    .filter(({ fields }) => IDENTIFYING_FIELDS.some(field => fields.includes(field)))
    .toSorted((first, second) => second.fieldCount - first.fieldCount)[0]
}
