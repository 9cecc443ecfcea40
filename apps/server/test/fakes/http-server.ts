import { createServer } from 'node:http'

import type { HttpBindings } from '@hono/node-server'
import { getRequestListener } from '@hono/node-server'
import type { MiddlewareHandler } from 'hono'
import { Hono } from 'hono'

import { closeHttpServer, listenOnPort } from '../../src/http/listener.ts'
import type { Barrier } from './barrier.ts'
import { createBarrier } from './barrier.ts'

type Interceptor = MiddlewareHandler<{ Bindings: HttpBindings }>

interface Outage {
  countRequests: () => number
  end: () => void
}

/** A loopback server with fault injection. A fault with a `pathSuffix` applies once, to the next request whose path ends with it. */
export interface FakeHttpServer {
  url: string
  /** The fake of a provider adds its routes here before the first request. */
  app: Hono<{ Bindings: HttpBindings }>
  /** Responds without handling the request. */
  overrideNextResponse: (pathSuffix: string, status: number, body: unknown) => void
  /** Handles the request and delays its response until the barrier is released. */
  holdNextResponse: (pathSuffix: string) => Barrier
  /** Handles the request and closes the connection without a response. */
  dropNextResponse: (pathSuffix: string) => void
  /** Handles the request and sends response headers, but never ends the body. */
  stallNextResponseBody: (pathSuffix: string) => void
  /** Responds to every request without handling it, until the outage ends. */
  startOutage: (status: number, body?: object) => Outage
  /** Handles every request and delays its response until `waitForRelease` resolves. */
  delayResponses: (waitForRelease: () => Promise<void>) => void
  resetState: () => void
  stop: () => Promise<void>
}

export async function startFakeHttpServer(): Promise<FakeHttpServer> {
  let faults: { pathSuffix: string, interceptor: Interceptor }[] = []
  let persistentFault: Interceptor | undefined
  const app = new Hono<{ Bindings: HttpBindings }>()
  app.use(async (c, next) => {
    const fault = faults.find(({ pathSuffix }) => c.req.path.endsWith(pathSuffix))
    faults = faults.filter(otherFault => otherFault !== fault)
    const interceptor = fault?.interceptor ?? persistentFault
    return interceptor ? interceptor(c, next) : next()
  })
  const server = createServer(getRequestListener(app.fetch))
  const port = await listenOnPort(server, 0, '127.0.0.1')

  function addFault(pathSuffix: string, interceptor: Interceptor): void {
    faults.push({ pathSuffix, interceptor })
  }

  return {
    url: `http://127.0.0.1:${port}`,
    app,
    overrideNextResponse: (pathSuffix, status, body) => addFault(pathSuffix, async () => Response.json(body, { status })),
    holdNextResponse(pathSuffix) {
      const barrier = createBarrier()
      addFault(pathSuffix, (_c, next) => next().then(barrier.waitForRelease))
      return barrier
    },
    dropNextResponse: pathSuffix => addFault(pathSuffix, async (c, next) => {
      await next()
      c.env.incoming.socket.destroy()
    }),
    stallNextResponseBody: pathSuffix => addFault(pathSuffix, async (c, next) => {
      await next()
      c.res = new Response(new ReadableStream({ start: controller => controller.enqueue(Buffer.from('{')) }))
    }),
    startOutage(status, body = {}) {
      let requestCount = 0
      persistentFault = async () => {
        requestCount++
        return Response.json(body, { status })
      }
      return {
        countRequests: () => requestCount,
        end() {
          persistentFault = undefined
        },
      }
    },
    delayResponses(waitForRelease) {
      persistentFault = (_c, next) => next().then(waitForRelease)
    },
    resetState() {
      faults = []
      persistentFault = undefined
    },
    stop: () => closeHttpServer(server, 0),
  }
}
