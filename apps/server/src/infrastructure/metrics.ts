import type { PgBoss, QueueResult } from 'pg-boss'
import { Counter, Gauge, Histogram, Registry } from 'prom-client'

export interface ServerMetrics {
  registry: Registry
  requestDuration: Histogram<'method' | 'route' | 'status'>
  jobErrors: Counter<'queue'>
}

/** Queue gauges describe the shared database, so every process reports the same values. */
export function createMetrics(jobQueue: PgBoss): ServerMetrics {
  const registry = new Registry()

  function registerQueueGauge(name: string, help: string, getCount: (queue: QueueResult) => number): void {
    registry.registerMetric(new Gauge({
      name,
      help,
      labelNames: ['queue'],
      registers: [],
      async collect() {
        for (const queue of await jobQueue.getQueues()) {
          this.set({ queue: queue.name }, getCount(queue))
        }
      },
    }))
  }

  registerQueueGauge('recado_queued_jobs', 'Jobs that wait in a queue', queue => queue.queuedCount)
  registerQueueGauge('recado_failed_jobs', 'Retained jobs that failed their last attempt', queue => queue.failedCount)
  return {
    registry,
    requestDuration: new Histogram({
      name: 'recado_request_duration_seconds',
      help: 'Duration of HTTP requests',
      labelNames: ['method', 'route', 'status'],
      registers: [registry],
    }),
    jobErrors: new Counter({ name: 'recado_job_errors_total', help: 'Job attempts that threw an error', labelNames: ['queue'], registers: [registry] }),
  }
}
