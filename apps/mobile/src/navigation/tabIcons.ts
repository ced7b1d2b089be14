import type { IconName } from '../components/Icon';
import type { TabRootRoutes } from './routes';

export const TAB_ICONS: Record<keyof TabRootRoutes, { active: IconName; inactive: IconName }> = {
  Discover: { active: 'compass', inactive: 'compass-outline' },
  Communities: { active: 'account-group', inactive: 'account-group-outline' },
  Inbox: { active: 'inbox', inactive: 'inbox-outline' },
  OwnProfile: { active: 'account', inactive: 'account-outline' },
};
