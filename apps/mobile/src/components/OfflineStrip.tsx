import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../hooks/useIsOffline';
import { useColors } from '../theme/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineStrip({ topInset }: { topInset: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (!useIsOffline()) return null;
  return (
    <Row
      role="status"
      gap="sm"
      justify="center"
      paddingVertical="sm"
      style={{ marginTop: topInset, backgroundColor: colors.surface }}
    >
      <Icon name="cloud-off-outline" size={18} />
      <Text variant="label" color="textSecondary">
        {t('common.offline.banner')}
      </Text>
    </Row>
  );
}
