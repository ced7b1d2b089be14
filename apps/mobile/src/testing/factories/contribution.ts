import type { Contribution } from '../../api/generated';
import { buildUser } from './user';

export function buildContribution(overrides: Partial<Contribution> = {}): Contribution {
  return {
    id: crypto.randomUUID(),
    author: buildUser(),
    type: 'question',
    state: 'published',
    title: 'Is a heat pump worth it?',
    media: [],
    stepCount: 0,
    readingMinutes: 0,
    tags: [],
    audience: 'public',
    access: 'free',
    isLocked: false,
    helpfulCount: 0,
    replyCount: 0,
    isMarkedHelpful: false,
    isSaved: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
