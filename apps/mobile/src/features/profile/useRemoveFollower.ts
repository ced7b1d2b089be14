import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { UserSummary } from '../../api/generated';
import { useRequest } from '../../hooks/useRequest';

export function useRemoveFollower({ id, displayName: name }: UserSummary) {
  const { t } = useTranslation();
  const runRequest = useRequest();
  const [removeFollower, { isLoading }] = api.useRemoveFollowerMutation();

  function confirmRemoval() {
    void runRequest(() => removeFollower({ id }).unwrap(), {
      confirmation: {
        title: t('profile.removeFollower.title', { name }),
        description: t('profile.removeFollower.description'),
        confirmLabel: t('profile.removeFollower.confirm'),
        isDestructive: true,
      },
      successMessage: t('profile.removeFollower.success', { name }),
    });
  }

  return { confirmRemoval, isRemoving: isLoading };
}
