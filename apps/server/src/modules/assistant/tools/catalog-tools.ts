import type { Item } from '@recado/contracts/catalog'
import { idSchema } from '@recado/contracts/common'
import { listWords } from '@recado/contracts/text'
import { z } from 'zod'

import { ApiError } from '../../../http/errors.ts'
import type { ServerContext } from '../../../infrastructure/context.ts'
import type { ResponderTool } from '../../../integrations/ai/responder.ts'
import { getItem, listItems } from '../../catalog/items.ts'
import { addItemSource, MAX_ITEM_SOURCE_COUNT } from '../record-sources.ts'
import type { ReplySession } from '../reply-session.ts'
import { defineTool, recordAction } from './define-tool.ts'

const MIN_KEYWORD_LENGTH = 3
const MAX_IMAGE_COUNT = 3

/** The items that match all of `query` come first, then those that match one of its words. */
async function searchItems(context: ServerContext, businessId: string, query: string): Promise<Item[]> {
  const itemById = new Map<string, Item>()
  for (const search of new Set([query, ...listWords(query).filter(word => word.length >= MIN_KEYWORD_LENGTH)])) {
    const { items } = await listItems(context, businessId, { search, active: true, limit: MAX_ITEM_SOURCE_COUNT })
    items.forEach(item => itemById.set(item.id, item))
  }
  return [...itemById.values()].slice(0, MAX_ITEM_SOURCE_COUNT)
}

function describeItem(session: ReplySession, item: Item): object {
  return { ...addItemSource(session, item), stock: item.stock, durationMin: item.durationMin, hasImage: item.imageKeys.length > 0 }
}

export function createSearchCatalogTool(context: ServerContext, session: ReplySession): ResponderTool {
  return defineTool(context, session, {
    name: 'searchCatalog',
    description: 'Find products and services with their current price and stock. '
      + `It matches words in the language ${session.business.locale}. An empty query lists the first items.`,
    inputSchema: z.object({ query: z.string().max(100) }),
    async execute({ query }) {
      const items = await searchItems(context, session.business.id, query)
      return { items: items.map(item => describeItem(session, item)) }
    },
  })
}

export function createSendItemImageTool(context: ServerContext, session: ReplySession): ResponderTool {
  return defineTool(context, session, {
    name: 'sendItemImage',
    description: `Send the photo of a catalog item with your reply, for at most ${MAX_IMAGE_COUNT} items.`,
    inputSchema: z.object({ itemId: idSchema }),
    async execute({ itemId }) {
      const { name, active, imageKeys: [imageKey] } = await getItem(context, session.business.id, itemId)
      if (!active || !imageKey) {
        throw new ApiError('not_found', `Item ${itemId} is inactive or has no image`)
      }
      if (session.actions.filter(action => action.type === 'sendItemImage' && action.imageKey !== imageKey).length >= MAX_IMAGE_COUNT) {
        throw new ApiError('forbidden', `A reply has at most ${MAX_IMAGE_COUNT} images`)
      }
      // The image is stored with the reply, so a discarded draft sends none.
      recordAction(session, { type: 'sendItemImage', itemName: name, imageKey })
      return { isAttached: true }
    },
  })
}
