import type { CampaignVariables } from '@recado/contracts/campaign-variables'
import type { CampaignFields, CampaignInput } from '@recado/contracts/campaigns'
import { listTemplateVariables } from '@recado/contracts/template-content'
import type { Template } from '@recado/contracts/templates'
import type { Control } from 'react-hook-form'

export type CampaignControl = Control<CampaignFields, unknown, CampaignInput>

export const INITIAL_CAMPAIGN_FIELDS: CampaignFields = {
  name: '',
  templateId: '',
  mediaKey: null,
  variables: {},
  audience: { tags: [], categories: [] },
  scheduledAt: null,
}

export function buildEmptyVariables(template: Template): CampaignVariables {
  return Object.fromEntries(listTemplateVariables(template).map(({ key }) => [key, { field: null, text: '' }]))
}
