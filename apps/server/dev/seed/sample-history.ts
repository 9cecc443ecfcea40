import { randomUUID } from 'node:crypto'

import { formatCalendarDate } from '@recado/contracts/calendar'
import { addCalendarDays, getWeekdayIndex, listCalendarDates, resolveInstant } from '@recado/contracts/wall-clock'

import { getOnlyRow } from '../../src/infrastructure/queries.ts'

const FIRST_NAMES = `Abril Adrián Agustina Alonso Amalia Araceli Armando Beatriz Benjamín Blanca Carlos Cecilia César Claudia Daniela Darío
  Dolores Eduardo Elisa Emilio Esteban Fabiola Felipe Fernanda Gabriel Gloria Gonzalo Helena Horacio Ignacio Irene Isabel Jacinto Jimena
  Joaquín Julieta Laura Leonardo Lorena Manuel Mercedes Miguel Mónica Natalia Nicolás Noemí Octavio Olivia Óscar Patricia Pedro Pilar
  Rafael Rebeca Rodrigo Rocío Samuel Silvia Tania Tomás Ulises Valeria Vicente Viviana Xavier Yolanda Zoe`.split(/\s+/)
const LAST_NAMES = 'Aguilar Bravo Castillo Domínguez Espinosa Fuentes Guzmán Herrera Juárez Lozano Medina'.split(' ')
const TAG_SETS = [['regular'], [], ['online'], ['regular', 'vip'], [], ['sports'], ['online', 'regular']]
const CUSTOMER_COUNT = 131
const HISTORY_DAY_COUNT = 60

/** Monday first. */
const CONTACTS_PER_WEEKDAY = [9, 11, 8, 13, 11, 6, 2]

const SAMPLE_EXCHANGES = [
  {
    category: 'Booking',
    question: 'Can I book a first visit?',
    answer: 'Of course. You’re booked, see you soon!',
    service: { title: 'First visit', price: '950' },
  },
  { category: 'Question', question: 'What are your hours?', answer: 'We open 9–18, Monday to Friday.' },
  { category: 'Billing', question: 'Could you send me an invoice?', answer: 'It’s on its way to your email.', isAnsweredByAgent: true },
  {
    category: 'Booking',
    question: 'I need my follow-up this week',
    answer: 'Done, your follow-up is booked.',
    service: { title: 'Follow-up visit', price: '600' },
  },
  { category: 'Question', question: 'Where are you?', answer: 'At Calle Colima 142, Roma Norte.' },
  { category: 'Sales', question: 'Do you still have the plant protein?', answer: 'Yes, in vanilla. You can pick it up any weekday.' },
  { category: 'Question', question: 'Can I swap the oats in my plan?', answer: 'Yes, use the same amount of amaranth.', isAnsweredByAgent: true },
]

export interface SampleContact {
  customerId: string
  createdAt: Date
  exchange: typeof SAMPLE_EXCHANGES[number]
}

function getCyclicItem<Item>(list: Item[], index: number): Item {
  return getOnlyRow(list.slice(index % list.length))
}

export function buildSampleCustomers(): { id: string, displayName: string, phone: string, tags: string[] }[] {
  return Array.from({ length: CUSTOMER_COUNT }, (_, index) => ({
    id: randomUUID(),
    displayName: `${getCyclicItem(FIRST_NAMES, index)} ${getCyclicItem(LAST_NAMES, index)}`,
    phone: `+52555556${1000 + index}`,
    tags: getCyclicItem(TAG_SETS, index),
  }))
}

/** Sixty days of growing activity that ends before `endAt`, oldest first. */
export function buildSampleContacts(customerIds: string[], endAt: Date, timezone: string): SampleContact[] {
  const firstDate = addCalendarDays(formatCalendarDate(endAt, timezone), 1 - HISTORY_DAY_COUNT)
  const contactTimes = listCalendarDates(firstDate, HISTORY_DAY_COUNT).flatMap((date, dayIndex) => {
    const contactCount = Math.round(getCyclicItem(CONTACTS_PER_WEEKDAY, getWeekdayIndex(date)) * (0.6 + 1.4 * (dayIndex / HISTORY_DAY_COUNT) ** 8))
    return Array.from({ length: contactCount }, (_, index) => resolveInstant(date, 8 * 60 + Math.round(index * 600 / contactCount), timezone))
  })
  return contactTimes
    .filter(createdAt => createdAt < endAt)
    .map((createdAt, index) => ({ createdAt, customerId: getCyclicItem(customerIds, index * 37), exchange: getCyclicItem(SAMPLE_EXCHANGES, index) }))
}
