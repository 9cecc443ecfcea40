import { File, Paths, UploadType } from 'expo-file-system'
import * as Sharing from 'expo-sharing'

import type { FileServices } from './device-services'

export const nativeFiles: FileServices = {
  uploadFile: ({ url, file, headers, fields, signal, onProgress }) => new File(file.uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: file.mimeType,
    parameters: fields,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  }),

  resolveAudioFile: async file => file,

  async shareFile({ uri, headers }, fileName) {
    // A customer chooses the name of a document, so it must not be read as a path.
    const destination = new File(Paths.cache, fileName.replaceAll(/[/\\:%?#]|^\./g, '_'))
    const file = await File.downloadFileAsync(uri, destination, { headers, idempotent: true })
    await Sharing.shareAsync(file.uri)
  },
}
