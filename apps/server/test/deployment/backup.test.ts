import { execFileSync } from 'node:child_process'
import { mkdir, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { describe, expect, it, onTestFinished } from 'vitest'

import { createApiClient } from '../api-client.ts'
import { createEmptyDatabase, dropDatabase, generateDatabaseName, getDatabaseUrl, getStorageDirectory } from '../databases.ts'
import { createBusiness } from '../factories/businesses.ts'
import { createConversation, listMessages, sendText } from '../factories/conversations.ts'
import { uploadMedia } from '../factories/media.ts'
import { setUpServer } from '../server-fixture.ts'
import { startServerWithFakes } from '../test-server.ts'

const server = await setUpServer()

/** Runs the commands of docs/operations.md, and starts a server on the restored copy. */
async function backUpAndRestore() {
  const { DATABASE_URL, STORAGE_DIRECTORY } = server.context.config
  const databaseName = generateDatabaseName()
  const restoredDirectory = getStorageDirectory(databaseName)
  const cwd = await mkdtemp(path.join(tmpdir(), 'recado-backup-'))
  await Promise.all([createEmptyDatabase(databaseName), mkdir(STORAGE_DIRECTORY, { recursive: true }), mkdir(restoredDirectory, { recursive: true })])
  onTestFinished(() => Promise.all([dropDatabase(databaseName), rm(cwd, { recursive: true })]))

  execFileSync('pg_dump', ['--format=custom', '--file=recado.dump', DATABASE_URL], { cwd })
  execFileSync('tar', ['-cf', 'files.tar', '-C', STORAGE_DIRECTORY, '.'], { cwd })
  execFileSync('pg_restore', ['--no-owner', `--dbname=${getDatabaseUrl(databaseName)}`, 'recado.dump'], { cwd })
  execFileSync('tar', ['-xf', 'files.tar', '-C', restoredDirectory], { cwd })

  const restoredServer = await startServerWithFakes(server, databaseName, {})
  onTestFinished(restoredServer.stop)
  return restoredServer
}

describe('a restored backup', () => {
  it('has the messages', async () => {
    const { owner, conversation } = await createConversation(server)
    await sendText(owner, conversation, 'Hasta mañana')

    const restoredServer = await backUpAndRestore()

    expect(await listMessages(createApiClient(restoredServer, owner.token), conversation)).toContainEqual(expect.objectContaining({ text: 'Hasta mañana' }))
  })

  it('sends with the stored channel token', async () => {
    const { owner, channel, conversation } = await createConversation(server)
    const restoredServer = await backUpAndRestore()

    await sendText(createApiClient(restoredServer, owner.token), conversation, 'Ya volvimos')
    await restoredServer.runJobs()

    expect(server.meta.listSentMessages(channel)).toContainEqual(expect.objectContaining({ text: 'Ya volvimos' }))
  })

  it('serves the files', async () => {
    const { owner } = await createBusiness(server)
    const media = await uploadMedia(owner, 'Lista de precios')

    const restoredServer = await backUpAndRestore()

    const response = await fetch(`${restoredServer.url}/api/media/${media.id}`, { headers: { Authorization: `Bearer ${owner.token}` } })
    expect(await response.text()).toBe('Lista de precios')
  })
})
