import { Directory, File, Paths } from 'expo-file-system'

import type { OutboxFiles } from './device-services'

// Pickers and the recorder write to the cache directory, which the system may empty while the app is not running.
const OUTBOX_DIRECTORY = new Directory(Paths.document, 'outbox')

export const nativeOutboxFiles: OutboxFiles = {
  async saveFile(key, sourceUri) {
    OUTBOX_DIRECTORY.create({ idempotent: true })
    await new File(sourceUri).copy(new File(OUTBOX_DIRECTORY, key))
  },

  findFileUri(key) {
    const file = new File(OUTBOX_DIRECTORY, key)
    return file.exists ? file.uri : undefined
  },

  deleteFile(key) {
    const file = new File(OUTBOX_DIRECTORY, key)
    if (file.exists) {
      file.delete()
    }
  },
}
