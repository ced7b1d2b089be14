import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { Button } from '../../components/Button';
import { useAccount } from '../../hooks/useAccount';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../store/hooks';
import { endSession } from '../../store/session';

export function DeleteAccountButton({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation();
  const { handle } = useAccount();
  const dispatch = useAppDispatch();
  const runRequest = useRequest();
  const [deleteAccount, { isLoading }] = api.useDeleteAccountMutation();

  async function deleteAccountAndSignOut() {
    await deleteAccount().unwrap();
    await dispatch(endSession());
  }

  function confirmDeletion() {
    void runRequest(deleteAccountAndSignOut, {
      confirmation: {
        title: t('settings.deletion.confirm.title', { handle }),
        description: t('settings.deletion.confirm.description'),
        confirmLabel: t('settings.deletion.confirm.action'),
        cancelLabel: t('settings.deletion.confirm.cancel'),
        isDestructive: true,
      },
      successMessage: t('settings.deletion.success'),
    });
  }

  return (
    <Button
      variant="danger"
      label={t('settings.deletion.action')}
      isLoading={isLoading}
      isDisabled={isDisabled}
      onPress={confirmDeletion}
    />
  );
}
