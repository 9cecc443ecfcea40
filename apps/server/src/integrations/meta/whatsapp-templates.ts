import { isPositionalName, listTemplateVariables, templateContentSchema } from '@recado/contracts/template-content'
import type { TemplateInput } from '@recado/contracts/templates'
import { z } from 'zod'

import type { ChannelAccess } from './channel-adapter.ts'
import type { GraphClient } from './graph-client.ts'
import { graphNodeSchema } from './graph-client.ts'
import { buildDefinitionComponents } from './template-components.ts'
import type { ProviderTemplate } from './template-schemas.ts'
import { providerTemplateSchema, submissionSchema } from './template-schemas.ts'

export interface HeaderSample {
  /** The Meta app that issued the channel's token. */
  appId: string
  file: File
}

/** Every method throws `GraphError` on refusal and `GraphUnavailableError` on an outage. */
export interface WhatsAppTemplates {
  listTemplates: (access: ChannelAccess) => Promise<ProviderTemplate[]>
  submitTemplate: (access: ChannelAccess, input: TemplateInput, headerSample?: HeaderSample) => Promise<ProviderTemplate>
  deleteTemplate: (access: ChannelAccess, template: Pick<ProviderTemplate, 'externalId' | 'name'>) => Promise<void>
  /** Null for the unlimited tier. */
  fetchDailyRecipientLimit: (access: ChannelAccess) => Promise<number | null>
}

const LIMIT_FIELD = 'whatsapp_business_manager_messaging_limit'

/** A tier has the form `TIER_250`, `TIER_2K` or `TIER_UNLIMITED`. */
function parseTier(tier = ''): number | null {
  return Number(tier.replace('TIER_', '').replace(/K$/, '000')) || null
}

async function uploadHeaderSample(graphClient: GraphClient, access: ChannelAccess, { appId, file }: HeaderSample): Promise<string> {
  const query = { file_name: file.name, file_length: file.size, file_type: file.type }
  const session = await graphClient.sendRequest({ method: 'POST', path: `/${appId}/uploads`, query, access, responseSchema: graphNodeSchema })
  const headers = { Authorization: `OAuth ${access.accessToken}`, file_offset: '0' }
  const upload = await graphClient.sendRequest({
    method: 'POST',
    path: `/${session.id}`,
    headers,
    body: file,
    access,
    responseSchema: z.object({ h: z.string() }),
  })
  return upload.h
}

export function createWhatsAppTemplates(graphClient: GraphClient): WhatsAppTemplates {
  const getPath = (access: ChannelAccess): string => `/${access.businessAccountId}/message_templates`
  return {
    listTemplates(access) {
      const query = { fields: 'id,name,language,status,category,rejected_reason,components' }
      return graphClient.listItems({ path: getPath(access), query, access, responseSchema: providerTemplateSchema })
    },
    async submitTemplate(access, input, headerSample) {
      const { name, language } = input
      const content = templateContentSchema.parse(input)
      const headerHandle = headerSample && await uploadHeaderSample(graphClient, access, headerSample)
      const body = {
        name,
        language,
        category: input.category.toUpperCase(),
        parameter_format: listTemplateVariables(content).every(variable => isPositionalName(variable.name)) ? 'POSITIONAL' : 'NAMED',
        components: buildDefinitionComponents(content, input.examples, headerHandle),
      }
      const { id, status, category } = await graphClient.sendRequest({ method: 'POST', path: getPath(access), body, access, responseSchema: submissionSchema })
      return { externalId: id, name, language, category, content, approval: status, rejectionReason: null, isSupported: true }
    },
    async deleteTemplate(access, { externalId, name }) {
      // Without `hsm_id` Meta deletes the name in every language.
      await graphClient.sendRequest({ method: 'DELETE', path: getPath(access), query: { name, hsm_id: externalId }, access, responseSchema: z.unknown() })
    },
    async fetchDailyRecipientLimit(access) {
      const responseSchema = z.object({ [LIMIT_FIELD]: z.string().optional() })
      const phoneNumber = await graphClient.sendRequest({ path: `/${access.externalAccountId}`, query: { fields: LIMIT_FIELD }, access, responseSchema })
      return parseTier(phoneNumber[LIMIT_FIELD])
    },
  }
}
