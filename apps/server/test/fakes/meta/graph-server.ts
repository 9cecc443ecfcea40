import type { FakeHttpServer } from '../http-server.ts'
import { startFakeHttpServer } from '../http-server.ts'
import type { GraphState, MetaAccount, SentMessage } from './graph-state.ts'
import { buildGraphError, buildMetaAccount, generateGraphId, storeFile } from './graph-state.ts'
import { createLoginRoutes } from './login-routes.ts'
import { createMessengerRoutes } from './messenger-routes.ts'
import { createNodeRoutes } from './node-routes.ts'
import { createTemplateRoutes } from './template-routes.ts'
import { createWhatsAppRoutes } from './whatsapp-routes.ts'

export interface FakeGraphServer extends FakeHttpServer {
  state: GraphState
  addAccount: (overrides?: Partial<MetaAccount>) => MetaAccount
  /** A file that a customer sent. WhatsApp webhooks name it by `id`, and the others by `url`. */
  addFile: (bytes: Uint8Array) => { id: string, url: string }
  /** The code of a finished login that granted `accounts`. */
  createLoginCode: (accounts: MetaAccount[]) => string
  /** Oldest first. */
  listSentMessages: (account: { externalAccountId: string }) => SentMessage[]
  rejectNextSend: (graphCode: number, subcode?: number) => void
}

export async function startFakeGraphServer(): Promise<FakeGraphServer> {
  const server = await startFakeHttpServer()
  const state: GraphState = { accounts: [], templates: [], sentMessages: [], files: new Map(), profileNames: new Map(), accountsByLoginCode: new Map() }
  server.app.route('/', createLoginRoutes(state))
  server.app.route('/', createMessengerRoutes(state))
  server.app.route('/', createWhatsAppRoutes(state))
  server.app.route('/', createTemplateRoutes(state))
  server.app.route('/', createNodeRoutes(state))

  return {
    ...server,
    state,
    addAccount(overrides) {
      const account = buildMetaAccount(overrides)
      state.accounts.push(account)
      return account
    },
    addFile(bytes) {
      const id = storeFile(state, new File([bytes], 'file'))
      return { id, url: `${server.url}/cdn/${id}` }
    },
    createLoginCode(accounts) {
      const code = generateGraphId()
      state.accountsByLoginCode.set(code, accounts)
      return code
    },
    listSentMessages: ({ externalAccountId }) => state.sentMessages.filter(({ account }) => account.externalAccountId === externalAccountId),
    rejectNextSend: (graphCode, subcode) => server.overrideNextResponse('/messages', 400, buildGraphError(graphCode, subcode)),
  }
}
