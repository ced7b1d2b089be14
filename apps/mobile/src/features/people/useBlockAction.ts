import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { UserSummary } from '../../api/generated';
import type { MenuAction } from '../../components/ActionMenu';
import { useRequest } from '../../hooks/useRequest';

/** Returns the action that blocks the user after a confirmation. */
export function useBlockAction({ id, displayName: name }: UserSummary): MenuAction {
  const { t } = useTranslation();
  const runRequest = useRequest();
  const [blockUser] = api.useBlockUserMutation();

  function confirmBlock() {
    void runRequest(() => blockUser({ id }).unwrap(), {
      confirmation: {
        title: t('people.block.title', { name }),
        description: t('people.block.description'),
        confirmLabel: t('people.block.confirm'),
        isDestructive: true,
      },
      successMessage: t('people.block.success', { name }),
    });
  }

  return {
    label: t('people.block.action', { name }),
    icon: 'account-cancel-outline',
    isDestructive: true,
    onPress: confirmBlock,
  };
}
