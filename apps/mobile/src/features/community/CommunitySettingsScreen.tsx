import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { patchCachedEntity } from '../../api/cachedEntities';
import type { Community } from '../../api/generated';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigator } from '../../navigation/useNavigator';
import { useAppDispatch } from '../../store/hooks';
import { isOwner } from '../communityList/membership';
import { CommunityForm } from './CommunityForm';
import { RoleRequiredState } from './RoleRequiredState';

export function CommunitySettingsScreen({ route }: ScreenProps<'CommunitySettings'>) {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { id } = route.params;
  const query = api.useGetCommunityQuery({ id });
  const [updateCommunity] = api.useUpdateCommunityMutation();
  const title = t('community.form.settingsTitle');

  function handleSaved(community: Community) {
    // The response omits a removed banner, so the patch names the key to clear it.
    dispatch(patchCachedEntity(community, { ...community, banner: community.banner }));
    showToast(t('community.form.saved'));
    goBack();
  }

  if (!query.currentData || !isOwner(query.currentData)) {
    return (
      <Screen title={title}>
        <QueryView query={query}>{() => <RoleRequiredState requiredRole="owner" />}</QueryView>
      </Screen>
    );
  }
  return (
    <CommunityForm
      title={title}
      community={query.currentData}
      submitLabel={t('common.save')}
      saveSettings={(communitySettings) => updateCommunity({ id, communitySettings }).unwrap()}
      onSaved={handleSaved}
    />
  );
}
