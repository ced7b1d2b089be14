import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Session } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useRequest } from '../../hooks/useRequest';
import { useFormat } from '../../i18n/useFormat';

function RevokeButton({ id, name }: { id: string; name: string }) {
  const { t } = useTranslation();
  const runRequest = useRequest();
  const [revokeSession, { isLoading }] = api.useRevokeSessionMutation();

  function confirmRevocation() {
    void runRequest(() => revokeSession({ id }).unwrap(), {
      confirmation: {
        title: t('settings.devices.revoke.title', { name }),
        description: t('settings.devices.revoke.description'),
        confirmLabel: t('auth.signOut.action'),
        isDestructive: true,
      },
      successMessage: t('settings.devices.revoke.success'),
    });
  }

  return (
    <Button
      size="pill"
      variant="outline"
      label={t('auth.signOut.action')}
      accessibilityLabel={t('settings.devices.revoke.action', { name })}
      isLoading={isLoading}
      onPress={confirmRevocation}
    />
  );
}

export function SessionRow({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const name = session.deviceName || t('settings.devices.unnamed');
  return (
    <Column paddingHorizontal="lg" paddingVertical="xs">
      {session.isCurrent ? (
        <ListRow
          icon="cellphone-check"
          title={name}
          subtitle={t('settings.devices.signedIn', { date: formatDate(session.createdAt) })}
          trailing={<Badge label={t('settings.devices.current')} />}
        />
      ) : (
        <ListRow
          icon="cellphone"
          title={name}
          subtitle={t('settings.devices.lastActive', { date: formatDate(session.lastUsedAt) })}
          trailing={<RevokeButton id={session.id} name={name} />}
        />
      )}
    </Column>
  );
}
