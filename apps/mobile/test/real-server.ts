import { fork } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { EventEmitter, once } from 'node:events'
import path from 'node:path'

import { reviveApiClients } from '../../server/test/api-client'

/** Runs the real server, with its job workers, PostgreSQL and fake providers, for the tests of one file. */
export function setUpRealServer() {
  const replies = new EventEmitter()
  let serverProcess

  const server = {
    url: '',
    /** Calls a function of `apps/server/test/factories` whose first parameter is the server. */
    runFactory: (name, ...parameters) => sendCommand('runFactory', name, parameters),
    /** Calls a method of the test server by its path, such as `clock.advanceTime`. */
    callMethod: (methodPath, ...parameters) => sendCommand('callMethod', methodPath, parameters),
  }

  async function sendCommand(command, name, parameters) {
    if (!serverProcess.connected) {
      throw new Error(`Cannot run ${name}: the server process has exited`)
    }
    const id = randomUUID()
    serverProcess.send({ id, command, name, parameters })
    const [{ result, errorMessage }] = await once(replies, id)
    if (errorMessage) {
      throw new Error(errorMessage)
    }
    return reviveApiClients(server, result)
  }

  beforeAll(async () => {
    serverProcess = fork(path.join(__dirname, '../../server/test/remote-control.ts'), { execArgv: [] })
    const { url } = await new Promise((resolve, reject) => {
      serverProcess.once('message', resolve).once('exit', exitCode => reject(new Error(`The server exited with code ${exitCode}`)))
    })
    server.url = url
    serverProcess.on('message', reply => replies.emit(reply.id, reply))
  })

  afterEach(async () => {
    await server.callMethod('clock.resetState')
    await server.callMethod('resetState')
  })

  afterAll(async () => {
    if (serverProcess.connected) {
      serverProcess.disconnect()
      await once(serverProcess, 'exit')
    }
  })

  return server
}
