import { describe, expect, it } from 'vitest'

import { simulateQuestion, updateAssistantProfile } from '../../../test/factories/assistant.ts'
import { createBusiness } from '../../../test/factories/businesses.ts'
import { connectChannel } from '../../../test/factories/channels.ts'
import { createKnowledgeNote, importKnowledgeFile } from '../../../test/factories/knowledge.ts'
import { setUpServer } from '../../../test/server-fixture.ts'

const server = await setUpServer()

const STEP_ACTIONS = {
  profile: owner => updateAssistantProfile(owner, { name: 'Sol' }),
  knowledge: owner => createKnowledgeNote(owner, { title: 'Hours', text: 'We open 9–18' }),
  simulator: owner => simulateQuestion(owner, 'Hola'),
  channel: owner => connectChannel(server, owner),
}

describe('onboarding', () => {
  it.each(Object.entries(STEP_ACTIONS))('completes only the step %s by its action', async (step, completeStep) => {
    const { owner } = await createBusiness(server)

    await completeStep(owner)

    expect((await owner.get('/api/onboarding')).body).toEqual({
      steps: { profile: false, knowledge: false, simulator: false, channel: false, [step]: true },
      isComplete: false,
    })
  })

  it('does not count a failed file as knowledge', async () => {
    const { owner } = await createBusiness(server)

    await importKnowledgeFile(server, owner, 'empty.txt', '')

    expect((await owner.get('/api/onboarding')).body.steps.knowledge).toBe(false)
  })

  it('is complete after all four steps', async () => {
    const { owner } = await createBusiness(server)

    await Promise.all(Object.values(STEP_ACTIONS).map(completeStep => completeStep(owner)))

    expect((await owner.get('/api/onboarding')).body.isComplete).toBe(true)
  })
})
