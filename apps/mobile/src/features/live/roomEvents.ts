import type { LiveHandEvent, LiveRoom, LiveViewersEvent, UserSummary } from '../../api/generated';

function setMembership(users: UserSummary[], user: UserSummary, isMember: boolean) {
  const otherUsers = users.filter(({ id }) => id !== user.id);
  return isMember ? [...otherUsers, user] : otherUsers;
}

/** Applies an event to the room, which spares the server a refetch by every viewer. */
export function applyRoomEvent(
  room: LiveRoom,
  event: LiveHandEvent | LiveViewersEvent,
  viewerId: string,
): LiveRoom {
  if (event.type === 'live.viewers') {
    return {
      ...room,
      isHostConnected: event.isHostConnected,
      session: { ...room.session, viewerCount: event.viewerCount },
    };
  }
  const { user, role, isHandRaised } = event;
  return {
    ...room,
    ...(user.id === viewerId && role !== 'removed' && { role, isHandRaised }),
    speakers: setMembership(room.speakers, user, role === 'speaker'),
    raisedHands: setMembership(room.raisedHands, user, isHandRaised && room.role === 'host'),
  };
}
