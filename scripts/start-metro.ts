// Starts Metro for a development build on a phone, which reaches the API at this computer's LAN address.
import { spawnSync } from 'node:child_process'
import { networkInterfaces } from 'node:os'

const lanAddress = Object.values(networkInterfaces()).flat().find(address => address?.family === 'IPv4' && !address.internal)?.address
const apiUrl = process.env.API_URL || `http://${lanAddress ?? 'localhost'}:${process.env.PORT || 3000}`

console.log(`Development builds use the API at ${apiUrl}`)
const { status } = spawnSync('npx expo start --dev-client --port 8081', {
  cwd: new URL('../apps/mobile', import.meta.url),
  env: { ...process.env, API_URL: apiUrl },
  shell: true,
  stdio: 'inherit',
})
process.exitCode = status ?? 0
