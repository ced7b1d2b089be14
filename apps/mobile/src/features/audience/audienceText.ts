import type { TFunction } from 'i18next';

import type { AudienceValue } from './audienceValue';

/** Returns an audience's name and a sentence on who belongs to it. */
export function describeAudience(t: TFunction, { audience, community }: AudienceValue) {
  if (community) {
    return {
      title: community.name,
      subtitle: t(`create.audience.community.${community.visibility}`),
    };
  }
  const key = audience === 'followers' ? 'followers' : 'public';
  return {
    title: t(`create.audience.${key}.title`),
    subtitle: t(`create.audience.${key}.subtitle`),
  };
}
