import { useTranslation } from 'react-i18next';

import type { CreatorStatus } from '../../api/generated';
import { Badge } from '../../components/Badge';

const STATUS_STYLES = {
  pending: { icon: 'clock-outline', color: 'accent' },
  eligible: { icon: 'check-decagram', color: 'reputation' },
  suspended: { icon: 'pause-circle', color: 'danger' },
} as const;

export function CreatorStatusBadge({ status }: { status: CreatorStatus }) {
  const { t } = useTranslation();
  if (status === 'none') return null;
  return <Badge {...STATUS_STYLES[status]} label={t(`studio.status.${status}`)} />;
}
