import type { Locale } from '@recado/contracts/businesses'
import { MAX_MESSAGE_TEXT_LENGTH } from '@recado/contracts/messages'
import type { MediaRow, MessageRow } from '@recado/db/schema'
import { messages } from '@recado/db/schema'
import { and, eq } from 'drizzle-orm'

import type { ServerContext } from '../../infrastructure/context.ts'
import { tryConsumeRateLimit } from '../../infrastructure/rate-limits.ts'
import { runInTransaction } from '../../infrastructure/transactions.ts'
import { getBusiness } from '../businesses/businesses.ts'
import type { MessageJob } from '../conversations/queues.ts'
import { saveTranscript } from '../conversations/transcripts.ts'
import { resizeImage } from '../media/images.ts'
import { getMedia, readMediaBytes } from '../media/media.ts'
import { getCustomerText } from './dialogue.ts'
import { handOffToMembers } from './handoff.ts'
import { containsHandoffKeyword } from './handoff-keywords.ts'
import { getAssistantProfile } from './profile.ts'

const MAX_IMAGE_EDGE = 1280
// Interpretation uses no quota, so this bounds what one sender can cost the operator.
const INTERPRETATION_LIMIT = { name: 'interpret-media', maxCount: 60, windowSeconds: 60 * 60 }

/** The transcript of audio or the description of an image. Null when the model fails or finds nothing. */
export async function interpretMedia(context: ServerContext, media: MediaRow, locale: Locale): Promise<string | null> {
  const { transcriber, describer } = context.integrations
  try {
    const bytes = await readMediaBytes(context, media)
    const text = media.kind === 'audio'
      ? await transcriber.transcribeAudio(bytes)
      : await describer.describeImage({ bytes: await resizeImage(bytes, MAX_IMAGE_EDGE), mime: 'image/jpeg', purpose: 'message', locale })
    return text.slice(0, MAX_MESSAGE_TEXT_LENGTH).toWellFormed() || null
  }
  catch (error) {
    context.logger.warn({ error, mediaId: media.id }, 'Interpreting media failed')
    return null
  }
}

async function interpretAttachment(context: ServerContext, { businessId, conversationId, mediaKey }: MessageRow): Promise<string | null> {
  if (!mediaKey || await tryConsumeRateLimit(context, INTERPRETATION_LIMIT, conversationId) > 0) {
    return null
  }
  const { locale } = await getBusiness(context, businessId)
  return interpretMedia(context, await getMedia(context, businessId, mediaKey), locale)
}

/** Runs in human mode too, so that members can read a voice note. */
export async function interpretMessage(context: ServerContext, job: MessageJob): Promise<void> {
  const { businessId, conversationId, messageId } = job
  const [message] = await context.database.select().from(messages).where(and(eq(messages.businessId, businessId), eq(messages.id, messageId)))
  if (message?.transcriptStatus !== 'pending') {
    return
  }
  const transcript = await interpretAttachment(context, message)
  const { handoffKeywords } = await getAssistantProfile(context, businessId)
  await runInTransaction(context, async (transactionContext) => {
    if (containsHandoffKeyword(getCustomerText({ ...message, transcript }), handoffKeywords)) {
      await handOffToMembers(transactionContext, businessId, conversationId, 'keyword')
    }
    await saveTranscript(transactionContext, job, transcript)
  })
}
