import { describe, expect, it } from 'vitest'

import { splitText } from './split-text.ts'

describe('splitText', () => {
  it('keeps a text at the limit whole', () => {
    expect(splitText('whatsapp', 'a'.repeat(4096))).toHaveLength(1)
  })

  it('prefers the end of a sentence to the end of a word', () => {
    const sentence = `${'uno '.repeat(150)}fin.`

    expect(splitText('instagram', `${sentence} ${sentence}`)).toEqual([sentence, sentence])
  })

  it('keeps a link whole', () => {
    expect(splitText('instagram', `${'a'.repeat(990)} https://example.com/pay`).at(-1)).toBe('https://example.com/pay')
  })

  it('splits a text without spaces between code points', () => {
    expect(splitText('instagram', '👍'.repeat(251))).toEqual(['👍'.repeat(250), '👍'])
  })
})
