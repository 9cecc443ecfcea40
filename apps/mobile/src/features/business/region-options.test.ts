import { getCountryDefaults } from './region-options'

describe('getCountryDefaults', () => {
  it('keeps a time zone that lies in the country', () => {
    expect(getCountryDefaults('MX', 'America/Tijuana')).toEqual({ currency: 'MXN', timezone: 'America/Tijuana' })
  })

  it('replaces a foreign time zone with the country\'s primary zone', () => {
    expect(getCountryDefaults('BR', 'America/Tijuana')).toEqual({ currency: 'BRL', timezone: 'America/Sao_Paulo' })
  })

  it('resolves a deprecated alias', () => {
    expect(getCountryDefaults('AR', 'America/Cordoba').timezone).toBe('America/Argentina/Cordoba')
  })
})
