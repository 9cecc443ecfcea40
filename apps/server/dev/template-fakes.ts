import { setTimeout } from 'node:timers/promises'

import { channels, templates } from '@recado/db/schema'
import { eq } from 'drizzle-orm'

import type { ServerContext } from '../src/infrastructure/context.ts'
import { buildDefinitionComponents } from '../src/integrations/meta/template-components.ts'
import type { FakeServices } from '../test/fakes/fake-services.ts'
import type { GraphTemplate } from '../test/fakes/meta/graph-state.ts'
import { postTemplateReview } from '../test/fakes/meta/template-reviews.ts'

const REVIEW_DELAY_MS = 3000

/** The fake Graph server keeps its templates in memory, so each start copies them from the database. */
export async function restoreGraphTemplates(context: ServerContext, { meta }: FakeServices): Promise<void> {
  const rows = await context.database
    .select({ template: templates, channel: channels })
    .from(templates)
    .innerJoin(channels, eq(channels.id, templates.channelId))
  meta.state.templates = rows.map(({ template, channel }) => ({
    id: template.externalId,
    businessAccountId: channel.businessAccountId ?? '',
    name: template.name,
    language: template.language,
    category: template.category.toUpperCase(),
    status: template.approval.toUpperCase(),
    rejected_reason: template.rejectionReason ?? 'NONE',
    components: buildDefinitionComponents(template.content, {}),
  }))
}

/** Stands in for Meta's review: it rejects a template whose name contains "reject", and approves any other. */
export function reviewSubmittedTemplates({ config, logger }: ServerContext, { meta }: FakeServices): void {
  function scheduleReview(template: GraphTemplate): void {
    const review = template.name.includes('reject') ? { event: 'REJECTED', reason: 'INVALID_FORMAT' } : { event: 'APPROVED' }
    setTimeout(REVIEW_DELAY_MS)
      .then(() => postTemplateReview({ url: config.PUBLIC_URL }, template, review))
      .catch(error => logger.warn({ error }, 'Posting a stand-in template webhook failed'))
  }

  meta.state.onTemplateSubmitted = scheduleReview
  meta.state.templates.filter(template => template.status === 'PENDING').forEach(scheduleReview)
}
