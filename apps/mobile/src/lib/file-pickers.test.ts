import { launchImageLibraryAsync } from 'expo-image-picker'

import { pickPhoto } from './file-pickers'

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: jest.fn(),
}))

describe('pickPhoto', () => {
  it('describes a HEIC photo that Android converted as a JPEG', async () => {
    launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/1.jpeg', fileName: 'IMG_7.heic', mimeType: 'image/heic' }] })

    expect(await pickPhoto()).toMatchObject({ name: 'IMG_7.jpg', mimeType: 'image/jpeg' })
  })

  it('keeps the type of a PNG', async () => {
    launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/1.png', fileName: 'logo.png', mimeType: 'image/png' }] })

    expect(await pickPhoto()).toMatchObject({ name: 'logo.png', mimeType: 'image/png' })
  })
})
