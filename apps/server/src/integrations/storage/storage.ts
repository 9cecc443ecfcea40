import path from 'node:path'

import { Disk } from 'flydrive'
import { FSDriver } from 'flydrive/drivers/fs'

import type { Config } from '../../config.ts'

const S3_TIMEOUT_MS = 20_000

/** Every key starts with `<businessId>/`, so one prefix holds all files of a business. */
export async function createStorage(config: Config): Promise<Disk> {
  if (!config.S3_BUCKET) {
    return new Disk(new FSDriver({ location: path.resolve(config.STORAGE_DIRECTORY), visibility: 'private' }))
  }
  // The AWS SDK is loaded only when it is used, because of its size in memory.
  const { S3Driver } = await import('flydrive/drivers/s3')
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = config
  return new Disk(new S3Driver({
    bucket: config.S3_BUCKET,
    region: config.S3_REGION,
    endpoint: config.S3_ENDPOINT,
    forcePathStyle: config.S3_ENDPOINT !== undefined,
    credentials: accessKeyId && secretAccessKey ? { accessKeyId, secretAccessKey } : undefined,
    requestHandler: { connectionTimeout: S3_TIMEOUT_MS, socketTimeout: S3_TIMEOUT_MS },
    visibility: 'private',
    supportsACL: false,
  }))
}
