import type { TFunction } from 'i18next';

import type { Community } from '../../api/generated';

/** "Cause · Public · 2,481 members" */
export function describeCommunity(t: TFunction, community: Community): string {
  return [
    t(`community.category.${community.category}`),
    t(`community.visibility.${community.visibility}`),
    t('community.memberCount', { count: community.memberCount }),
  ].join(' · ');
}
