import { TEST_LOGINS } from '../../apps/server/dev/fixtures.ts'

export const SCENES = [
  { name: 'settings', location: '/settings' },
  { name: 'settings-agent', location: '/settings', email: TEST_LOGINS.demoAgent },
  { name: 'profile-business', location: '/business-profile' },
  { name: 'profile-personal', location: '/personal-profile' },
]
