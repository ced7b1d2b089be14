import { useTranslation } from 'react-i18next';

import type { Payout, PayoutState } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { IconDisc } from '../../components/IconDisc';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import type { ColorName } from '../../theme/colors';

const STATE_COLORS: Record<PayoutState, ColorName> = {
  requested: 'accent',
  paid: 'reputation',
  failed: 'danger',
};

export function PayoutRow({ payout }: { payout: Payout }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { state, reference } = payout;
  const date = formatDate(payout.decidedAt ?? payout.createdAt);
  return (
    <Row accessible align="flex-start" gap="md" paddingHorizontal="lg" paddingVertical="sm">
      <IconDisc icon="bank-outline" />
      <Column flex={1}>
        <Row justify="space-between" wrap>
          <Text isBold>{formatMoney(payout.amountMinor, payout.currency)}</Text>
          <Badge color={STATE_COLORS[state]} label={t(`studio.payouts.state.${state}`)} />
        </Row>
        <Text variant="caption" color="textTertiary">
          {t(`studio.payouts.detail.${state}`, { date, reference })}
        </Text>
      </Column>
    </Row>
  );
}
