import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/errors';
import type { LiveRoom } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigator } from '../../navigation/useNavigator';
import { GiftAnimation } from './GiftAnimation';
import { HostPresence } from './HostPresence';
import { RoomComposer } from './RoomComposer';
import { RoomHeader } from './RoomHeader';
import { RoomSkeleton } from './RoomSkeleton';
import { RoomStreams } from './RoomStreams';
import { ScheduledRoom } from './ScheduledRoom';
import { useLiveRoom } from './useLiveRoom';
import { useRoomNotices } from './useRoomNotices';

export function LiveRoomScreen({ route: { params } }: ScreenProps<'LiveRoom'>) {
  const { hasTwoPanes } = useLayout();
  const query = useLiveRoom(params.id);
  const room = query.currentData;
  const isLive = room?.session.state === 'live';
  const hasStreams = isLive || room?.session.state === 'ended';
  const isLoading = !room && !query.error;
  useRoomNotices(room);

  return (
    <Screen
      header={<RoomHeader room={room} />}
      footer={isLive && <RoomComposer room={room} />}
      maxWidth={(hasStreams || isLoading) && hasTwoPanes ? '100%' : undefined}
    >
      {hasErrorCode(query.error, 'removed_from_room') ? (
        <ClosedRoom reason="removed" />
      ) : (
        <QueryView query={query} skeleton={<RoomSkeleton />}>
          {renderRoom}
        </QueryView>
      )}
      {isLive && <GiftAnimation sessionId={params.id} />}
      {isLive && room.role === 'host' && <HostPresence />}
    </Screen>
  );
}

function renderRoom(room: LiveRoom) {
  if (room.session.state === 'scheduled') return <ScheduledRoom room={room} />;
  if (room.session.state === 'cancelled') return <ClosedRoom reason="cancelled" />;
  return <RoomStreams room={room} />;
}

function ClosedRoom({ reason }: { reason: 'cancelled' | 'removed' }) {
  const { t } = useTranslation();
  const { openTab } = useNavigator();
  return (
    <ScrollContent>
      <EmptyState
        icon={reason === 'cancelled' ? 'calendar-remove-outline' : 'account-remove-outline'}
        title={t(`live.${reason}.title`)}
        description={t(`live.${reason}.description`)}
        action={{
          label: t('live.findOthers'),
          onPress: () => openTab('Discover', { segment: 'live' }),
        }}
      />
    </ScrollContent>
  );
}
