import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { LiveRoom, UserSummary } from '../../api/generated';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { GUTTER, spacing } from '../../theme/tokens';
import { getFirstName } from './firstName';
import { ParticipantSheet } from './ParticipantSheet';
import { StageAvatar } from './StageAvatar';

export function SpeakerStrip({ room }: { room: LiveRoom }) {
  const { t } = useTranslation();
  const [selectedUser, setSelectedUser] = useState<UserSummary | null>(null);
  const { host, state } = room.session;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {[host, ...room.speakers].map((user) => (
          <Touchable key={user.id} onPress={() => setSelectedUser(user)} style={styles.speaker}>
            <StageAvatar user={user} isLive={user === host && state === 'live'} />
            <View style={styles.name}>
              <Text variant="label" numberOfLines={1}>
                {getFirstName(user)}
              </Text>
              <Text variant="caption" color="textTertiary">
                {t(user === host ? 'live.role.host' : 'live.role.speaker')}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
      {selectedUser && (
        <ParticipantSheet room={room} user={selectedUser} onClose={() => setSelectedUser(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.lg, paddingHorizontal: GUTTER },
  name: { maxWidth: 200 },
  speaker: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
