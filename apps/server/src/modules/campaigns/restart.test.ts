import { expect, it, onTestFinished } from 'vitest'

import { createCampaign, createCampaignBusiness } from '../../../test/factories/campaigns.ts'
import { setUpServer } from '../../../test/server-fixture.ts'
import { startServerProcess } from '../../../test/server-process.ts'

const server = await setUpServer()

it('sends only the remainder after the process is killed at the first request', { timeout: 60_000 }, async () => {
  const { owner, channel, template } = await createCampaignBusiness(server)
  const serverProcess = await startServerProcess(server)
  onTestFinished(() => serverProcess.stop('SIGKILL'))
  const processKilled = Promise.withResolvers()
  server.meta.state.onMessageSent = () => processKilled.resolve(serverProcess.stop('SIGKILL'))
  await createCampaign(owner, template)
  await processKilled.promise

  // This replaces the wait for the killed job's heartbeat to expire.
  await server.context.jobQueue.deleteAllJobs()
  await server.runRecurringJob('start-due-campaigns')
  await server.runJobs('send-campaigns')

  expect(server.meta.listSentMessages(channel).map(({ recipientId }) => recipientId).sort()).toEqual(['525555550101', '525555550102', '525555550103'])
})
