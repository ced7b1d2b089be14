import { useTranslation } from 'react-i18next';

import type { LiveRoom, LiveSession } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { BackButton } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { RoomMenu } from './RoomMenu';
import { formatClock, useSecondsUntil } from './useSecondsUntil';

export function RoomHeader({ room }: { room?: LiveRoom }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" padding="xs">
      <BackButton kind="collapse" />
      <Row flex={1} gap="sm" justify="space-between" wrap>
        {room?.session.state === 'live' ? (
          <LiveStatus session={room.session} />
        ) : (
          room && <Badge label={t(`live.state.${room.session.state}`)} />
        )}
      </Row>
      {room && <RoomMenu room={room} />}
    </Row>
  );
}

function LiveStatus({ session }: { session: LiveSession }) {
  const { t } = useTranslation();
  const { formatCompactNumber } = useFormat();
  const elapsedSeconds = -useSecondsUntil(session.startedAt ?? session.scheduledAt);
  return (
    <>
      <Badge
        icon="access-point"
        color="live"
        label={`${t('live.state.live')} · ${formatClock(elapsedSeconds)}`}
      />
      <Row
        accessible
        role="img"
        aria-label={t('live.viewerCount', { count: session.viewerCount })}
        gap="xs"
      >
        <Icon name="eye-outline" size={18} color="textTertiary" />
        <Text variant="caption" color="textTertiary">
          {formatCompactNumber(session.viewerCount)}
        </Text>
      </Row>
    </>
  );
}
