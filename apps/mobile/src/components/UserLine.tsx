import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { UserSummary } from '../api/generated';
import { useNavigator } from '../navigation/useNavigator';
import { sizes, spacing } from '../theme/tokens';
import { Avatar } from './Avatar';
import { ReputationBadge } from './Badge';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface UserLineProps {
  user: UserSummary;
  /** Defaults to the handle. */
  caption?: string;
  avatarSize?: number;
  /** Defaults to opening the profile. */
  onPress?: () => void;
  /** Set on a row whose profile is open in the detail pane. */
  isSelected?: boolean;
  /** Controls at the end of the line. */
  children?: ReactNode;
}

/** Avatar, name, reputation and a caption: the form in which every screen shows a user. */
export function UserLine({
  user,
  caption = `@${user.handle}`,
  avatarSize,
  onPress,
  isSelected,
  children,
}: UserLineProps) {
  const { openScreen } = useNavigator();
  return (
    <Row gap="sm">
      <Touchable
        accessibilityState={{ selected: isSelected }}
        onPress={onPress ?? (() => openScreen('UserProfile', { id: user.id }))}
        style={styles.user}
      >
        <Avatar user={user} size={avatarSize} />
        <Column flex={1}>
          <Row wrap style={styles.name}>
            <Text variant="label" numberOfLines={1}>
              {user.displayName}
            </Text>
            <ReputationBadge points={user.reputation} />
          </Row>
          <Text variant="caption" color="textTertiary">
            {caption}
          </Text>
        </Column>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  user: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: { columnGap: 6 },
});
