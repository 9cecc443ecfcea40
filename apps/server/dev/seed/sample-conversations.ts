import type { ChannelKind } from '@recado/contracts/channels'

export interface SampleExchange {
  /** The text, the transcript of a voice note or the caption of a photo. */
  customerText: string
  media?: 'audio' | 'image'
  assistantText?: string
  /** The stand-in responder writes the reply, with the real tools. */
  usesTools?: boolean
  agentText?: string
}

export interface SampleConversation {
  name: string
  senderId: string
  channelKind?: ChannelKind
  category: string
  ageMinutes: number
  isRead: boolean
  exchanges: SampleExchange[]
}

export const SAMPLE_CONVERSATIONS: SampleConversation[] = [
  {
    name: 'Teo Vidal',
    senderId: '5215555550101',
    category: 'Question',
    ageMinutes: 28 * 60,
    isRead: true,
    exchanges: [{ customerText: 'What time do you open?', assistantText: 'We open 9–18, Monday to Friday.' }],
  },
  {
    name: 'Paula Neri',
    senderId: '5215555550102',
    category: 'Sales',
    ageMinutes: 22 * 60,
    isRead: true,
    exchanges: [{ customerText: 'Hi, is my order ready?', agentText: 'Your order is ready for pickup' }],
  },
  {
    name: 'Camila Reyes',
    senderId: '9100200300400501',
    channelKind: 'messenger',
    category: 'Question',
    ageMinutes: 3 * 60,
    isRead: true,
    exchanges: [{ customerText: 'Can I bring my lab results to the first visit?', assistantText: 'Of course. Bring any from the last six months.' }],
  },
  {
    name: 'Iván Soto',
    senderId: '5215555550103',
    category: 'Question',
    ageMinutes: 58,
    isRead: false,
    exchanges: [
      { customerText: 'Where are you located?', assistantText: 'We’re at Calle Colima 142, Roma Norte.' },
      { customerText: 'Hi! Is there an online consultation on Thursday afternoon?', media: 'audio' },
    ],
  },
  {
    name: 'Davi Moura',
    senderId: '1200300400500607',
    channelKind: 'instagram',
    category: 'Sales',
    ageMinutes: 33,
    isRead: false,
    exchanges: [{ customerText: 'I bought this one last month', media: 'image' }, { customerText: 'Do you still have the large one in green?' }],
  },
  {
    name: 'Marta Ríos',
    senderId: '5215555550105',
    category: 'Billing',
    ageMinutes: 7,
    isRead: false,
    exchanges: [{ customerText: 'Good morning' }, { customerText: 'Can I talk to a person about my invoice?' }],
  },
]
