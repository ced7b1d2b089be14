import type { Tier, TierSubscription } from '../../api/generated';
import { buildUser } from './user';

export function buildTier(overrides: Partial<Tier> = {}): Tier {
  return {
    id: crypto.randomUUID(),
    name: 'Workshop Circle',
    monthlyCoins: 20,
    perks: 'Case notes every month.',
    state: 'active',
    memberCount: 0,
    ...overrides,
  };
}

export function buildTierSubscription(overrides: Partial<TierSubscription> = {}): TierSubscription {
  return {
    id: crypto.randomUUID(),
    tier: buildTier(),
    creator: buildUser(),
    state: 'active',
    isCancelled: false,
    willRenew: true,
    renewsAt: '2099-02-04T12:00:00',
    ...overrides,
  };
}
