import AsyncStorage from '@react-native-async-storage/async-storage'
import type { ErrorResponse } from '@recado/contracts/errors'
import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

export interface OutboxEntry {
  clientMessageId: string
  conversationId: string
  memberId: string
  text: string
  createdAt: string
  /** The server's refusal. A refused entry stays until the member retries or discards it. */
  refusal?: ErrorResponse
}

interface OutboxState {
  /** Oldest first. */
  entries: OutboxEntry[]
}

/** Messages that the server has not confirmed. They are persisted, so they survive the app being killed. */
export const useOutboxStore = create<OutboxState>()(persist(
  (): OutboxState => ({ entries: [] }),
  { name: 'outbox', version: 1, storage: createJSONStorage(() => AsyncStorage) },
))

export function addOutboxEntry(message: Pick<OutboxEntry, 'conversationId' | 'memberId' | 'text'>): void {
  const entry = { ...message, clientMessageId: randomUUID(), createdAt: new Date().toISOString() }
  useOutboxStore.setState(({ entries }) => ({ entries: [...entries, entry] }))
}

/** Clearing the refusal queues the entry again. */
export function setOutboxRefusal(clientMessageId: string, refusal: ErrorResponse | undefined): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map(entry => entry.clientMessageId === clientMessageId ? { ...entry, refusal } : entry),
  }))
}

export function removeOutboxEntry(clientMessageId: string): void {
  useOutboxStore.setState(({ entries }) => ({ entries: entries.filter(entry => entry.clientMessageId !== clientMessageId) }))
}

export function removeOtherMembersEntries(memberId: string): void {
  useOutboxStore.setState(({ entries }) => ({ entries: entries.filter(entry => entry.memberId === memberId) }))
}

export function clearOutbox(): void {
  useOutboxStore.setState({ entries: [] })
}
