import { describe, expect, it } from 'vitest'

import { createLink, createMerchant, deliverPaymentNotifications, expireLinks, getLink, openShareUrl, payLink } from '../../../test/factories/payments.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

async function createPayPalLink(options) {
  const { owner, customer } = await createMerchant(server, options)
  return { owner, link: await createLink(owner, customer, { provider: 'paypal' }) }
}

async function readPage(link, pathSuffix) {
  return (await openShareUrl(server, link, pathSuffix)).text()
}

describe('the share URL', () => {
  it('redirects to the approval URL', async () => {
    const { link } = await createPayPalLink()

    const response = await openShareUrl(server, link)

    expect(response.headers.get('Location')).toBe(link.url)
  })

  it('leads to a new, payable order after PayPal has discarded the first', async () => {
    const { owner, link } = await createPayPalLink()
    server.clock.advanceTime({ hours: 4 })
    server.paypal.payCheckout(link.externalId, 'expired')

    const response = await openShareUrl(server, link)
    await fetch(response.headers.get('Location'), { method: 'POST', body: new URLSearchParams({ outcome: 'paid' }), redirect: 'manual' })
    await deliverPaymentNotifications(server)

    expect((await getLink(owner, link)).status).toBe('paid')
  })

  it('still accepts the payment of a replaced order', async () => {
    const { owner, link } = await createPayPalLink()
    server.clock.advanceTime({ minutes: 160 })
    await openShareUrl(server, link)

    await payLink(server, link)

    expect(await getLink(owner, link)).toMatchObject({ status: 'paid', externalId: expect.not.stringContaining(link.externalId) })
  })

  it('captures on the customer\'s return when the approval notification is lost', async () => {
    const { owner, link } = await createPayPalLink()
    server.paypal.payCheckout(link.externalId, 'paid')
    server.paypal.takeNotifications()

    await openShareUrl(server, link, '/return')
    await deliverPaymentNotifications(server)

    expect((await getLink(owner, link)).status).toBe('paid')
  })

  it('lets the customer pay after a declined card', async () => {
    const { owner, link } = await createPayPalLink()
    await payLink(server, link, 'declined')
    expect(await readPage(link, '/status')).toContain('Payment declined')

    await openShareUrl(server, link)
    await payLink(server, await getLink(owner, link))

    expect((await getLink(owner, link)).status).toBe('paid')
  })

  it('shows a paid link in the language of the business', async () => {
    const { link } = await createPayPalLink({ locale: 'es' })
    await payLink(server, link)

    expect(await readPage(link)).toContain('¡Gracias! Clínica Sol recibió tu pago.')
  })

  it('shows that a link has expired', async () => {
    const { link } = await createPayPalLink()
    await expireLinks(server)

    expect(await readPage(link)).toContain('This payment link has expired.')
  })

  it('offers a retry while the provider is unavailable', async () => {
    const { link } = await createPayPalLink()
    server.paypal.overrideNextResponse(link.externalId, 503, {})

    expect(await readPage(link)).toContain('We couldn’t open PayPal.')
  })

  it('answers an unknown token with a page', async () => {
    const response = await fetch(`${server.url}/pay/unknown`)

    expect(response.status).toBe(404)
    expect(await response.text()).toContain('Link not found')
  })
})
