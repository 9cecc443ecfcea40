import { simulateQuestion } from '../../test/factories/assistant.ts'
import { receiveText } from '../../test/factories/conversations.ts'
import { createKnowledgeNote, importKnowledgeFile } from '../../test/factories/knowledge.ts'
import { buildDocx, buildEncryptedPdf, buildPdf } from '../../test/sample-documents.ts'
import type { TestServer } from '../../test/test-server.ts'
import type { DemoBusiness } from './seed-demo-business.ts'

const NOTES = [
  { title: 'Is there parking?', text: 'Yes. Patients park for free at Calle Colima 150, next door.' },
  { title: 'Can I get an invoice?', text: 'Yes. Send us your RFC within the month of your visit and we’ll email the invoice.' },
]

const UNANSWERED_QUESTIONS = [
  { name: 'Renata Campos', from: '5215555550141', text: 'Do you take GNP health insurance?' },
  { name: 'Hugo Paredes', from: '5215555550142', text: 'Is the clinic wheelchair accessible?' },
]

export async function seedKnowledge(server: TestServer, { owner, whatsApp }: DemoBusiness): Promise<void> {
  const files = {
    'Insurance agreements.pdf': await buildEncryptedPdf(),
    'Cancellation policy.pdf': await buildPdf(['You can cancel or reschedule for free until the day before your appointment.']),
    'Before your visit.txt': 'Please arrive 10 minutes early, and bring an ID and any recent lab results.',
    'Price list.docx': await buildDocx('Our prices', [['Online consultation', '$800'], ['Follow-up visit', '$600']]),
  }
  for (const [fileName, content] of Object.entries(files)) {
    await importKnowledgeFile(server, owner, fileName, content)
  }
  for (const note of NOTES) {
    await createKnowledgeNote(owner, note)
  }

  server.clock.advanceTime({ days: -2 })
  for (const question of UNANSWERED_QUESTIONS) {
    server.responder.queueReply('I don’t have that information. Would you like me to pass this chat to our team?')
    await receiveText(server, { channel: whatsApp, ...question })
    await server.runJobs()
  }
  server.clock.resetState()
  await simulateQuestion(owner, 'What are your hours?')
}
