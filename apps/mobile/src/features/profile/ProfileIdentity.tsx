import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Profile } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../i18n/useFormat';
import { useNavigator } from '../../navigation/useNavigator';
import { sizes, spacing, textVariants } from '../../theme/tokens';
import { LinkedText } from '../richText/LinkedText';

export const PROFILE_AVATAR_SIZE = 88;

/** Extends a caption's touch target to the minimum height without moving its neighbors. */
const LINK_PADDING = (sizes.touchTarget - textVariants.caption.lineHeight) / 2;

/** Avatar, name, handle, follow counts and bio. */
export function ProfileIdentity({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { formatCompactNumber } = useFormat();
  const { openScreen } = useNavigator();
  const { id: userId, followerCount, followingCount } = profile;
  return (
    <Column gap="sm">
      <Row justify="center">
        <Avatar user={profile} size={PROFILE_AVATAR_SIZE} />
      </Row>
      <Column gap="xs">
        <Row wrap justify="center" style={styles.name}>
          <Text role="heading" variant="title" isCentered style={styles.displayName}>
            {profile.displayName}
          </Text>
          {profile.isFollower && <Badge label={t('profile.followsYou')} color="textSecondary" />}
        </Row>
        <Row wrap justify="center" style={styles.details}>
          <Text variant="caption" color="textTertiary">{`@${profile.handle}`}</Text>
          <Row wrap justify="center" style={styles.details}>
            <CountLink
              label={t('profile.followerCount', {
                count: followerCount,
                value: formatCompactNumber(followerCount),
              })}
              onPress={() => openScreen('Followers', { userId })}
            />
            <CountLink
              label={t('profile.followingCount', {
                count: followingCount,
                value: formatCompactNumber(followingCount),
              })}
              onPress={() => openScreen('Following', { userId })}
            />
          </Row>
        </Row>
        {profile.bio !== '' && (
          <LinkedText color="textSecondary" isCentered>
            {profile.bio}
          </LinkedText>
        )}
      </Column>
    </Column>
  );
}

function CountLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="caption" color="textSecondary" isBold>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { columnGap: spacing.sm },
  displayName: { maxWidth: '100%' },
  details: { maxWidth: '100%', columnGap: spacing.md, rowGap: spacing.xs, zIndex: 1 },
  link: { marginVertical: -LINK_PADDING, paddingVertical: LINK_PADDING },
});
