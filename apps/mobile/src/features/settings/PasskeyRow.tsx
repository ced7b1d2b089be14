import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Passkey } from '../../api/generated';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useRequest } from '../../hooks/useRequest';
import { useFormat } from '../../i18n/useFormat';

export function PasskeyRow({ passkey }: { passkey: Passkey }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const runRequest = useRequest();
  const [deletePasskey, { isLoading }] = api.useDeletePasskeyMutation();
  const name = passkey.name || t('settings.devices.unnamed');
  const details = [
    t('settings.passkeys.added', { date: formatDate(passkey.createdAt) }),
    passkey.lastUsedAt && t('settings.passkeys.lastUsed', { date: formatDate(passkey.lastUsedAt) }),
  ];

  function confirmRemoval() {
    void runRequest(() => deletePasskey({ id: passkey.id }).unwrap(), {
      confirmation: {
        title: t('settings.passkeys.remove.title'),
        description: t('settings.passkeys.remove.description'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      },
      successMessage: t('settings.passkeys.remove.success'),
    });
  }

  return (
    <Column paddingHorizontal="lg" paddingVertical="xs">
      <ListRow
        icon="key-outline"
        title={name}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          <Button
            size="pill"
            variant="outline"
            label={t('common.remove')}
            accessibilityLabel={t('settings.passkeys.remove.action', { name })}
            isLoading={isLoading}
            onPress={confirmRemoval}
          />
        }
      />
    </Column>
  );
}
