import { describe, expect, it } from 'vitest'

import { findUnsupportedClaims } from './draft-check.ts'

const BUSINESS = { currency: 'MXN', locale: 'es', country: 'MX' }

describe('findUnsupportedClaims', () => {
  it.each([
    '$150',
    '$ 150',
    '150$',
    'R$ 150',
    '150 €',
    '150 pesos',
    '150 dólares',
    '150 reais',
    'MXN 150',
    '150 BRL',
    'S/ 150',
    'S/.150',
    '150 R$',
    '150 US$',
    '150 Bs',
    '150 M.N',
  ])('reports %s', (amount) => {
    expect(findUnsupportedClaims(`El corte cuesta ${amount}.`, ['Corte $80'], BUSINESS)).toEqual(['150'])
  })

  it.each([
    ['$80.00', 'Corte $80'],
    ['80 pesos', 'Corte | 80'],
    ['R$1,500.50', 'Curso R$ 1.500,50'],
    ['$1500', 'Curso $1 500'],
    ['$15 mil', 'Curso $15.000'],
    ['$150', 'Corte 80 150'],
    ['$50 an hour', 'Clase $50/h'],
    ['$800 MXN\n1. 15:00\n2. 16:00', 'Consulta: $800.00 MXN'],
    ['$800 MXN 45 minutos', 'Consulta: $800.00 MXN · 45 min'],
    ['800 €\n15:00 o 16:00', 'Consulta 800 EUR'],
    ['$800 100% en línea', 'Consulta $800'],
    ['US$ 50', 'Consulta 50 dólares'],
    ['50 USD', 'Precios en dólares\nConsulta $50'],
    ['80 reais', 'Corte R$ 80,00'],
    ['Opção 2 R$ 80', 'Corte R$ 80,00'],
    ['$450', 'Tel. 55 5555 0100\nTinte 450'],
  ])('accepts %s given "%s"', (text, sourceText) => {
    expect(findUnsupportedClaims(text, [sourceText], BUSINESS)).toEqual([])
  })

  it.each([
    ['$80', 'Corte $800', '80'],
    ['$80 USD', 'Corte: $80.00 MXN', '80'],
    ['80 dólares', 'Corte $80', '80'],
    ['R$ 80', 'Corte | 80', '80'],
    ['$50', 'Consulta 50 USD', '50'],
    ['$80 mil', 'Corte $80', '80 mil'],
    ['$45', 'It takes 45 minutes', '45'],
    ['$30', 'We open at 9:30', '30'],
    ['$20', 'Students get 20% off', '20'],
    ['$80–120', 'Corte $80', '120'],
    ['60-80 pesos', 'Corte $80', '60'],
    ['entre 60 y 80 pesos', 'Corte $80', '60'],
    ['$100', 'Tel. 55 5555 0100', '100'],
    ['$250', 'https://example.com/pay/250', '250'],
    ['$30', 'Proteína, 30 porciones', '30'],
    ['$12', 'Vitamina B12', '12'],
  ])('reports %s given "%s"', (text, sourceText, expectedClaim) => {
    expect(findUnsupportedClaims(text, [sourceText], BUSINESS)).toEqual([expectedClaim])
  })

  it.each([
    ['Q150', 'GTQ', 'GT'],
    ['Q 150', 'GTQ', 'GT'],
    ['L. 150', 'HNL', 'HN'],
    ['Bs.S 150', 'VES', 'VE'],
    ['150 Kz', 'AOA', 'AO'],
  ])('reports %s for a business that charges in %s', (amount, currency, country) => {
    expect(findUnsupportedClaims(`Cuesta ${amount}.`, ['Corte 80'], { ...BUSINESS, currency, country })).toEqual(['150'])
  })

  it.each(['We open 9–18, all 5 days. Try 2 sessions.', 'No tenemos coenzima Q10', 'A las 16:00 Sol te atiende'])('finds no amount in "%s"', (text) => {
    expect(findUnsupportedClaims(text, [], BUSINESS)).toEqual([])
  })

  it.each(['https://pay.example.com/x', 'example.com/other', 'https://example.com/book?to=me'])('reports the URL %s', (url) => {
    expect(findUnsupportedClaims(`See ${url}.`, ['Book at https://example.com/book'], BUSINESS)).toEqual([url])
  })

  it('accepts a URL that differs only in scheme and final slash', () => {
    expect(findUnsupportedClaims('See https://example.com/book/', ['Book at www.Example.com/book.'], BUSINESS)).toEqual([])
  })
})
