// A test server in a child process, which the phone app's Jest tests control over IPC.
import { readdir } from 'node:fs/promises'

import { reviveApiClients } from './api-client.ts'
import { startTestServer } from './test-server.ts'

const server = await startTestServer({ shouldRunJobs: true })

const factoryFileNames = await readdir(new URL('factories', import.meta.url))
const factories = Object.assign({}, ...await Promise.all(factoryFileNames.map(fileName => import(`./factories/${fileName}`))))

const COMMANDS = {
  runFactory: (name, parameters) => factories[name](server, ...parameters),
  callMethod: (path, parameters) => path.split('.').reduce((owner, key) => owner[key], server)(...parameters),
}

process.on('message', async ({ id, command, name, parameters }) => {
  try {
    process.send({ id, result: await COMMANDS[command](name, reviveApiClients(server, parameters)) })
  }
  catch (error) {
    process.send({ id, errorMessage: `${name} failed: ${error.stack}` })
  }
})
process.once('disconnect', async () => {
  await server.stop()
  process.exit(0)
})
process.send({ url: server.url })
