import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconDisc } from '../../components/IconDisc';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useServices } from '../../services/services';
import type { MediaPermission } from '../../services/systemSettings';

const PERMISSION_ICONS = { camera: 'camera-off-outline', library: 'image-off-outline' } as const;

interface PermissionSheetProps {
  permission: MediaPermission;
  onClose: () => void;
}

/** Explains a denied permission and links to the system settings. */
export function PermissionSheet({ permission, onClose }: PermissionSheetProps) {
  const { t } = useTranslation();
  const { systemSettings } = useServices();

  function openSettings() {
    onClose();
    void systemSettings.openSettings();
  }

  return (
    <Sheet title={t(`media.permission.${permission}.title`)} onClose={onClose}>
      <Row gap="lg" align="flex-start" paddingVertical="sm">
        <IconDisc icon={PERMISSION_ICONS[permission]} size={48} />
        <Text color="textSecondary">{t(`media.permission.${permission}.description`)}</Text>
      </Row>
      <Button label={t('media.permission.openSettings')} onPress={openSettings} />
      <Button label={t('media.permission.notNow')} variant="text" onPress={onClose} />
    </Sheet>
  );
}
