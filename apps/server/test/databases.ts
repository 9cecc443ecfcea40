import { randomBytes } from 'node:crypto'
import { rm } from 'node:fs/promises'
import path from 'node:path'

import pg from 'pg'

import { connectClient } from '../src/infrastructure/database.ts'

/** The development database. Tests create databases of their own on the same PostgreSQL server. */
export const DEVELOPMENT_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/recado_dev'
export const DEVELOPMENT_DATABASE_NAME = decodeURIComponent(new URL(DEVELOPMENT_DATABASE_URL).pathname.slice(1))

/** Each development or test database has a directory of its own for the files that its rows refer to. */
export function getStorageDirectory(databaseName: string): string {
  return path.join(import.meta.dirname, '../../../.data/databases', databaseName)
}

export function generateDatabaseName(purpose: 'test' | 'template' = 'test'): string {
  return `recado_${purpose}_${randomBytes(6).toString('hex')}`
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL)
  url.pathname = databaseName
  return url.href
}

async function runMaintenanceQuery(text: string, values?: string[]): Promise<pg.QueryResult> {
  const client = await connectClient(getDatabaseUrl('postgres'))
  try {
    return await client.query(text, values)
  }
  finally {
    await client.end()
  }
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const { rows } = await runMaintenanceQuery('select 1 from pg_database where datname = $1', [databaseName])
  return rows.length > 0
}

export async function createEmptyDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(`create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`)
}

export async function cloneDatabase(templateName: string, databaseName: string): Promise<void> {
  await runMaintenanceQuery(`create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)}`)
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`)
  await rm(getStorageDirectory(databaseName), { recursive: true, force: true })
}
