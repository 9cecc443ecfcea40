import { Hono } from 'hono'

import type { JsonBody } from '../../api-client.ts'
import type { GraphEnvironment, GraphState, GraphTemplate, MetaAccount } from './graph-state.ts'
import { authenticateGraphRequests, buildGraphError, generateGraphId, storeFile } from './graph-state.ts'

const PAGE_SIZE = 25
const UPLOAD_SIGNATURE = 'ARZqkGCA_uQMxC8nHKI'

export function listAccountTemplates(state: GraphState, { businessAccountId }: Pick<MetaAccount, 'businessAccountId'>): GraphTemplate[] {
  return state.templates.filter(template => template.businessAccountId === businessAccountId)
}

function lacksExample(state: GraphState, { format = 'TEXT', text = '', example }: JsonBody): boolean {
  return format === 'TEXT' ? text.includes('{{') && !example : !state.files.has(example?.header_handle[0])
}

export function createTemplateRoutes(state: GraphState): Hono<GraphEnvironment> {
  const routes = new Hono<GraphEnvironment>()
  const requireToken = authenticateGraphRequests(state)

  routes.get('/:businessAccountId/message_templates', requireToken, (c) => {
    const templates = listAccountTemplates(state, c.var.account)
    const startIndex = Number(c.req.query('after') ?? 0)
    const endIndex = startIndex + PAGE_SIZE
    const paging = { cursors: { after: String(endIndex) }, next: endIndex < templates.length ? c.req.url : undefined }
    return c.json({ data: templates.slice(startIndex, endIndex), paging })
  })

  routes.post('/:businessAccountId/message_templates', requireToken, async (c) => {
    const { name, language, category, components } = await c.req.json<GraphTemplate>()
    const isDuplicate = listAccountTemplates(state, c.var.account).some(template => template.name === name && template.language === language)
    if (isDuplicate || components.some(component => lacksExample(state, component))) {
      return c.json(buildGraphError(100), 400)
    }
    const template = { id: generateGraphId(), businessAccountId: c.var.account.businessAccountId, name, language, category, components, status: 'PENDING' }
    state.templates.push(template)
    state.onTemplateSubmitted?.(template)
    return c.json({ id: template.id, status: 'PENDING', category })
  })

  routes.delete('/:businessAccountId/message_templates', requireToken, (c) => {
    const { name, hsm_id: id } = c.req.query()
    const deletedTemplates = listAccountTemplates(state, c.var.account).filter(template => template.name === name && (!id || template.id === id))
    state.templates = state.templates.filter(template => !deletedTemplates.includes(template))
    return c.json({ success: true })
  })

  routes.post('/:appId/uploads', requireToken, c => c.json({ id: `upload:${generateGraphId()}?sig=${UPLOAD_SIGNATURE}` }))

  routes.post('/:sessionId{upload:\\d+}', authenticateGraphRequests(state, 'OAuth'), async (c) => {
    const isValid = c.req.query('sig') === UPLOAD_SIGNATURE && c.req.header('file_offset') === '0'
    return isValid ? c.json({ h: storeFile(state, new File([await c.req.blob()], 'sample')) }) : c.json(buildGraphError(100), 400)
  })

  return routes
}
