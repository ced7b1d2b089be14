import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import type { Payout, PayoutOutcome } from '../../api/generated';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormat } from '../../i18n/useFormat';
import { ReviewCard } from './ReviewCard';
import { StaffDecisionButton } from './StaffDecisionButton';

const OUTCOMES: PayoutOutcome[] = ['paid', 'failed'];

/** A payout that staff make outside the app, with the creator's address for arranging it. */
export function RequestedPayoutCard({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const copyText = useCopyText();
  const [decidePayout] = api.useDecidePayoutMutation();
  const { creator, creatorEmail = '' } = payout;
  // The contract shares Payout with the creator's own list; the staff list always has `creator`.
  if (!creator) return null;

  const amount = formatMoney(payout.amountMinor, payout.currency);

  const recordOutcome = (state: PayoutOutcome, reference: string) =>
    decidePayout({ id: payout.id, payoutDecisionInput: { state, reference } }).unwrap();

  return (
    <ReviewCard
      user={creator}
      caption={t('studio.payouts.detail.requested', { date: formatDate(payout.createdAt) })}
      actions={
        <ButtonRow>
          {OUTCOMES.map((outcome) => (
            <StaffDecisionButton
              key={outcome}
              decision={outcome}
              subject={{ name: creator.displayName, amount }}
              sendDecision={(reference) => recordOutcome(outcome, reference)}
            />
          ))}
        </ButtonRow>
      }
    >
      <Column>
        <Text variant="numericDisplay" numberOfLines={1} adjustsFontSizeToFit>
          {amount}
        </Text>
        <Row>
          <Text color="textSecondary">{creatorEmail}</Text>
          <IconButton
            icon="content-copy"
            size={18}
            color="textSecondary"
            label={t('studio.reviewPayouts.copyEmail', { email: creatorEmail })}
            onPress={() => copyText(creatorEmail, t('studio.reviewPayouts.emailCopied'))}
          />
        </Row>
      </Column>
    </ReviewCard>
  );
}
