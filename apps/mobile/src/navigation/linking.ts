import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { getInitialURL } from 'expo-linking';

import type { RootRoutes } from './routes';

const APP_PREFIX = 'goodturn://';
const SHARED_PATH_PATTERN = /(?:^|\/)((?:c|g|l|communities|live)\/[\da-f-]{36}|u\/\w{3,20})\/?$/;

/**
 * Returns the path of a link that people can share, with any scheme or host: the system passes the
 * app only those in app.json. Other paths and all query parameters are ignored, because screens
 * trust their params.
 */
function extractSharedPath(url: string): string | undefined {
  return SHARED_PATH_PATTERN.exec(url.replace(/[?#].*/, '').toLowerCase())?.[1];
}

export interface LinkedRoute {
  name: string;
  params?: object;
}

export function parseSharedLink(url: string): LinkedRoute | undefined {
  const path = extractSharedPath(url);
  return path === undefined ? undefined : getStateFromPath(path, linking.config)?.routes.at(-1);
}

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: [APP_PREFIX],
  // The default gives up after 150 ms, which loses the link on a slow start.
  async getInitialURL() {
    const path = extractSharedPath((await getInitialURL()) ?? '');
    return path && APP_PREFIX + path;
  },
  // useDeepLinks opens the links that arrive while the app is running.
  subscribe: () => undefined,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          DiscoverTab: { screens: { Discover: '' } },
          CommunitiesTab: { screens: { Communities: 'communities' } },
          InboxTab: { screens: { Inbox: 'inbox' } },
          OwnProfileTab: { screens: { OwnProfile: 'profile' } },
        },
      },
      UserProfile: 'users/:id',
      HandleProfile: 'u/:handle',
      Followers: 'users/:userId/followers',
      Following: 'users/:userId/following',
      Reputation: 'users/:userId/reputation',
      BlockedPeople: 'settings/blocked',
      Search: 'search',
      Tag: 'tags/:tag',
      Contribution: 'c/:id',
      ChallengeParticipants: 'c/:id/participants',
      Create: 'create',
      EditContribution: 'c/:id/edit',
      OwnOpportunities: 'opportunities',
      Community: { path: 'communities/:id', alias: ['g/:id'] },
      CreateCommunity: 'create/community',
      ManageCommunity: 'communities/:id/manage',
      CommunitySettings: 'communities/:id/settings',
      JoinRequests: 'communities/:id/requests',
      ModerationQueue: 'communities/:communityId/reports',
      AuditLog: 'action-log',
      Review: 'review',
      ReviewReports: 'review/reports',
      ReviewReport: 'review/reports/:id',
      Thread: 'threads/:id',
      NewThread: 'new-message',
      ThreadDetails: 'threads/:id/details',
      AddThreadMembers: 'threads/:id/add',
      Wallet: 'wallet',
      UnlockedItems: 'wallet/unlocked',
      Memberships: 'wallet/memberships',
      JoinMembership: 'users/:creatorId/tiers',
      Tiers: 'studio/tiers',
      TierForm: 'studio/tier',
      Studio: 'studio',
      LockedContent: 'studio/content',
      Earnings: 'studio/earnings',
      Payouts: 'studio/payouts',
      ReviewCreators: 'review/creators',
      ReviewPayouts: 'review/payouts',
      LiveRoom: { path: 'live/:id', alias: ['l/:id'] },
      LiveForm: 'create/live',
      HostedLives: 'studio/lives',
      Settings: 'settings',
      EditProfile: 'settings/profile',
      ChangeEmail: 'settings/email',
      Passkeys: 'settings/passkeys',
      Devices: 'settings/devices',
      NotificationSettings: 'settings/notifications',
      DeleteAccount: 'settings/delete',
      SignIn: 'sign-in',
      Guidelines: 'guidelines',
      Privacy: 'privacy',
    },
  },
};
