import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Studio } from '../../api/generated';
import { Button } from '../../components/Button';
import { Card, Column, Row } from '../../components/Layout';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { CreatorStatusBadge } from './CreatorStatusBadge';
import { usePayoutRequest } from './usePayoutRequest';

/** The available, pending and paid Earnings, with the payout request. `children` show below them. */
export function EarningsCard({ studio, children }: { studio: Studio; children: ReactNode }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { requestPayout, isRequesting, disabledReason } = usePayoutRequest(studio);
  const { availableMinor, pendingMinor, paidMinor, currency } = studio.earnings;
  return (
    <Card gap="sm">
      <Row justify="space-between" gap="sm" wrap>
        <SectionTitle>{t('studio.earnings.available')}</SectionTitle>
        {studio.eligibility.creatorStatus === 'eligible' && (
          <CreatorStatusBadge status="eligible" />
        )}
      </Row>
      <Row justify="space-between" gap="sm" paddingVertical="xs" wrap>
        <Text variant="numericDisplay" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(availableMinor, currency)}
        </Text>
        <Button
          label={t('studio.payouts.request')}
          size="pill"
          isLoading={isRequesting}
          isDisabled={disabledReason !== undefined}
          onPress={requestPayout}
        />
      </Row>
      <Column gap="xs">
        <Text variant="caption" color="textTertiary">
          {t('studio.earnings.pendingAndPaid', {
            pending: formatMoney(pendingMinor, currency),
            paid: formatMoney(paidMinor, currency),
          })}
        </Text>
        {disabledReason !== undefined && (
          <Text variant="caption" color="textSecondary">
            {disabledReason}
          </Text>
        )}
      </Column>
      {children}
    </Card>
  );
}
