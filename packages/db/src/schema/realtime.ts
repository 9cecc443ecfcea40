import { bigserial, customType, pgTable } from 'drizzle-orm/pg-core'

import { createTimestampColumn } from './columns.ts'

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' })

/** The Socket.IO adapter passes events that exceed the size limit of NOTIFY through this table. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: createTimestampColumn().defaultNow(),
  payload: bytea(),
})
