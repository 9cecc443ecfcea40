import { ITEM_KINDS } from '@recado/contracts/catalog'
import { sql } from 'drizzle-orm'
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { createBusinessIdColumn } from './businesses.ts'
import { createIdColumn, createMoneyColumn, createTimestampColumn } from './columns.ts'

export const items = pgTable('items', {
  id: createIdColumn(),
  businessId: createBusinessIdColumn(),
  name: text().notNull(),
  description: text().notNull().default(''),
  price: createMoneyColumn().notNull(),
  currency: text().notNull(),
  imageKeys: uuid().array().notNull().default([]),
  kind: text({ enum: ITEM_KINDS }).notNull().default('product'),
  stock: integer(),
  active: boolean().notNull().default(true),
  durationMin: integer(),
  isOnline: boolean().notNull().default(false),
  isPrepaid: boolean().notNull().default(false),
  location: text(),
  videoLink: text(),
  sortName: text().notNull().generatedAlwaysAs(sql`normalize_search_text(name)`),
  searchText: text().notNull().generatedAlwaysAs(sql`normalize_search_text(name || ' ' || description)`),
  createdAt: createTimestampColumn().notNull(),
}, table => [
  check('items_stock_not_negative', sql`${table.stock} >= 0`),
  index('items_list').on(table.businessId, table.sortName, table.id),
  index('items_search').using('gin', table.businessId, table.searchText.op('gin_trgm_ops')),
  index('items_image_keys').using('gin', table.imageKeys),
])
export type ItemRow = typeof items.$inferSelect

/** The media that were uploaded for the catalog. Only these can appear in `items.imageKeys`. */
export const itemImages = pgTable('item_images', {
  mediaId: uuid().primaryKey(),
  businessId: createBusinessIdColumn(),
  createdAt: createTimestampColumn().notNull(),
}, table => [index('item_images_business').on(table.businessId)])
