import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { LiveRoom } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { createStyles } from '../../theme/theme';
import { GUTTER, radius, spacing } from '../../theme/tokens';
import { HostSummary } from './HostSummary';
import { MessageStream } from './MessageStream';
import { SpeakerStrip } from './SpeakerStrip';

/** The body of a room that is live, and the transcript of one that has ended. */
export function RoomStreams({ room }: { room: LiveRoom }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasTwoPanes } = useLayout();
  // The keyboard takes the space of the title and speakers, so that both streams stay readable.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isHostAbsent =
    room.session.state === 'live' && !room.isHostConnected && room.role !== 'host';

  return (
    <Column flex={1} gap="md">
      {!isKeyboardVisible && (
        <>
          <Column gap="md" paddingHorizontal="lg">
            <Text role="heading" variant="title" numberOfLines={2}>
              {room.session.title}
            </Text>
            {room.session.state === 'ended' && room.statistics && (
              <HostSummary statistics={room.statistics} />
            )}
          </Column>
          <SpeakerStrip room={room} />
        </>
      )}
      {isHostAbsent && (
        <Row role="status" aria-live="polite" gap="sm" paddingHorizontal="lg">
          <Icon name="timer-sand" size={18} color="live" />
          <Text variant="caption" color="live">
            {t('live.hostReconnecting')}
          </Text>
        </Row>
      )}
      <View style={[styles.streams, hasTwoPanes && styles.sideBySide]}>
        <View style={styles.stage}>
          <MessageStream room={room} stream="stage" />
        </View>
        <MessageStream room={room} stream="chat" />
      </View>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  streams: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  stage: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: GUTTER,
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
