import { api, MEMBERSHIP_END_TAGS } from '../../api/api';
import type { ActivityKind } from '../../api/generated';
import { receiveServerEvent } from '../../api/realtimeSlice';
import type { StartListening } from '../../store/types';
import { ACTIVITY_KINDS, type ActivityTopic } from './activityKinds';

type Tags = Parameters<typeof api.util.invalidateTags>[0];

const ACTIVITY_TAGS: Tags = ['Activity', 'ActivityCount'];
const ACCOUNT_TAGS: Tags = ['Account', 'Profile', 'Studio'];

/** The cached data that an item of each topic makes stale. */
const TAGS_BY_TOPIC: Record<ActivityTopic, Tags> = {
  follower: ['Profile', 'Followers'],
  reply: ['Contribution', 'Reply'],
  reputation: ACCOUNT_TAGS,
  community: ['Community', 'Communities', 'Contribution', 'Published'],
  moderation: [...ACCOUNT_TAGS, 'Contribution', 'Reply', 'Published'],
  earning: ['Studio', 'Tier'],
  wallet: ['Wallet', 'Tier', 'Contribution'],
  creator: ACCOUNT_TAGS,
  live: [],
  opportunity: [...ACCOUNT_TAGS, 'Contribution', 'Response', 'Thread'],
};

/** Further stale data, for the kinds that change the viewer's own membership. */
const TAGS_BY_KIND: Partial<Record<ActivityKind, Tags>> = {
  join_approved: ['CommunityList'],
  join_declined: ['CommunityList'],
  member_removed: ['CommunityList', ...MEMBERSHIP_END_TAGS],
};

export function registerActivityListeners(startListening: StartListening) {
  startListening({
    actionCreator: receiveServerEvent,
    effect: ({ payload: event }, { dispatch }) => {
      if (event.type === 'ready') {
        dispatch(api.util.invalidateTags([...ACTIVITY_TAGS, ...ACCOUNT_TAGS, 'Wallet', 'Tier']));
      } else if (event.type === 'activity' && event.kind in ACTIVITY_KINDS) {
        const { topic } = ACTIVITY_KINDS[event.kind];
        const kindTags = TAGS_BY_KIND[event.kind] ?? [];
        dispatch(api.util.invalidateTags([...ACTIVITY_TAGS, ...TAGS_BY_TOPIC[topic], ...kindTags]));
      }
    },
  });
}
