import { describe, expect, it } from 'vitest'

import { templateInputSchema } from './templates.ts'

const VALID_FIELDS = { name: 'promo', language: 'es', body: 'Hola, tenemos novedades.' }
const EXAMPLES = { body_1: 'a', body_2: 'b', body_3: 'c', body_name: 'd', body_Name: 'e', header_1: 'f', header_2: 'g', button0_1: 'h' }

function listMessageKeys(fields) {
  return templateInputSchema.safeParse({ ...VALID_FIELDS, examples: EXAMPLES, ...fields }).error?.issues.map(issue => issue.params?.messageKey) ?? []
}

function buildLink(text, value = 'https://example.com') {
  return { type: 'url', text, value }
}

describe('template rules', () => {
  it.each([
    ['templateNameInvalid', { name: 'Promo de enero' }],
    ['variableAtBoundary', { body: '{{1}}, tenemos novedades.' }],
    ['variableAtBoundary', { body: 'Tenemos novedades, {{1}}' }],
    ['variablesAdjacent', { body: 'Hola {{1}} {{2}}, tenemos novedades.' }],
    ['variablesNotSequential', { body: 'Hola {{1}}, ven el {{3}}.' }],
    ['variableFormatsMixed', { body: 'Hola {{name}}, ven el {{1}}.' }],
    ['variableMalformed', { body: 'Hola {{1}, tenemos novedades.' }],
    ['variableMalformed', { body: 'Hola {{Name}}, tenemos novedades.' }],
    ['variableNotAllowed', { footer: 'Adiós {{1}}' }],
    ['required', { body: 'Hola {{1}}, tenemos novedades.', examples: {} }],
    ['headerVariableCount', { headerType: 'text', headerText: '{{1}} y {{2}}' }],
    ['headerFileRequired', { headerType: 'video' }],
    ['buttonUrlInvalid', { buttons: [buildLink('A', 'https://example.com/{{1}}/pay')] }],
    ['buttonPhoneInvalid', { buttons: [{ type: 'phone_number', text: 'A', value: '5555550100' }] }],
    ['buttonRepeated', { buttons: [buildLink('A'), buildLink('A')] }],
    ['buttonTypeCount', { buttons: [buildLink('A'), buildLink('B'), buildLink('C')] }],
    ['quickRepliesNotContiguous', { buttons: [{ type: 'quick_reply', text: 'A' }, buildLink('B'), { type: 'quick_reply', text: 'C' }] }],
  ])('reports %s for %j', (expectedKey, fields) => {
    expect(listMessageKeys(fields)).toEqual([expectedKey])
  })

  it('ignores a header text when the header has another type', () => {
    expect(listMessageKeys({ headerType: 'none', headerText: '{{1}} y {{2}}' })).toEqual([])
  })
})
