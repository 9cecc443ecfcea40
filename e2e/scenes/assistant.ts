import { TEST_LOGINS } from '../../apps/server/dev/fixtures.ts'

async function sendMessages({ page, t, pressButton }, texts) {
  for (const text of texts) {
    await page.getByLabel(t('chat:message'), { exact: true }).fill(text)
    await pressButton(t('chat:send'))
  }
  await page.getByText(t('simulator:actions.title')).last().waitFor()
}

async function askQuestions(scene) {
  await sendMessages(scene, ['What are your hours?', 'Is there parking?', 'I want a human'])
}

async function openSources(scene) {
  await askQuestions(scene)
  await scene.pressButton(/Guidelines/)
}

export const SCENES = [
  { name: 'assistant-profile', location: '/settings', prepareScene: ({ t, pressButton }) => pressButton(t('settings:links.assistantProfile')) },
  { name: 'assistant-profile-end', location: '/assistant-profile', prepareScene: ({ page, t }) => page.getByRole('button', { name: t('common:save') }).scrollIntoViewIfNeeded() },
  { name: 'assistant-requirements', location: '/assistant-profile', email: TEST_LOGINS.emptyOwner, prepareScene: ({ page, t }) => page.getByText(t('assistant:requirements.paymentProvider')).scrollIntoViewIfNeeded() },
  { name: 'knowledge', location: '/knowledge' },
  { name: 'knowledge-add', location: '/knowledge', email: TEST_LOGINS.emptyOwner, prepareScene: ({ t, pressButton }) => pressButton(t('knowledge:add')) },
  { name: 'knowledge-notes', location: '/knowledge', prepareScene: ({ page }) => page.getByRole('tab').nth(1).click() },
  { name: 'knowledge-questions', location: '/knowledge', prepareScene: ({ page }) => page.getByRole('tab').nth(2).click() },
  { name: 'simulator-empty', location: '/simulator' },
  { name: 'simulator', location: '/simulator', prepareScene: askQuestions },
  { name: 'simulator-booking', location: '/simulator', prepareScene: scene => sendMessages(scene, ['Book an online consultation on Thursday afternoon', '15:00 please']) },
  { name: 'simulator-photo', location: '/simulator', prepareScene: scene => sendMessages(scene, ['Show me the matcha']) },
  { name: 'simulator-sources', location: '/simulator', prepareScene: openSources },
  { name: 'simulator-fix-answer', location: '/simulator', prepareScene: scene => openSources(scene).then(() => scene.pressButton(scene.t('assistant:sources.fixAnswer'))) },
]
