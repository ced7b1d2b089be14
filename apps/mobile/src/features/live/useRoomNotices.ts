import type { TFunction } from 'i18next';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveRoom } from '../../api/generated';
import { useToast } from '../../components/Toast';

function describeRoomChange(t: TFunction, previous: LiveRoom, room: LiveRoom): string | undefined {
  if (previous.session.state !== 'live') return undefined;
  if (room.session.state === 'ended') return t('live.notice.ended');
  if (room.role !== previous.role)
    return t(room.role === 'speaker' ? 'live.notice.promoted' : 'live.notice.demoted');
  if (previous.isHandRaised && !room.isHandRaised) return t('live.notice.handLowered');
  // Further hands only raise the count on the host's button, so a busy room shows one toast.
  const firstUser = previous.raisedHands.length === 0 ? room.raisedHands[0] : undefined;
  return firstUser && t('live.notice.handRaised', { name: firstUser.displayName });
}

/** Shows a toast when the room ends, the viewer's role or hand changes, or the host gets a request to speak. */
export function useRoomNotices(room: LiveRoom | undefined) {
  const { t } = useTranslation();
  const showToast = useToast();
  const previousRoom = useRef(room);

  useEffect(() => {
    const notice =
      room && previousRoom.current && describeRoomChange(t, previousRoom.current, room);
    previousRoom.current = room;
    if (notice) showToast(notice);
  }, [room, t, showToast]);
}
