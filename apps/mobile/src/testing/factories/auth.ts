import type { DeletionSummary, Passkey, PasskeyChallenge, Session } from '../../api/generated';

export function buildPasskeyChallenge(): PasskeyChallenge {
  return { challengeId: crypto.randomUUID(), options: { challenge: 'Y2hhbGxlbmdl' } };
}

export function buildPasskey(): Passkey {
  return { id: crypto.randomUUID(), name: 'Pixel 9', createdAt: '2026-03-04T12:00:00Z' };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    id: crypto.randomUUID(),
    deviceName: 'iPad',
    isCurrent: false,
    lastUsedAt: '2026-03-05T12:00:00Z',
    createdAt: '2026-03-04T12:00:00Z',
    ...overrides,
  };
}

export function buildDeletionSummary(overrides: Partial<DeletionSummary> = {}): DeletionSummary {
  return {
    coinBalance: 0,
    unpaidEarningsMinor: 0,
    currency: 'USD',
    hasPayoutInProgress: false,
    ownedCommunityCount: 0,
    ...overrides,
  };
}
