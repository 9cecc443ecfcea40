import AsyncStorage from '@react-native-async-storage/async-storage'
import type { ErrorResponse } from '@recado/contracts/errors'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import type { LocalFile } from '@/device/device-services'

import { setDraftOwner } from './draft-store'

/** `OutboxFiles` holds the bytes under the entry's `clientMessageId`. */
export type OutboxAttachment = Omit<LocalFile, 'uri'>

export interface OutboxEntry {
  clientMessageId: string
  conversationId: string
  memberId: string
  text: string
  attachment?: OutboxAttachment
  /** Set once the attachment has been uploaded. */
  mediaKey?: string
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

export function addOutboxEntry(entry: OutboxEntry): void {
  useOutboxStore.setState(({ entries }) => ({ entries: [...entries, entry] }))
}

/** Clearing the refusal queues the entry again. */
export function updateOutboxEntry(clientMessageId: string, changes: Pick<OutboxEntry, 'mediaKey' | 'refusal'>): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map(entry => entry.clientMessageId === clientMessageId ? { ...entry, ...changes } : entry),
  }))
}

export function removeOutboxEntry(clientMessageId: string): void {
  useOutboxStore.setState(({ entries }) => ({ entries: entries.filter(entry => entry.clientMessageId !== clientMessageId) }))
}

export function moveConversationEntries(conversationId: string, successorId: string): void {
  useOutboxStore.setState(({ entries }) => ({
    entries: entries.map(entry => entry.conversationId === conversationId ? { ...entry, conversationId: successorId } : entry),
  }))
}

export function removeConversationEntries(conversationId: string): void {
  useOutboxStore.setState(({ entries }) => ({ entries: entries.filter(entry => entry.conversationId !== conversationId) }))
}

export function removeOtherMembersEntries(memberId: string): void {
  useOutboxStore.setState(({ entries }) => ({ entries: entries.filter(entry => entry.memberId === memberId) }))
}

/** Erases everything unsent, including the drafts. */
export function clearOutbox(): void {
  setDraftOwner(null)
  useOutboxStore.setState({ entries: [] })
}
