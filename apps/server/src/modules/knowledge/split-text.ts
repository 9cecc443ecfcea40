// From the best break to the worst: paragraph, line, sentence, word.
const BREAKS = ['\n\n', '\n', '. ', ' ']

function findChunkLength(text: string, maxLength: number): number {
  if (text.length <= maxLength) {
    return text.length
  }
  const prefix = text.slice(0, maxLength)
  const breakEnd = BREAKS.map(separator => prefix.lastIndexOf(separator) + separator.length).find(index => index > maxLength / 2)
  // A cut without a break must not split a surrogate pair.
  return breakEnd ?? (prefix.isWellFormed() ? maxLength : maxLength - 1)
}

/** Splits `text` at natural breaks into chunks of at most `maxLength` characters. */
export function splitIntoChunks(text: string, maxLength: number): string[] {
  const chunks: string[] = []
  let remainingText = text.trim()
  while (remainingText) {
    const chunkLength = findChunkLength(remainingText, maxLength)
    chunks.push(remainingText.slice(0, chunkLength).trimEnd())
    remainingText = remainingText.slice(chunkLength).trimStart()
  }
  return chunks
}
