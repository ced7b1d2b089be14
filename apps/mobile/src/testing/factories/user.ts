import type { Account, UserSummary } from '../../api/generated';

export function buildUser(overrides: Partial<UserSummary> = {}): UserSummary {
  return {
    id: crypto.randomUUID(),
    handle: 'tomas_k',
    displayName: 'Tomas Keller',
    reputation: 1240,
    ...overrides,
  };
}

/** The user that renderScreen signs in by default. */
export const viewer = buildUser({
  handle: 'ana_build',
  displayName: 'Ana Ribeiro',
  reputation: 40,
});

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    ...viewer,
    email: 'ana@example.com',
    bio: '',
    tags: ['retrofit'],
    isOnboarded: true,
    isCreator: false,
    creatorStatus: 'none',
    isStaff: false,
    mutedKinds: [],
    shareBaseUrl: 'https://goodturn.example.com',
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
