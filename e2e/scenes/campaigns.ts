import { TEST_LOGINS } from '../../apps/server/dev/fixtures.ts'

const LIST_LOCATION = '/crm?section=campaigns'

function pressTexts(...texts) {
  return async ({ page }) => {
    for (const text of texts) {
      await page.getByText(text, { exact: true }).filter({ visible: true }).last().click()
    }
  }
}

async function fillCampaign({ page, t }) {
  const variable = t('templates:variables.body', { name: '1' })
  await page.getByRole('button', { name: t('templates:template') }).click()
  await pressTexts('Follow up', t('campaigns:fixedText'), t('campaigns:fields.firstName'))({ page })
  await page.getByLabel(t('campaigns:fallbackLabel', { variable })).fill('there')
  await pressTexts('newsletter 7')({ page })
}

export const SCENES = [
  { name: 'campaigns-list', location: LIST_LOCATION },
  { name: 'campaigns-list-empty', location: LIST_LOCATION, email: TEST_LOGINS.emptyOwner },
  { name: 'campaigns-detail', location: LIST_LOCATION, prepareScene: pressTexts('Free shaker') },
  { name: 'campaigns-draft', location: LIST_LOCATION, prepareScene: pressTexts('Spring workshop') },
  { name: 'campaigns-detail-stopped', location: LIST_LOCATION, prepareScene: pressTexts('Workshop follow-up') },
  { name: 'campaigns-chat', location: LIST_LOCATION, prepareScene: pressTexts('Free shaker', 'Bernardo Gil') },
  { name: 'campaigns-editor', location: '/campaign-editor', prepareScene: fillCampaign },
  {
    name: 'campaigns-editor-review',
    location: '/campaign-editor',
    async prepareScene(scene) {
      await fillCampaign(scene)
      await scene.pressButton(scene.t('campaigns:review'))
      await scene.page.getByText(scene.t('campaigns:sendNow')).waitFor()
    },
  },
  { name: 'templates-list', location: '/templates' },
  { name: 'templates-rejected', location: '/templates', prepareScene: pressTexts('Weekend sale') },
  {
    name: 'templates-editor',
    location: '/templates',
    async prepareScene({ page, t }) {
      await pressTexts('Monthly offer', t('templates:duplicate'))({ page })
      await page.getByText(t('templates:bodyHint')).evaluate(element => element.parentElement.scrollIntoView())
    },
  },
  {
    name: 'templates-picker',
    location: '/',
    async prepareScene({ page, t, pressButton }) {
      await pressButton(t('inbox:compose'))
      await pressTexts('Adriana Peña', 'Monthly offer')({ page })
      await page.getByLabel(t('templates:variables.body', { name: '“name”' })).fill('Adriana')
    },
  },
]
