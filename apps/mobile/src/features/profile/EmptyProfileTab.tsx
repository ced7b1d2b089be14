import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { useNavigator } from '../../navigation/useNavigator';
import type { ProfileTab } from './useProfileTabQuery';

const TAB_ICONS: Record<ProfileTab, IconName> = {
  contributions: 'lightbulb-on-outline',
  replies: 'message-outline',
  saved: 'bookmark-outline',
};

interface EmptyProfileTabProps {
  tab: ProfileTab;
  name: string;
  isOwn: boolean;
}

export function EmptyProfileTab({ tab, name, isOwn }: EmptyProfileTabProps) {
  const { t } = useTranslation();
  const { openScreen, openTab } = useNavigator();
  const action = {
    label: t(`profile.tabs.${tab}.emptyAction`),
    onPress: () =>
      tab === 'contributions' ? openScreen('Create') : openTab('Discover', { segment: 'forYou' }),
  };
  return (
    <EmptyState
      icon={TAB_ICONS[tab]}
      title={t(`profile.tabs.${tab}.emptyTitle`)}
      description={
        isOwn ? t(`profile.tabs.${tab}.emptyDescription`) : t('profile.visitorEmpty', { name })
      }
      action={isOwn ? action : undefined}
    />
  );
}
