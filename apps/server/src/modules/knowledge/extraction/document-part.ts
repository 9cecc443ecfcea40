export const MAX_IMAGE_COUNT = 20

/** Text, or an image whose text the `Describer` must read. An illustration accompanies text, so the file is usable without it. */
export type DocumentPart = { text: string } | { imageBytes: Uint8Array, isIllustration?: boolean }
