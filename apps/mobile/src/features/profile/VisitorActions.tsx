import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '../../api/generated';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { useNavigator } from '../../navigation/useNavigator';
import { sizes, spacing } from '../../theme/tokens';
import { useOpenDirectThread } from '../messaging/useOpenDirectThread';
import { FollowButton } from '../people/FollowButton';
import { SOURCE_ICONS } from '../wallet/coinIcon';

/** The buttons on another user's profile. */
export function VisitorActions({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const openDirectThread = useOpenDirectThread();
  return (
    <Column flex={1} style={styles.actions}>
      <Row wrap style={styles.pair}>
        <View style={styles.pairedButton}>
          <FollowButton user={profile} isPrimary />
        </View>
        <Button
          variant="outline"
          size="pill"
          label={t('profile.message')}
          onPress={() => openDirectThread(profile)}
          style={styles.pairedButton}
        />
      </Row>
      {profile.hasTiers && (
        <Button
          variant="outline"
          size="pill"
          label={t('profile.joinMembership')}
          icon={SOURCE_ICONS.tier}
          iconColor="coin"
          onPress={() => openScreen('JoinMembership', { creatorId: profile.id })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { maxWidth: sizes.listPane },
  pair: { columnGap: spacing.sm },
  pairedButton: { flexGrow: 1, minWidth: '45%' },
});
