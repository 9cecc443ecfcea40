export interface Transcriber {
  /** Returns an empty text for audio without speech. */
  transcribeAudio: (bytes: Uint8Array) => Promise<string>
}
