import { onTestFinished } from 'vitest'

import type { TestServer } from '../test-server.ts'

/** Until the test ends, PostgreSQL refuses to write a row of `tableName` that matches the SQL `condition`. */
export async function rejectWrites({ context: { pool } }: TestServer, tableName: string, condition: string): Promise<void> {
  await pool.query(`alter table ${tableName} add constraint injected_fault check (not (${condition})) not valid`)
  onTestFinished(async () => {
    await pool.query(`alter table ${tableName} drop constraint injected_fault`)
  })
}
