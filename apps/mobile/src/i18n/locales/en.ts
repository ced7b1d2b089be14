import { activity } from './en/activity';
import { auth } from './en/auth';
import { common } from './en/common';
import { community } from './en/community';
import { contribution } from './en/contribution';
import { create } from './en/create';
import { discover } from './en/discover';
import { errors } from './en/errors';
import { legal } from './en/legal';
import { live } from './en/live';
import { media } from './en/media';
import { messaging } from './en/messaging';
import { moderation } from './en/moderation';
import { onboarding } from './en/onboarding';
import { opportunity } from './en/opportunity';
import { people } from './en/people';
import { profile } from './en/profile';
import { reply } from './en/reply';
import { reputation } from './en/reputation';
import { search } from './en/search';
import { settings } from './en/settings';
import { share } from './en/share';
import { studio } from './en/studio';
import { tags } from './en/tags';
import { tier } from './en/tier';
import { wallet } from './en/wallet';

export const en = {
  activity,
  auth,
  common,
  community,
  contribution,
  create,
  discover,
  errors,
  legal,
  live,
  media,
  messaging,
  moderation,
  onboarding,
  opportunity,
  people,
  profile,
  reply,
  reputation,
  search,
  settings,
  share,
  studio,
  tags,
  tier,
  wallet,
};
