import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { UserSummary } from '../../api/generated';
import { useRequest } from '../../hooks/useRequest';

/** Returns the props of a button that unblocks the user after a confirmation. */
export function useUnblockAction({ id, displayName: name }: UserSummary) {
  const { t } = useTranslation();
  const runRequest = useRequest();
  const [unblockUser, { isLoading }] = api.useUnblockUserMutation();

  function confirmUnblock() {
    void runRequest(() => unblockUser({ id }).unwrap(), {
      confirmation: {
        title: t('people.unblock.title', { name }),
        description: t('people.unblock.description'),
        confirmLabel: t('people.unblock.confirm'),
      },
      successMessage: t('people.unblock.success', { name }),
    });
  }

  return {
    label: t('people.unblock.confirm'),
    accessibilityLabel: t('people.unblock.action', { name }),
    isLoading,
    onPress: confirmUnblock,
  };
}
