import type { Statistics } from '@recado/contracts/crm'
import { MIN_INSIGHT_CONVERSATION_COUNT } from '@recado/contracts/crm'

import type { ApiClient } from '../api-client.ts'
import { requireSuccess } from '../api-client.ts'
import type { TestServer } from '../test-server.ts'
import type { ConnectedBusiness, ConnectedBusinessOptions } from './channels.ts'
import { createConnectedBusiness } from './channels.ts'
import { receiveText } from './conversations.ts'

export async function getStatistics(owner: ApiClient, periodDays = 7): Promise<Statistics> {
  return requireSuccess(owner.get(`/api/statistics?periodDays=${periodDays}`))
}

/** A business with just enough conversations for an insight, each from a customer named "Rosa Quintero". */
export async function createActiveBusiness(server: TestServer, options?: ConnectedBusinessOptions): Promise<ConnectedBusiness> {
  const connectedBusiness = await createConnectedBusiness(server, options)
  for (let index = 0; index < MIN_INSIGHT_CONVERSATION_COUNT; index++) {
    await receiveText(server, { channel: connectedBusiness.channel, from: `521555555020${index}`, name: 'Rosa Quintero', text: 'Hola, soy Rosa' })
  }
  return connectedBusiness
}
