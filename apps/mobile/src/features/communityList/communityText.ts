import type { TFunction } from 'i18next';

import type { Community } from '../../api/generated';

/** "Cause · Public · 2,481 members". The short form omits "Public", so that it fits beside a button. */
export function describeCommunity(
  t: TFunction,
  community: Community,
  length: 'short' | 'long',
): string {
  const hasVisibility = length === 'long' || community.visibility === 'private';
  return [
    t(`community.category.${community.category}`),
    ...(hasVisibility ? [t(`community.visibility.${community.visibility}`)] : []),
    t('community.memberCount', { count: community.memberCount }),
  ].join(' · ');
}
