import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/generated';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useNavigator } from '../../navigation/useNavigator';
import { useOpenDirectThread } from '../messaging/useOpenDirectThread';
import { FollowButton } from '../people/FollowButton';
import { SOURCE_ICONS } from '../wallet/coinIcon';

/** The buttons on another user's profile. */
export function VisitorActions({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const openDirectThread = useOpenDirectThread();
  return (
    <>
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
    </>
  );
}
