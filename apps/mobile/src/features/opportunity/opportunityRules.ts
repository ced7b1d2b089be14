import dayjs from 'dayjs';

import type { Contribution, Opportunity } from '../../api/generated';

/** The reputation that the server awards to each side of a completed collaboration. */
export const COLLABORATION_POINTS = 20;

export interface OpportunityProps {
  contribution: Contribution;
  /** `contribution.opportunity`, known to be present. */
  opportunity: Opportunity;
}

/** Also compares the clock, because a cached contribution keeps the state that it was loaded in. */
export function isPastDeadline({ state, endsAt }: Contribution): boolean {
  return state === 'closed' || (endsAt !== undefined && dayjs().isAfter(endsAt));
}
