import type { en } from './en';
import { activity } from './es/activity';
import { auth } from './es/auth';
import { common } from './es/common';
import { community } from './es/community';
import { contribution } from './es/contribution';
import { create } from './es/create';
import { discover } from './es/discover';
import { errors } from './es/errors';
import { legal } from './es/legal';
import { live } from './es/live';
import { media } from './es/media';
import { messaging } from './es/messaging';
import { moderation } from './es/moderation';
import { onboarding } from './es/onboarding';
import { opportunity } from './es/opportunity';
import { people } from './es/people';
import { profile } from './es/profile';
import { reply } from './es/reply';
import { reputation } from './es/reputation';
import { search } from './es/search';
import { settings } from './es/settings';
import { share } from './es/share';
import { studio } from './es/studio';
import { tags } from './es/tags';
import { tier } from './es/tier';
import { wallet } from './es/wallet';

export const es: typeof en = {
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
