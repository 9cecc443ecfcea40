import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'

import { listenOnPort } from '../../src/http/listener.ts'

export interface ReceivedEmail {
  to: string
  subject: string
  text: string
  html: string
}

export interface FakeSmtpServer {
  url: string
  /** Oldest first. */
  emails: ReceivedEmail[]
  listEmails: (recipient: string) => ReceivedEmail[]
  addEmailListener: (listener: (email: ReceivedEmail) => void) => void
  rejectNextEmail: () => void
  /** Never answers the next MAIL FROM command. */
  stallNextEmail: () => void
  resetState: () => void
  stop: () => Promise<void>
}

export async function startFakeSmtpServer(): Promise<FakeSmtpServer> {
  const emails: ReceivedEmail[] = []
  const listeners: ((email: ReceivedEmail) => void)[] = []
  let nextFault: 'reject' | 'stall' | undefined

  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    // The built-in certificate of smtp-server has expired, and nodemailer rejects it.
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onMailFrom(_address, _session, callback) {
      if (nextFault !== 'stall') {
        callback(nextFault === 'reject' ? new Error('Mailbox unavailable') : null)
      }
      nextFault = undefined
    },
    async onData(stream, session, callback) {
      const { subject = '', text = '', html = '' } = await PostalMime.parse(Buffer.concat(await stream.toArray()))
      const email = { to: session.envelope.rcptTo.map(({ address }) => address).join(), subject, text, html }
      emails.push(email)
      listeners.forEach(listener => listener(email))
      callback()
    },
  })
  // A client process that a test kills resets its connection.
  smtpServer.on('error', () => {})
  const port = await listenOnPort(smtpServer.server, 0, '127.0.0.1')

  return {
    url: `smtp://127.0.0.1:${port}`,
    emails,
    listEmails: recipient => emails.filter(email => email.to === recipient),
    addEmailListener: listener => listeners.push(listener),
    rejectNextEmail() {
      nextFault = 'reject'
    },
    stallNextEmail() {
      nextFault = 'stall'
    },
    resetState() {
      nextFault = undefined
    },
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  }
}
