import { useTranslation } from 'react-i18next';

import type { OpportunityResponseState } from '../../api/generated';
import { Badge } from '../../components/Badge';

const STATE_BADGES = {
  pending: { icon: 'clock-outline', color: 'accent' },
  accepted: { icon: 'check-circle', color: 'reputation' },
  declined: { color: 'textSecondary' },
} as const;

export function ResponseStateBadge({ state }: { state: OpportunityResponseState }) {
  const { t } = useTranslation();
  return <Badge {...STATE_BADGES[state]} label={t(`opportunity.responseState.${state}`)} />;
}
