import { channels } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { enqueueJob } from '../../infrastructure/jobs.ts'
import { isAuthorizationError } from '../../integrations/meta/graph-client.ts'
import { getChannelAccess } from './channel-secrets.ts'
import { markChannelError } from './channel-status.ts'
import { getChannel } from './channels.ts'
import type { ChannelJob } from './queues.ts'
import { CHANNEL_CHECK_QUEUE } from './queues.ts'

export async function enqueueChannelChecks(context: ServerContext): Promise<void> {
  const jobs = await context.database.select({ businessId: channels.businessId, channelId: channels.id }).from(channels).where(eq(channels.status, 'connected'))
  for (const job of jobs) {
    await enqueueJob(context, CHANNEL_CHECK_QUEUE, job)
  }
}

/** Finds an expired token on a channel that sends nothing, and renews the subscription that Meta ends after an hour of failed webhooks. */
export async function checkChannel(context: ServerContext, { businessId, channelId }: ChannelJob): Promise<void> {
  const channel = await getChannel(context, businessId, channelId)
  if (channel.status !== 'connected') {
    return
  }
  try {
    await context.integrations.channelAdapters[channel.kind].connectAccount(getChannelAccess(context, channel))
  }
  catch (error) {
    if (!isAuthorizationError(error)) {
      throw error
    }
    await markChannelError(context, channel)
  }
}
