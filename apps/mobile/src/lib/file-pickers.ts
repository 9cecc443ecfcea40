import * as DocumentPicker from 'expo-document-picker'
import * as ImagePicker from 'expo-image-picker'

import type { LocalFile } from '@/device/device-services'

import { requestDevicePermission } from './device-permissions'

function describePhoto({ uri, fileName, mimeType, fileSize }: ImagePicker.ImagePickerAsset): LocalFile {
  const name = fileName ?? 'photo.jpg'
  // Android converts HEIC to a ".jpeg" file, but reports the name and type of the original.
  if (uri.endsWith('.jpeg')) {
    return { uri, name: name.replace(/\.\w+$/, '.jpg'), mimeType: 'image/jpeg', sizeBytes: fileSize }
  }
  return { uri, name, mimeType, sizeBytes: fileSize }
}

/** Returns null when the member cancels or refuses access. Hide the option while `useIsPermissionRefused('photos')`. */
export async function pickPhoto(): Promise<LocalFile | null> {
  const isGranted = await requestDevicePermission('photos', async () => (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted)
  if (!isGranted) {
    return null
  }
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 0.8,
    // iOS then converts HEIC, which the server cannot decode, to JPEG.
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  })
  const asset = assets?.[0]
  return asset ? describePhoto(asset) : null
}

/** Returns null when the member cancels. */
export async function pickDocument(mimeTypes?: string[]): Promise<LocalFile | null> {
  const { assets } = await DocumentPicker.getDocumentAsync({ type: mimeTypes })
  const asset = assets?.[0]
  return asset ? { uri: asset.uri, name: asset.name, mimeType: asset.mimeType, sizeBytes: asset.size } : null
}
