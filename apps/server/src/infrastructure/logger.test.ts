import { DrizzleQueryError } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'

import { createLogger } from './logger.ts'

function captureLogLine(error) {
  const lines = []
  createLogger('error', { write: line => lines.push(line) }).error({ error }, 'Request failed')
  return lines[0]
}

describe('logger', () => {
  it('logs the SQL of a failed query without its parameters', () => {
    const line = captureLogLine(new DrizzleQueryError('insert into messages values ($1)', ['private text'], new Error('timeout')))

    expect(line).toContain('insert into messages')
    expect(line).not.toContain('private text')
  })

  it('omits the extra properties of a library error', () => {
    const line = captureLogLine(Object.assign(new Error('Request failed'), { requestBody: 'private text' }))

    expect(line).not.toContain('private text')
  })
})
