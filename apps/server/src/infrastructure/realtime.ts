import type { RealtimeEventName, RealtimePayload, ResourceName } from '@recado/contracts/realtime'

import type { ServerContext } from './context.ts'

export function getBusinessRoom(businessId: string): string {
  return `business:${businessId}`
}

/** The room for data that agents may not read. */
export function getOwnerRoom(businessId: string): string {
  return `business:${businessId}:owners`
}

export function getMemberRoom(memberId: string): string {
  return `member:${memberId}`
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`
}

export function emitEvent<Name extends RealtimeEventName>(context: ServerContext, room: string, name: Name, payload: RealtimePayload<Name>): void {
  context.realtime.emit({ room, name, payload })
}

/** Makes the apps in `room` refetch a resource that has no event of its own. */
export function invalidateResource(context: ServerContext, room: string, resource: ResourceName): void {
  emitEvent(context, room, 'resource.invalidated', { resource })
}
