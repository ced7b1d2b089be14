import { useTranslation } from 'react-i18next';

import type { Contribution } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { OPPORTUNITY_ICONS } from './opportunityKinds';
import { isPastDeadline } from './opportunityRules';

const STATE_BADGES = {
  in_progress: { icon: 'progress-clock', color: 'accent' },
  completed: { icon: 'check-circle', color: 'reputation' },
  cancelled: { icon: 'cancel', color: 'textSecondary' },
} as const;

/** An opportunity's kind, then its deadline while it is open or its state afterwards. */
export function OpportunityStatus({ contribution }: { contribution: Contribution }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { opportunity, endsAt } = contribution;
  if (!opportunity) return null;

  const { kind, state } = opportunity;
  return (
    <Row gap="sm" wrap>
      <Badge
        icon={OPPORTUNITY_ICONS[kind]}
        label={t(`opportunity.${state === 'open' ? 'kind' : 'pastKind'}.${kind}`)}
      />
      {state !== 'open' && (
        <Badge {...STATE_BADGES[state]} label={t(`opportunity.state.${state}`)} />
      )}
      {state === 'open' && endsAt !== undefined && (
        <Text variant="caption" color="textTertiary">
          {t(isPastDeadline(contribution) ? 'opportunity.deadlinePassed' : 'opportunity.deadline', {
            date: formatDate(endsAt),
          })}
        </Text>
      )}
    </Row>
  );
}
