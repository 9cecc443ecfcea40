import type { OutboxFiles } from '@/device/device-services'

const uriByKey = new Map<string, string>()

export const memoryOutboxFiles: OutboxFiles = {
  async saveFile(key, sourceUri) {
    uriByKey.set(key, sourceUri)
  },
  findFileUri: key => uriByKey.get(key),
  deleteFile: key => uriByKey.delete(key),
}
