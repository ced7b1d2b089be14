import type { Activity } from '../../api/generated';
import type { RootRoutes, RouteArguments } from '../../navigation/routes';
import { ACTIVITY_KINDS, type ActivityTopic } from './activityKinds';

type Route = RouteArguments<RootRoutes>;

/** Returns the screen that shows an item's source, or the nearest one if the source is gone. */
export function getActivityRoute(item: Activity, viewerId: string): Route {
  const { kind, refId: id, contribution } = item;
  if (kind === 'join_requested') return ['JoinRequests', { id }];
  if (kind === 'tier_lapsed' && item.actor) return ['JoinMembership', { creatorId: id }];
  if (kind === 'payout_paid' || kind === 'payout_failed') return ['Payouts'];
  // A removed item cannot be opened, so these lead to the rules that it broke.
  if (kind === 'post_removed') return ['Community', { id }];
  if (kind === 'report_upheld') return ['Guidelines'];
  if (contribution) return ['Contribution', { id: contribution.id }];

  const routesByTopic: Record<ActivityTopic, Route> = {
    follower: ['UserProfile', { id }],
    reply: ['UserProfile', { id: viewerId }],
    reputation: ['Reputation', { userId: viewerId }],
    community: ['Community', { id }],
    moderation: ['Reputation', { userId: viewerId }],
    earning: item.liveSession ? ['LiveRoom', { id }] : ['Earnings'],
    wallet: ['Wallet'],
    creator: ['Studio'],
    live: ['LiveRoom', { id }],
    opportunity: ['OwnOpportunities'],
  };
  return routesByTopic[ACTIVITY_KINDS[kind].topic];
}
