import type { Audience, CommunitySummary } from '../../api/generated';
import type { IconName } from '../../components/Icon';

export interface AudienceValue {
  audience: Audience;
  /** Set exactly when `audience` is 'community'. */
  community?: CommunitySummary;
}

export const AUDIENCE_ICONS: Record<Audience, IconName> = {
  public: 'earth',
  followers: 'account-check-outline',
  community: 'account-group-outline',
};

export function isSameAudience(first: AudienceValue, second: AudienceValue): boolean {
  return first.audience === second.audience && first.community?.id === second.community?.id;
}

/** Returns the audience of one community, or the public audience without one. */
export function toAudienceValue(community: CommunitySummary | undefined): AudienceValue {
  if (!community) return { audience: 'public' };
  const { id, name, visibility } = community;
  return { audience: 'community', community: { id, name, visibility } };
}
