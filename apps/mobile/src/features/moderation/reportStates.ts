import type { ReportState } from '../../api/generated';
import type { IconName } from '../../components/Icon';

export const REPORT_STATES: readonly ReportState[] = ['open', 'upheld', 'dismissed', 'overturned'];

export const REPORT_STATE_ICONS: Record<ReportState, IconName> = {
  open: 'flag-outline',
  upheld: 'gavel',
  dismissed: 'flag-off-outline',
  overturned: 'undo-variant',
};
