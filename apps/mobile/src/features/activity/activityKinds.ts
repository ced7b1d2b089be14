import type { ActivityKind } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import type { ColorName } from '../../theme/colors';

/** What an item is about, which decides the screen that it opens and the data that it refetches. */
export type ActivityTopic =
  | 'follower'
  | 'reply'
  | 'reputation'
  | 'community'
  | 'moderation'
  | 'earning'
  | 'wallet'
  | 'creator'
  | 'live'
  | 'opportunity';

interface ActivityKindConfig {
  topic: ActivityTopic;
  /** Shown instead of an avatar, for a kind that has no actor. */
  icon?: IconName;
  color?: ColorName;
}

/** A newer server can send a kind that is not listed here. The app ignores such items. */
export const ACTIVITY_KINDS: Record<ActivityKind, ActivityKindConfig> = {
  follow: { topic: 'follower' },
  reply: { topic: 'reply' },
  mention: { topic: 'reply' },
  accepted_answer: { topic: 'reputation' },
  helpful_mark: { topic: 'reputation' },
  participation_week: { topic: 'reputation', icon: 'calendar-check', color: 'reputation' },
  join_requested: { topic: 'community' },
  join_approved: { topic: 'community', icon: 'account-check-outline' },
  join_declined: { topic: 'community', icon: 'account-remove-outline' },
  member_removed: { topic: 'community', icon: 'account-minus-outline', color: 'danger' },
  role_changed: { topic: 'community', icon: 'shield-account-outline' },
  ownership_transferred: { topic: 'community', icon: 'key-outline' },
  post_removed: { topic: 'moderation', icon: 'text-box-remove-outline', color: 'danger' },
  report_upheld: { topic: 'moderation', icon: 'flag-outline', color: 'danger' },
  report_overturned: { topic: 'moderation', icon: 'flag-off-outline', color: 'reputation' },
  unlock: { topic: 'earning' },
  gift: { topic: 'earning' },
  tier_joined: { topic: 'earning' },
  tier_renewed: { topic: 'earning' },
  tier_lapsed: { topic: 'wallet', icon: 'wallet-outline', color: 'coin' },
  refund: { topic: 'wallet', icon: 'cash-refund', color: 'coin' },
  creator_pending: { topic: 'creator', icon: 'timer-sand' },
  creator_approved: { topic: 'creator', icon: 'check-decagram-outline', color: 'reputation' },
  creator_declined: { topic: 'creator', icon: 'close-circle-outline' },
  creator_suspended: { topic: 'creator', icon: 'pause-circle-outline', color: 'danger' },
  payout_paid: { topic: 'earning', icon: 'bank-check', color: 'reputation' },
  payout_failed: { topic: 'earning', icon: 'bank-remove', color: 'danger' },
  live_reminder: { topic: 'live' },
  opportunity_response: { topic: 'opportunity' },
  response_accepted: { topic: 'opportunity' },
  response_declined: { topic: 'opportunity' },
  collab_completed: { topic: 'opportunity' },
  collab_cancelled: { topic: 'opportunity' },
};
