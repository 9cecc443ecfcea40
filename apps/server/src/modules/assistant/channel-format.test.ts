import { describe, expect, it } from 'vitest'

import { formatForChannel } from './channel-format.ts'

describe('formatForChannel', () => {
  it('writes a bare address once when its host has no dot', () => {
    expect(formatForChannel('Pay at http://localhost:3000/pay/a', 'whatsapp')).toBe('Pay at http://localhost:3000/pay/a')
  })

  it.each([
    ['**Horario**', '*Horario*'],
    ['## Precios', '*Precios*'],
    ['*hoy* y ~~ayer~~', '_hoy_ y ~ayer~'],
    ['[pagar](https://example.com/a_b_c)', 'pagar: https://example.com/a_b_c'],
    ['https://example.com/_a_/b', 'https://example.com/_a_/b'],
    ['Escribe a hola@example.com', 'Escribe a hola@example.com'],
    ['Precios:\n- Corte\n- Barba', 'Precios:\n\n• Corte\n• Barba'],
    ['2. Corte\n3. Barba', '2. Corte\n3. Barba'],
    ['| Servicio | Precio |\n|---|---|\n| Corte | $80 |', 'Servicio · Precio\nCorte · $80'],
    ['Q&A: "a" < b\nIt\'s fine', 'Q&A: "a" < b\nIt\'s fine'],
  ])('converts %j for WhatsApp', (markdown, expectedText) => {
    expect(formatForChannel(markdown, 'whatsapp')).toBe(expectedText)
  })

  it.each(['instagram', 'messenger'])('gives %s plain text', (channelKind) => {
    expect(formatForChannel('## Precios\n**Corte**: [pagar](https://example.com/a_b_c)', channelKind))
      .toBe('Precios\n\nCorte: pagar: https://example.com/a_b_c')
  })
})
