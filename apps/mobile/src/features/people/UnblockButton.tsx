import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { UserSummary } from '../../api/generated';
import { Button } from '../../components/Button';
import { useRequest } from '../../hooks/useRequest';

export function UnblockButton({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const runRequest = useRequest();
  const [unblockUser, { isLoading }] = api.useUnblockUserMutation();
  const name = user.displayName;

  function confirmUnblock() {
    void runRequest(() => unblockUser({ id: user.id }).unwrap(), {
      confirmation: {
        title: t('people.unblock.title', { name }),
        description: t('people.unblock.description'),
        confirmLabel: t('people.unblock.confirm'),
      },
      successMessage: t('people.unblock.success', { name }),
    });
  }

  return (
    <Button
      size="pill"
      variant="outline"
      label={t('people.unblock.confirm')}
      accessibilityLabel={t('people.unblock.action', { name })}
      isLoading={isLoading}
      onPress={confirmUnblock}
    />
  );
}
