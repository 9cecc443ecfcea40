import type { TestServer } from './test-server.ts'

export async function listStoredFiles({ context: { integrations } }: TestServer, businessId: string): Promise<string[]> {
  const { objects } = await integrations.storage.listAll(businessId, { recursive: true })
  return [...objects].flatMap(object => object.isFile ? object.key : [])
}
