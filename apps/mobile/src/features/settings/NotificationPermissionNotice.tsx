import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useServices } from '../../services/services';
import { useNotificationPermission } from '../live/useNotificationPermission';

/** Renders nothing once the system allows notifications. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const { status, requestPermission } = useNotificationPermission();
  if (status === undefined || status === 'granted') return null;

  // After a denial, the system shows no further prompt.
  const allowNotifications = status === 'denied' ? systemSettings.openSettings : requestPermission;
  return (
    <Notice
      icon="bell-off-outline"
      title={t('settings.notifications.permission.title')}
      description={t('settings.notifications.permission.description')}
    >
      <Button
        size="pill"
        label={t(`settings.notifications.permission.${status}`)}
        onPress={() => void allowNotifications()}
      />
    </Notice>
  );
}
