import { TEST_LOGINS } from '../../apps/server/dev/fixtures.ts'

export const SCENES = [
  { name: 'inbox' },
  { name: 'inbox-empty', email: TEST_LOGINS.emptyOwner },
  { name: 'inbox-filter', prepareScene: ({ t, pressButton }) => pressButton(t('inbox:filters.channel')) },
  { name: 'chat', prepareScene: ({ pressButton }) => pressButton(/Lucía Ferrer/) },
]
