import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { ReportTargetType, UserSummary } from '../../api/generated';
import type { MenuAction } from '../../components/ActionMenu';
import { useAccount } from '../../hooks/useAccount';
import { useRequest } from '../../hooks/useRequest';
import { useNavigator } from '../../navigation/useNavigator';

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
  const runRequest = useRequest();
  const [blockUser] = api.useBlockUserMutation();
  if (user.id === account.id) return [];

  const name = user.displayName;
  const reportAction: MenuAction = {
    label: t('common.report'),
    icon: 'flag-outline',
    onPress: () => openScreen('Report', { ...target, author: user.isBlocked ? undefined : user }),
  };
  const blockAction: MenuAction = {
    label: t('people.block.action', { name }),
    icon: 'account-cancel-outline',
    isDestructive: true,
    onPress: () =>
      void runRequest(() => blockUser({ id: user.id }).unwrap(), {
        confirmation: {
          title: t('people.block.title', { name }),
          description: t('people.block.description'),
          confirmLabel: t('people.block.confirm'),
          isDestructive: true,
        },
        successMessage: t('people.block.success', { name }),
      }),
  };
  return user.isBlocked ? [reportAction] : [reportAction, blockAction];
}
