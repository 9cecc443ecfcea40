import { StartupError } from '../config.ts'

interface Service {
  stop: () => Promise<void>
}

/** Starts a service, then stops it and exits on the first SIGINT or SIGTERM. */
export async function runUntilSignal(startService: () => Promise<Service>): Promise<never> {
  try {
    const service = await startService()
    // The listeners stay registered: npm forwards a signal that the terminal has already sent.
    await new Promise((resolve) => {
      process.on('SIGINT', resolve)
      process.on('SIGTERM', resolve)
    })
    await service.stop()
    process.exit(0)
  }
  catch (error) {
    console.error(error instanceof StartupError ? error.message : error)
    process.exit(1)
  }
}
