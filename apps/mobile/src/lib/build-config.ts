import Constants from 'expo-constants'
import { z } from 'zod'

const buildConfigSchema = z.object({
  apiUrl: z.url('Set API_URL to the address of the Recado server when building the app'),
  sentryDsn: z.string().optional(),
})

export function readBuildConfig(): z.infer<typeof buildConfigSchema> {
  return buildConfigSchema.parse(Constants.expoConfig?.extra)
}
