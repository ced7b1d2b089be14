import type { Person, Profile } from '../../api/generated';
import { buildUser } from './user';

export function buildPerson(overrides: Partial<Person> = {}): Person {
  return { ...buildUser(), bio: '', sharedTags: [], isFollowed: false, ...overrides };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildUser(),
    bio: 'Heating engineer.',
    tags: ['retrofit'],
    reputationSummary: { peopleHelpedCount: 0, byKind: [], byTag: [] },
    followerCount: 0,
    followingCount: 0,
    isFollowed: false,
    isFollower: false,
    isBlocked: false,
    isCreator: false,
    hasTiers: false,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
