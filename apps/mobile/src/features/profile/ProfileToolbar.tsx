import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/generated';
import { IconButton } from '../../components/IconButton';
import { BackButton, ScreenHeader } from '../../components/ScreenHeader';
import { useAccount } from '../../hooks/useAccount';
import { useNavigator } from '../../navigation/useNavigator';
import { ShareSheet } from '../share/ShareSheet';
import { ProfileMenu } from './ProfileMenu';

interface ProfileToolbarProps {
  /** Undefined until the profile has loaded. */
  profile: Profile | undefined;
  hasTitle: boolean;
  isTabRoot: boolean;
}

export function ProfileToolbar({ profile, hasTitle, isTabRoot }: ProfileToolbarProps) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const account = useAccount();
  const [isSharing, setIsSharing] = useState(false);
  const openShareSheet = () => setIsSharing(true);
  // The account is stored on the device, so the viewer's own QR code also works offline.
  const user = isTabRoot ? account : profile;
  const shareButton = (
    <IconButton icon="qrcode" label={t('profile.share')} onPress={openShareSheet} />
  );

  function renderTrailingControl() {
    if (isTabRoot) {
      return (
        <IconButton
          icon="cog-outline"
          label={t('profile.settings')}
          onPress={() => openScreen('Settings')}
        />
      );
    }
    if (profile?.id === account.id) return shareButton;
    return profile && <ProfileMenu profile={profile} onShare={openShareSheet} />;
  }

  return (
    <>
      <ScreenHeader
        title={hasTitle ? user?.displayName : undefined}
        leading={isTabRoot ? shareButton : <BackButton />}
        trailing={renderTrailingControl()}
      />
      {isSharing && user && (
        <ShareSheet
          title={user.displayName}
          path={`/u/${user.handle}`}
          onClose={() => setIsSharing(false)}
        />
      )}
    </>
  );
}
