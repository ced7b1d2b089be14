import type { Earning, EarningsSummary, Eligibility, Payout, Studio } from '../../api/generated';

export function buildEligibility(overrides: Partial<Eligibility> = {}): Eligibility {
  return {
    creatorStatus: 'eligible',
    reputation: 120,
    requiredReputation: 100,
    accountAgeDays: 200,
    requiredAccountAgeDays: 30,
    hasRecentUpheldReport: false,
    reportWindowDays: 90,
    ...overrides,
  };
}

export function buildEarningsSummary(overrides: Partial<EarningsSummary> = {}): EarningsSummary {
  return {
    currency: 'USD',
    pendingMinor: 0,
    availableMinor: 0,
    paidMinor: 0,
    minimumPayoutMinor: 2500,
    bySource: [],
    byMonth: [],
    ...overrides,
  };
}

export function buildStudio(overrides: Partial<Studio> = {}): Studio {
  return {
    eligibility: buildEligibility(),
    earnings: buildEarningsSummary(),
    lockedContributionCount: 0,
    unlockCount: 0,
    activeTierCount: 0,
    tierMemberCount: 0,
    ...overrides,
  };
}

export function buildEarning(overrides: Partial<Earning> = {}): Earning {
  return {
    id: crypto.randomUUID(),
    sourceType: 'unlock',
    sourceTitle: 'Size a heat pump',
    coins: 5,
    amountMinor: 35,
    currency: 'USD',
    state: 'pending',
    createdAt: '2020-03-01T12:00:00',
    availableAt: '2020-03-15T12:00:00',
    ...overrides,
  };
}

export function buildPayout(overrides: Partial<Payout> = {}): Payout {
  return {
    id: crypto.randomUUID(),
    amountMinor: 12_000,
    currency: 'USD',
    state: 'requested',
    createdAt: '2020-03-01T12:00:00',
    ...overrides,
  };
}
