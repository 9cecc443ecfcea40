import type { FakeHttpServer } from '../http-server.ts'
import { startFakeHttpServer } from '../http-server.ts'
import type { GraphState, MetaAccount, SentMessage } from './graph-state.ts'
import { buildGraphError, buildMetaAccount } from './graph-state.ts'
import { createWhatsAppRoutes } from './whatsapp-routes.ts'

export interface FakeGraphServer extends FakeHttpServer {
  state: GraphState
  addAccount: (overrides?: Partial<MetaAccount>) => MetaAccount
  /** Oldest first. */
  listSentMessages: (account: { externalAccountId: string }) => SentMessage[]
  rejectNextSend: (graphCode: number, subcode?: number) => void
}

export async function startFakeGraphServer(): Promise<FakeGraphServer> {
  const server = await startFakeHttpServer()
  const state: GraphState = { accounts: [], sentMessages: [] }
  server.app.route('/', createWhatsAppRoutes(state))

  return {
    ...server,
    state,
    addAccount(overrides) {
      const account = buildMetaAccount(overrides)
      state.accounts.push(account)
      return account
    },
    listSentMessages: ({ externalAccountId }) => state.sentMessages.filter(({ account }) => account.externalAccountId === externalAccountId),
    rejectNextSend: (graphCode, subcode) => server.overrideNextResponse('/messages', 400, buildGraphError(graphCode, subcode)),
  }
}
