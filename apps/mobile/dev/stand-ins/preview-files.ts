import type { FileServices } from '@/device/device-services'

export const previewFiles: FileServices = {
  async uploadFile({ url, file, headers, fields, signal, onProgress }) {
    const body = new FormData()
    body.append('file', await fetch(file.uri).then(response => response.blob()), file.name)
    Object.entries(fields).forEach(([name, value]) => body.append(name, value))
    const response = await fetch(url, { method: 'POST', headers, body, signal })
    onProgress(1)
    return { status: response.status, body: await response.text() }
  },

  async shareFile({ uri, headers }, fileName) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(await fetch(uri, { headers }).then(response => response.blob()))
    link.download = fileName
    link.click()
  },
}
