import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import type { LiveRoom } from '../../api/generated';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { createStyles } from '../../theme/theme';
import { GUTTER, radius, spacing } from '../../theme/tokens';
import { ConnectionNotice } from './ConnectionNotice';
import { HostSummary } from './HostSummary';
import { MessageStream } from './MessageStream';
import { SpeakerStrip } from './SpeakerStrip';

/** Below this height, as with the keyboard or the gift tray open, only the two streams are shown. */
export const FULL_LAYOUT_MIN_HEIGHT = 360;

/** The body of a room that is live, and the transcript of one that has ended. */
export function RoomStreams({ room }: { room: LiveRoom }) {
  const styles = useStyles();
  const { hasTwoPanes } = useLayout();
  const [isCompact, setIsCompact] = useState(false);

  return (
    <Column
      flex={1}
      gap="md"
      testID="live-room"
      onLayout={({ nativeEvent }) =>
        setIsCompact(nativeEvent.layout.height < FULL_LAYOUT_MIN_HEIGHT)
      }
    >
      {!isCompact && (
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.details}
          contentContainerStyle={styles.detailsContent}
        >
          <Column gap="md" paddingHorizontal="lg">
            <Text role="heading" variant="title" numberOfLines={2}>
              {room.session.title}
            </Text>
            {room.session.state === 'ended' && room.statistics && (
              <HostSummary statistics={room.statistics} />
            )}
          </Column>
          <SpeakerStrip room={room} />
        </ScrollView>
      )}
      {room.session.state === 'live' && <ConnectionNotice room={room} />}
      <View style={[styles.streams, hasTwoPanes && styles.sideBySide]}>
        <View style={styles.stage}>
          <MessageStream room={room} stream="stage" hasTitle={!isCompact} />
        </View>
        <View style={styles.chat}>
          <MessageStream room={room} stream="chat" hasTitle={!isCompact} />
        </View>
      </View>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  // At large text sizes the details scroll instead of displacing the streams.
  details: { flexGrow: 0, maxHeight: '40%' },
  detailsContent: { gap: spacing.md, paddingTop: spacing.sm },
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
  chat: { flex: 1, overflow: 'hidden', paddingTop: spacing.sm },
}));
