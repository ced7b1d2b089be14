import type { Reply } from '../../api/generated';
import { buildUser } from './user';

export function buildReply(overrides: Partial<Reply> = {}): Reply {
  return {
    id: crypto.randomUUID(),
    contributionId: crypto.randomUUID(),
    author: buildUser({ handle: 'joon_p', displayName: 'Joon Park', reputation: 96 }),
    body: 'Do the loft first.',
    isEntry: false,
    isAccepted: false,
    helpfulCount: 0,
    isMarkedHelpful: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
