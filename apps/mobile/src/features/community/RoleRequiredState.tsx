import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useNavigator } from '../../navigation/useNavigator';

/** Replaces a management screen for a viewer who does not hold `requiredRole`. */
export function RoleRequiredState({ requiredRole }: { requiredRole: 'owner' | 'moderator' }) {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  return (
    <EmptyState
      icon="shield-lock-outline"
      title={t('common.unavailable.title')}
      description={t(`community.manage.requiredRole.${requiredRole}`)}
      action={{ label: t('common.unavailable.action'), onPress: goBack }}
    />
  );
}
