import type { AuditEntry, Report } from '../../api/generated';
import { buildUser } from './user';

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: crypto.randomUUID(),
    targetType: 'contribution',
    targetId: crypto.randomUUID(),
    targetUser: buildUser(),
    reason: 'scam',
    snapshot: 'Pay a deposit today for a free boiler.',
    media: [],
    state: 'open',
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildAuditEntry(overrides: Partial<AuditEntry> = {}): AuditEntry {
  return {
    id: crypto.randomUUID(),
    action: 'member_removed',
    actor: buildUser({ handle: 'priya', displayName: 'Priya Nair' }),
    targetUser: buildUser(),
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
