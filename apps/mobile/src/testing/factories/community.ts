import type { Community, CommunityMember } from '../../api/generated';
import { buildUser } from './user';

export function buildCommunity(overrides: Partial<Community> = {}): Community {
  return {
    id: crypto.randomUUID(),
    name: 'Home Energy',
    category: 'cause',
    description: 'Warmer homes and smaller bills.',
    visibility: 'public',
    rules: [],
    tags: [],
    sharedTags: [],
    memberCount: 2481,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildCommunityMember(overrides: Partial<CommunityMember> = {}): CommunityMember {
  return {
    user: buildUser(),
    role: 'member',
    state: 'active',
    wasRemoved: false,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
