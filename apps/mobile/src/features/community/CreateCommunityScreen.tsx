import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { CommunitySettings } from '../../api/generated';
import { BackButton } from '../../components/ScreenHeader';
import { useNavigator } from '../../navigation/useNavigator';
import { playSuccessHaptic } from '../../services/haptics';
import { CommunityForm } from './CommunityForm';

export function CreateCommunityScreen() {
  const { t } = useTranslation();
  const { replaceScreen } = useNavigator();
  const [createCommunity, { isUninitialized: isFirstAttempt }] = api.useCreateCommunityMutation();
  const [updateCommunity] = api.useUpdateCommunityMutation();
  // A retry sends the same id, so a lost response cannot create a second community.
  const [id] = useState(randomUUID);

  async function saveSettings(communitySettings: CommunitySettings) {
    const communityInput = { id, ...communitySettings };
    const community = await createCommunity({ communityInput }).unwrap();
    // After a lost response, a repeated create keeps the settings of the earlier attempt.
    return isFirstAttempt ? community : updateCommunity({ id, communitySettings }).unwrap();
  }

  function openCommunity() {
    playSuccessHaptic();
    replaceScreen('Community', { id });
  }

  return (
    <CommunityForm
      title={t('community.form.createTitle')}
      leading={<BackButton kind="close" />}
      submitLabel={t('community.create')}
      saveSettings={saveSettings}
      onSaved={openCommunity}
    />
  );
}
