import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Profile } from '../../api/generated';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Column } from '../../components/Layout';
import { useNavigator } from '../../navigation/useNavigator';
import { sizes } from '../../theme/tokens';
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
      <ButtonRow>
        <FollowButton user={profile} isPrimary />
        <Button
          variant="outline"
          size="pill"
          label={t('profile.message')}
          onPress={() => openDirectThread(profile)}
        />
      </ButtonRow>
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

const styles = StyleSheet.create({ actions: { maxWidth: sizes.listPane } });
