import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '../api/generated';
import { useServices } from '../services/services';
import { fixedColors, getAvatarColor } from '../theme/colors';
import { radius } from '../theme/tokens';
import { Text } from './Text';

const INITIALS_SCALE = 0.38;

interface AvatarProps {
  user: Pick<UserSummary, 'id' | 'displayName' | 'avatarUrl'>;
  size?: number;
}

function getInitials(displayName: string): string {
  const [firstWord = '', ...otherWords] = displayName.trim().split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** A user's photo, over the initials that show until it loads. */
export function Avatar({ user, size = 40 }: AvatarProps) {
  const { apiUrl } = useServices();
  const initialsStyle = {
    color: fixedColors.onAvatar,
    fontSize: size * INITIALS_SCALE,
    lineHeight: size / 2,
  };
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: getAvatarColor(user.id) },
      ]}
    >
      <Text isBold allowFontScaling={false} style={initialsStyle}>
        {getInitials(user.displayName)}
      </Text>
      {user.avatarUrl !== undefined && (
        <Image
          source={{ uri: apiUrl + user.avatarUrl }}
          recyclingKey={user.avatarUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
  },
});
