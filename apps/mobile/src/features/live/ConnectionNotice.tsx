import { useTranslation } from 'react-i18next';

import type { LiveRoom } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';

function getNoticeKey({ role, isHostConnected }: LiveRoom, isOffline: boolean) {
  if (isOffline) return role === 'host' ? 'offlineAsHost' : 'offlineAsViewer';
  return isHostConnected || role === 'host' ? undefined : 'hostReconnecting';
}

/** Says what a lost connection, the viewer's or the host's, means for a room that is live. */
export function ConnectionNotice({ room }: { room: LiveRoom }) {
  const { t } = useTranslation();
  const noticeKey = getNoticeKey(room, useIsOffline());
  const notice = noticeKey && t(`live.connection.${noticeKey}`);
  useAnnouncement(notice);
  if (!notice) return null;
  return (
    <Row role="status" gap="sm" paddingHorizontal="lg">
      <Icon name="timer-sand" size={18} color="live" />
      <Text variant="caption" color="live">
        {notice}
      </Text>
    </Row>
  );
}
