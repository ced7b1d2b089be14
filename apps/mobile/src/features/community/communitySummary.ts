import type { Community, CommunitySummary } from '../../api/generated';

/** Drops the fields that route params and stored drafts have no use for. */
export function toCommunitySummary({ id, name, visibility }: Community): CommunitySummary {
  return { id, name, visibility };
}
