import { describe, expect, it } from 'vitest'

import { createBusiness } from '../../../test/factories/businesses.ts'
import { createKnowledgeNote } from '../../../test/factories/knowledge.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { searchPassages } from './retrieval.ts'

const server = await setUpServer()
const { owner, business } = await createBusiness(server, { locale: 'es' })
await createKnowledgeNote(owner, { title: 'Políticas', text: 'La cancelación de una cita es gratuita hasta un día antes.' })
await createKnowledgeNote(owner, { title: 'Llegada', text: 'Hay estacionamiento en la calle Colima.' })
await createKnowledgeNote(owner, { title: 'Cobros', text: 'Aceptamos tarjetas/transferencias.' })

async function findBestTitle(query, searchedBusiness = business) {
  const [passage] = await searchPassages(server.context, searchedBusiness, query)
  return passage?.title
}

describe('searchPassages', () => {
  it.each([
    ['a missing accent', 'cancelacion', 'Políticas'],
    ['a typo', '¿tienen estasionamiento?', 'Llegada'],
    ['another inflection', 'puedo pagar con tarjeta', 'Cobros'],
    ['a word of the title', 'llegada', 'Llegada'],
    ['query operators as plain text', 'colima & !(:*', 'Llegada'],
  ])('matches %s', async (_title, query, expectedTitle) => {
    expect(await findBestTitle(query)).toBe(expectedTitle)
  })

  it('finds nothing for stop words', async () => {
    expect(await findBestTitle('de la en')).toBeUndefined()
  })

  it('still matches after the business changes its language', async () => {
    expect(await findBestTitle('estacionamiento', { ...business, locale: 'en' })).toBe('Llegada')
  })

  it('finds nothing of another business', async () => {
    const other = await createBusiness(server, { locale: 'es' })

    expect(await findBestTitle('estacionamiento', other.business)).toBeUndefined()
  })
})
