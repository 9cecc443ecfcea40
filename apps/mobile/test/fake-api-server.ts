import { once } from 'node:events'
import { createServer } from 'node:http'

// Jest resolves packages with React Native's export conditions, which select the browser stub of `ws`.
const { Server } = process.getBuiltinModule('node:module').createRequire(__filename)('socket.io')

/** An HTTP server with canned responses, and a Socket.IO server that emits what a test asks for. */
export async function startFakeApiServer() {
  const requests = []
  const responses = new Map()
  const httpServer = createServer((request, response) => {
    requests.push(request)
    const { status, body } = responses.get(request.url.split('?')[0]) ?? { status: 404, body: { code: 'not_found', message: request.url } }
    response.writeHead(status, { 'Content-Type': 'application/json', 'Connection': 'close' }).end(JSON.stringify(body))
  })
  const io = new Server(httpServer)
  await once(httpServer.listen(0, '127.0.0.1'), 'listening')

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    io,
    requests,
    setResponse: (path, status, body) => responses.set(path, { status, body }),
    stop: () => io.close(),
  }
}
