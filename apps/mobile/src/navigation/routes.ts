import type { NavigatorScreenParams } from '@react-navigation/native';

import type {
  CommunitySummary,
  Contribution,
  ContributionType,
  Media,
  ReportTargetType,
  UserSummary,
} from '../api/generated';

export type DiscoverSegment =
  'forYou' | 'following' | 'people' | 'communities' | 'opportunities' | 'live';
export type InboxSegment = 'messages' | 'activity' | 'requests';

/** The first screen of each tab. */
export type TabRootRoutes = {
  Discover: { segment?: DiscoverSegment } | undefined;
  Communities: undefined;
  Inbox: { segment?: InboxSegment } | undefined;
  OwnProfile: undefined;
};

/** The screens that a member opens on top of a tab. */
export type MemberRoutes = {
  UserProfile: { id: string };
  HandleProfile: { handle: string };
  Followers: { userId: string };
  Following: { userId: string };
  Reputation: { userId: string };
  BlockedPeople: undefined;
  Search: undefined;
  Tag: { tag: string };
  Contribution: { id: string };
  ChallengeParticipants: { id: string };
  Create: { community?: CommunitySummary } | undefined;
  Compose: {
    type: ContributionType;
    /** Omit to start a new draft. */
    draftId?: string;
    community?: CommunitySummary;
    title?: string;
    tags?: string[];
  };
  EditContribution: { id: string };
  MediaViewer: { media: Media[]; index: number };
  OwnOpportunities: undefined;
  Community: { id: string };
  CreateCommunity: undefined;
  ManageCommunity: { id: string };
  CommunitySettings: { id: string };
  JoinRequests: { id: string };
  ModerationQueue: { communityId: string };
  AuditLog: { communityId?: string } | undefined;
  Report: { targetType: ReportTargetType; targetId: string; author?: UserSummary };
  Review: undefined;
  ReviewReports: undefined;
  ReviewReport: { id: string };
  Thread: { id: string };
  NewThread: undefined;
  ThreadDetails: { id: string };
  AddThreadMembers: { id: string };
  Wallet: { requiredCoins?: number } | undefined;
  UnlockedItems: undefined;
  Memberships: undefined;
  JoinMembership: { creatorId: string; tierId?: string };
  Tiers: undefined;
  TierForm: { tierId?: string } | undefined;
  Studio: undefined;
  LockedContent: undefined;
  EditAccess: { contribution: Contribution };
  Earnings: undefined;
  Payouts: undefined;
  ReviewCreators: undefined;
  ReviewPayouts: undefined;
  LiveRoom: { id: string };
  LiveForm: { sessionId?: string; community?: CommunitySummary } | undefined;
  HostedLives: undefined;
  Settings: undefined;
  EditProfile: undefined;
  ChangeEmail: undefined;
  Passkeys: undefined;
  Devices: undefined;
  NotificationSettings: undefined;
  DeleteAccount: undefined;
};

export type TabStackRoutes = TabRootRoutes &
  Pick<MemberRoutes, 'Community' | 'Tag' | 'UserProfile'>;

export type TabRoutes = Record<
  `${keyof TabRootRoutes}Tab`,
  NavigatorScreenParams<TabStackRoutes> | undefined
>;

export type RootRoutes = MemberRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SignIn: undefined;
  Code: { email: string };
  Onboarding: undefined;
  PasskeyOffer: undefined;
  Guidelines: undefined;
  Privacy: undefined;
};

/** A screen reads only `route.params`, so that it can also render in a tablet's detail pane. */
export interface ScreenProps<Name extends keyof (RootRoutes & TabRootRoutes)> {
  route: undefined extends (RootRoutes & TabRootRoutes)[Name]
    ? { params?: (RootRoutes & TabRootRoutes)[Name] }
    : { params: (RootRoutes & TabRootRoutes)[Name] };
}

/** A route name followed by its params, as a union that narrows on the name. */
export type RouteArguments<Routes> = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? [name: Name, params?: Routes[Name]]
    : [name: Name, params: Routes[Name]];
}[keyof Routes];
