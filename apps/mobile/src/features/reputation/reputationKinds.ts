import type { ReputationEventKind, ReputationSummary } from '../../api/generated';
import type { IconName } from '../../components/Icon';

/** The kinds that add points, in display order. */
export const EARNING_KINDS = [
  'accepted_answer',
  'helpful_mark',
  'collab_completed',
  'participation_week',
] as const satisfies ReputationEventKind[];

export const REPUTATION_KINDS = [...EARNING_KINDS, 'report_upheld'] as const;

export const REPUTATION_ICONS: Record<ReputationEventKind, IconName> = {
  accepted_answer: 'check-circle-outline',
  helpful_mark: 'leaf',
  collab_completed: 'handshake-outline',
  participation_week: 'calendar-check-outline',
  report_upheld: 'flag-outline',
};

/** `summary` omits a kind whose points are 0. */
export function getKindPoints(summary: ReputationSummary, kind: ReputationEventKind): number {
  return summary.byKind.find((entry) => entry.kind === kind)?.points ?? 0;
}

export function getPointsColor(points: number) {
  if (points === 0) return 'textTertiary';
  return points > 0 ? 'reputation' : 'danger';
}
