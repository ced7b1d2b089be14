import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { limits } from '../../api/limits.generated';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { DecisionSheet } from './DecisionSheet';
import { type PayoutDecision, RequestedPayoutCard } from './RequestedPayoutCard';

export function ReviewPayoutsScreen() {
  const { t } = useTranslation();
  const query = api.useRequestedPayoutsInfiniteQuery({});
  const [decision, setDecision] = useState<PayoutDecision | null>(null);
  return (
    <Screen title={t('studio.reviewPayouts.title')}>
      <PagedList
        query={query}
        renderItem={({ item }) => <RequestedPayoutCard payout={item} onDecide={setDecision} />}
        empty={
          <EmptyState
            icon="bank-check"
            iconColor="reputation"
            title={t('studio.reviewPayouts.emptyTitle')}
            description={t('studio.reviewPayouts.emptyDescription')}
          />
        }
      />
      {decision && <PayoutDecisionSheet {...decision} onClose={() => setDecision(null)} />}
    </Screen>
  );
}

function PayoutDecisionSheet({
  payoutId,
  outcome,
  ...sheetProps
}: PayoutDecision & { onClose: () => void }) {
  const [decidePayout] = api.useDecidePayoutMutation();
  const recordOutcome = (reference: string) =>
    decidePayout({ id: payoutId, payoutDecisionInput: { state: outcome, reference } }).unwrap();
  return (
    <DecisionSheet
      {...sheetProps}
      decision={outcome}
      noteLengthLimit={limits.PayoutDecisionInput.reference.maxLength}
      onSubmit={recordOutcome}
    />
  );
}
