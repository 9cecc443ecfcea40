import { TEST_LOGINS } from '../../apps/server/dev/fixtures.ts'

function openEvent(customerName) {
  return ({ page }) => page.getByRole('button', { name: customerName }).click()
}

export const SCENES = [
  { name: 'agenda-day', location: '/agenda' },
  { name: 'agenda-week', location: '/agenda', prepareScene: ({ page, t }) => page.getByRole('tab', { name: t('agenda:modes.week') }).click() },
  { name: 'agenda-empty', location: '/agenda', email: TEST_LOGINS.emptyOwner },
  { name: 'agenda-event', location: '/agenda', prepareScene: openEvent('Renata Cruz') },
  { name: 'agenda-event-pending', location: '/agenda', prepareScene: openEvent('Iván Soto') },
  {
    name: 'agenda-editor',
    location: '/agenda',
    async prepareScene({ page, t, pressButton }) {
      await page.getByRole('button', { name: /15:00$/ }).click()
      await pressButton('First visit')
      await page.getByRole('switch', { name: t('agenda:fields.prepay') }).click()
    },
  },
  {
    name: 'agenda-overlap',
    location: '/agenda',
    async prepareScene({ page, t, pressButton }) {
      await page.getByRole('button', { name: /11:00$/ }).click({ position: { x: 20, y: 10 } })
      await pressButton('First visit')
      await pressButton(t('common:save'))
      await page.getByText(t('agenda:nearestSlots')).waitFor()
      await page.getByRole('button', { name: t('common:save') }).scrollIntoViewIfNeeded()
    },
  },
  { name: 'agenda-hours', location: '/business-hours', prepareScene: ({ t, pressButton }) => pressButton(t('businessHours:addShift', { weekday: t('businessHours:weekdays.monday') })) },
  { name: 'agenda-closed-dates', location: '/business-hours', prepareScene: ({ t, pressButton }) => pressButton(t('businessHours:addClosedDate')) },
  {
    name: 'agenda-chat-card',
    location: '/',
    async prepareScene({ page, t }) {
      await page.getByText('Lucía Ferrer').click()
      await page.getByText(t('agenda:paid'), { exact: true }).last().waitFor()
    },
  },
]
