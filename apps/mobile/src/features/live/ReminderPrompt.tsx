import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../services/services';
import { useNotificationPermission } from './useNotificationPermission';

/** Says how the viewer will be reminded, and offers the step that turns notifications on. */
export function ReminderPrompt() {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const { status, requestPermission } = useNotificationPermission();
  if (!status) return null;
  return (
    <Card paddingVertical="sm" gap="xs">
      <ListRow
        icon={status === 'denied' ? 'bell-off-outline' : 'bell-ring-outline'}
        iconColor="live"
        title={t(`live.permission.${status}.title`)}
        subtitle={t(`live.permission.${status}.description`)}
      />
      {status === 'undetermined' && (
        <Button
          size="pill"
          label={t('live.permission.allow')}
          onPress={() => void requestPermission()}
        />
      )}
      {status === 'denied' && (
        <Button
          size="pill"
          variant="outline"
          label={t('live.permission.openSettings')}
          onPress={() => void systemSettings.openSettings()}
        />
      )}
    </Card>
  );
}
