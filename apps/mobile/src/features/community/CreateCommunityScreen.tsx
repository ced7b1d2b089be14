import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { BackButton } from '../../components/ScreenHeader';
import { useNavigator } from '../../navigation/useNavigator';
import { playSuccessHaptic } from '../../services/haptics';
import { CommunityForm } from './CommunityForm';

export function CreateCommunityScreen() {
  const { t } = useTranslation();
  const { replaceScreen } = useNavigator();
  const [createCommunity] = api.useCreateCommunityMutation();
  // A retry sends the same id, so a lost response cannot create a second community.
  const [id] = useState(randomUUID);

  function openCommunity() {
    playSuccessHaptic();
    replaceScreen('Community', { id });
  }

  return (
    <CommunityForm
      title={t('community.form.createTitle')}
      leading={<BackButton kind="close" />}
      submitLabel={t('community.create')}
      saveSettings={(settings) => createCommunity({ communityInput: { id, ...settings } }).unwrap()}
      onSaved={openCommunity}
    />
  );
}
