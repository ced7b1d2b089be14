import type { Eligibility, Studio } from '../../api/generated';

/** Returns the creator status or, for a member without one, the first obstacle to a review. */
export function getEligibilityStage(eligibility: Eligibility) {
  if (eligibility.creatorStatus !== 'none') return eligibility.creatorStatus;
  if (eligibility.declineReason !== undefined) return 'declined';
  if (eligibility.reputation < eligibility.requiredReputation) return 'lowReputation';
  if (eligibility.hasRecentUpheldReport) return 'recentReport';
  if (eligibility.accountAgeDays < eligibility.requiredAccountAgeDays) return 'newAccount';
  return 'qualified';
}

/** A former creator keeps the tools, to request payouts, archive tiers and make content free. */
export function hasCreatorTools(studio: Studio): boolean {
  return (
    studio.eligibility.creatorStatus === 'eligible' ||
    studio.lockedContributionCount > 0 ||
    studio.activeTierCount > 0 ||
    studio.earnings.bySource.some(({ amountMinor }) => amountMinor > 0)
  );
}
