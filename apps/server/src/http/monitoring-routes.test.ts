import { describe, expect, it } from 'vitest'

import { createApiClient } from '../../test/api-client.ts'
import { setUpServer } from '../../test/server-fixture.ts'

const METRICS_TOKEN = 'metrics-token-0123456789'
const server = await setUpServer({ environment: { METRICS_TOKEN } })

describe('metrics', () => {
  it('refuses a request without the token', async () => {
    expect(await createApiClient(server).get('/metrics')).toMatchObject({ status: 401 })
  })

  it('counts requests by route pattern', async () => {
    await createApiClient(server).get('/health')

    const { body } = await createApiClient(server, METRICS_TOKEN).get('/metrics')

    expect(body).toContain('recado_request_duration_seconds_count{method="GET",route="/health",status="200"} 1')
  })

  it.each(['recado_queued_jobs', 'recado_failed_jobs'])('reports %s by queue', async (metricName) => {
    const { body } = await createApiClient(server, METRICS_TOKEN).get('/metrics')

    expect(body).toContain(`${metricName}{queue="deliver-messages"} 0`)
  })
})
