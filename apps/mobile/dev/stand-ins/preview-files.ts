import type { AudioFile, FileServices } from '@/device/device-services'

async function createObjectUrl({ uri, headers }: AudioFile): Promise<string> {
  return URL.createObjectURL(await fetch(uri, { headers }).then(response => response.blob()))
}

export const previewFiles: FileServices = {
  async uploadFile({ url, file, headers, fields, signal, onProgress }) {
    const body = new FormData()
    body.append('file', await fetch(file.uri).then(response => response.blob()), file.name)
    Object.entries(fields).forEach(([name, value]) => body.append(name, value))
    const response = await fetch(url, { method: 'POST', headers, body, signal })
    onProgress(1)
    return { status: response.status, body: await response.text() }
  },

  resolveAudioFile: async file => ({ uri: await createObjectUrl(file) }),

  async shareFile(source, fileName) {
    const link = document.createElement('a')
    link.href = await createObjectUrl(source)
    link.download = fileName
    link.click()
  },
}
