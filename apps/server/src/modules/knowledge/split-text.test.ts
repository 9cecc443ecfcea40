import { describe, expect, it } from 'vitest'

import { splitIntoChunks } from './split-text.ts'

describe('splitIntoChunks', () => {
  it('prefers a line break to a later space', () => {
    expect(splitIntoChunks('Corte de pelo $80\nBarba y bigote $50', 30)).toEqual(['Corte de pelo $80', 'Barba y bigote $50'])
  })

  it('keeps a surrogate pair whole in text without breaks', () => {
    expect(splitIntoChunks('abcde😀fg', 6)).toEqual(['abcde', '😀fg'])
  })
})
