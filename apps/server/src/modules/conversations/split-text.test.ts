import { describe, expect, it } from 'vitest'

import { splitForChannel } from './split-text.ts'

describe('splitForChannel', () => {
  it('keeps a text at the limit whole', () => {
    expect(splitForChannel('whatsapp', 'a'.repeat(4096))).toHaveLength(1)
  })

  it('prefers the end of a sentence to the end of a word', () => {
    const sentence = `${'uno '.repeat(150)}fin.`

    expect(splitForChannel('instagram', `${sentence} ${sentence}`)).toEqual([sentence, sentence])
  })

  it('keeps a link whole', () => {
    expect(splitForChannel('instagram', `${'a'.repeat(990)} https://example.com/pay`).at(-1)).toBe('https://example.com/pay')
  })

  it('splits a text without spaces between code points', () => {
    expect(splitForChannel('instagram', '👍'.repeat(251))).toEqual(['👍'.repeat(250), '👍'])
  })
})
