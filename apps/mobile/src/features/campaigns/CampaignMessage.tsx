import { resolveVariables } from '@recado/contracts/campaign-variables'
import type { Campaign } from '@recado/contracts/campaigns'
import { renderTemplate } from '@recado/contracts/template-content'
import type { ReactNode } from 'react'

import { TemplatePreview } from '@/features/templates/TemplatePreview'

export function CampaignMessage({ campaign: { content, variables, mediaKey } }: { campaign: Campaign }): ReactNode {
  return <TemplatePreview content={renderTemplate(content, resolveVariables(variables))} mediaKey={mediaKey} />
}
