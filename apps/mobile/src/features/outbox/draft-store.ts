import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

interface DraftState {
  memberId: string | null
  textByConversationId: Record<string, string>
}

const EMPTY_STATE: DraftState = { memberId: null, textByConversationId: {} }

/** The unsent text of each conversation. */
export const useDraftStore = create<DraftState>()(persist(() => EMPTY_STATE, { name: 'drafts', version: 1, storage: createJSONStorage(() => AsyncStorage) }))

export function useDraft(conversationId: string): string {
  return useDraftStore(state => state.textByConversationId[conversationId] ?? '')
}

export function saveDraft(conversationId: string, text: string): void {
  const textByConversationId = { ...useDraftStore.getState().textByConversationId, [conversationId]: text }
  if (text === '') {
    delete textByConversationId[conversationId]
  }
  useDraftStore.setState({ textByConversationId })
}

/** Erases the drafts unless they already belong to `memberId`. */
export function setDraftOwner(memberId: string | null): void {
  if (useDraftStore.getState().memberId !== memberId) {
    useDraftStore.setState({ ...EMPTY_STATE, memberId })
  }
}
