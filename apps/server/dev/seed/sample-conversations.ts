interface SampleExchange {
  customerText: string
  assistantText?: string
  agentText?: string
}

export interface SampleConversation {
  name: string
  senderId: string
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
    name: 'Iván Soto',
    senderId: '5215555550103',
    category: 'Question',
    ageMinutes: 58,
    isRead: false,
    exchanges: [{ customerText: 'Where are you located?', assistantText: 'We’re at Calle Colima 142, Roma Norte.' }],
  },
  {
    name: 'Lucía Ferrer',
    senderId: '5215555550104',
    category: 'Booking',
    ageMinutes: 16,
    isRead: true,
    exchanges: [
      { customerText: 'Hi! Do you offer online consultations?', assistantText: 'Yes! An online consultation takes 45 minutes and costs $800.' },
      { customerText: 'Are you open on Thursday afternoon?', assistantText: 'Yes, we open 9–18, Monday to Friday.' },
    ],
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
