import type { CampaignVariables } from '@recado/contracts/campaign-variables'
import type { Campaign, CampaignFields, CampaignInput } from '@recado/contracts/campaigns'
import { listTemplateVariables } from '@recado/contracts/template-content'
import type { Template } from '@recado/contracts/templates'
import type { Control } from 'react-hook-form'

export type CampaignControl = Control<CampaignFields, unknown, CampaignInput>

const EMPTY_FIELDS: CampaignFields = {
  name: '',
  templateId: '',
  mediaKey: null,
  variables: {},
  audience: { tags: [], categories: [] },
  scheduledAt: null,
}

export function buildCampaignFields(draft: Campaign | undefined): CampaignFields {
  if (!draft) {
    return EMPTY_FIELDS
  }
  const { name, templateId, mediaKey, variables, audience, scheduledAt } = draft
  return { name, templateId: templateId ?? '', mediaKey, variables, audience, scheduledAt }
}

export function buildEmptyVariables(template: Template): CampaignVariables {
  return Object.fromEntries(listTemplateVariables(template).map(({ key }) => [key, { field: null, text: '' }]))
}
