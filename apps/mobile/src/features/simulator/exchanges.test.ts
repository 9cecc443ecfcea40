import { buildRequestMessages } from './exchanges'

describe('buildRequestMessages', () => {
  it('repeats the transcript of an earlier voice note', () => {
    const voiceNote = { text: '', media: { id: 'media-1' }, reply: { text: 'Yes', transcript: 'Are you open?' } }

    expect(buildRequestMessages([voiceNote], { text: 'Thanks' })).toEqual([
      { author: 'customer', text: '', mediaId: 'media-1', transcript: 'Are you open?' },
      { author: 'assistant', text: 'Yes' },
      { author: 'customer', text: 'Thanks' },
    ])
  })

  it('omits a failed exchange', () => {
    expect(buildRequestMessages([{ text: 'Hola', error: new Error('Timeout') }], { text: 'Hi' })).toEqual([{ author: 'customer', text: 'Hi' }])
  })

  it('sends at most 30 messages', () => {
    const exchanges = Array.from({ length: 20 }, (_, index) => ({ text: `Question ${index}`, reply: { text: 'Answer' } }))

    expect(buildRequestMessages(exchanges, { text: 'Hi' })).toHaveLength(30)
  })
})
