import type { Server, Socket } from 'socket.io'

import { requireMember } from '../../http/authorization.ts'
import { ApiError } from '../../http/errors.ts'
import type { ServerContext } from '../../infrastructure/context.ts'
import { getBusinessRoom, getMemberRoom, getOwnerRoom, getSessionRoom } from '../../infrastructure/realtime.ts'
import { authenticateUser } from './authentication.ts'

async function joinMemberRooms(context: ServerContext, socket: Socket): Promise<void> {
  const { headers, auth } = socket.handshake
  const user = await authenticateUser(context, headers.authorization ?? `Bearer ${auth.token}`)
  const member = requireMember(user)
  await socket.join([getBusinessRoom(member.businessId), getMemberRoom(member.id), getSessionRoom(user.sessionId)])
  if (member.role === 'owner') {
    await socket.join(getOwnerRoom(member.businessId))
  }
}

/**
 * The handshake carries the bearer token in an Authorization header or in `auth.token`. The server
 * alone chooses the rooms. The message of a refusal is an error code.
 */
export function authorizeSockets(context: ServerContext, io: Server): void {
  io.use(async (socket, next) => {
    try {
      await joinMemberRooms(context, socket)
      next()
    }
    catch (error) {
      if (error instanceof ApiError) {
        next(new Error(error.code))
        return
      }
      context.logger.error({ error }, 'Socket handshake failed')
      next(new Error('internal_error'))
    }
  })
}
