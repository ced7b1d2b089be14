import { useTranslation } from 'react-i18next';

import type { ReportTargetType, UserSummary } from '../../api/generated';
import type { MenuAction } from '../../components/ActionMenu';
import { useAccount } from '../../hooks/useAccount';
import { useNavigator } from '../../navigation/useNavigator';
import { useBlockAction } from './useBlockAction';

interface ReportTarget {
  targetType: ReportTargetType;
  targetId: string;
}

/**
 * Returns the menu actions that report `target` and block `user`, its author. There are none when
 * `user` is the viewer, and no Block action when `user` is already blocked.
 */
export function useSafetyActions(
  user: UserSummary & { isBlocked?: boolean },
  target: ReportTarget,
): MenuAction[] {
  const { t } = useTranslation();
  const account = useAccount();
  const { openScreen } = useNavigator();
  const blockAction = useBlockAction(user);
  if (user.id === account.id) return [];

  const reportAction: MenuAction = {
    label: t('common.report'),
    icon: 'flag-outline',
    onPress: () => openScreen('Report', { ...target, author: user.isBlocked ? undefined : user }),
  };
  return user.isBlocked ? [reportAction] : [reportAction, blockAction];
}
