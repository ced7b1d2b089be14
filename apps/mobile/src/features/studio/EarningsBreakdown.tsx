import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EarningsSummary } from '../../api/generated';
import { Card, Column, Divider, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { sumAmounts } from './sumAmounts';

const SUMMARY_STATES = ['pending', 'available', 'paid'] as const;

/** All Earnings by state and by source. */
export function EarningsBreakdown({ earnings }: { earnings: EarningsSummary }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { bySource, currency } = earnings;
  const totalMinor = sumAmounts(bySource);
  return (
    <Card gap="lg">
      <Column gap="sm">
        <Row gap="md" wrap>
          {SUMMARY_STATES.map((state) => (
            <Column key={state} accessible style={styles.total}>
              <Text variant="caption" color="textTertiary">
                {t(`studio.earnings.state.${state}`)}
              </Text>
              <Text variant="title">{formatMoney(earnings[`${state}Minor`], currency)}</Text>
            </Column>
          ))}
        </Row>
        <Text variant="caption" color="textTertiary">
          {t('studio.earnings.explanation')}
        </Text>
      </Column>
      <Divider />
      {bySource.map(({ sourceType, amountMinor }) => (
        <Column key={sourceType} accessible gap="sm">
          <Row justify="space-between" gap="sm" wrap>
            <Text variant="label" color="textSecondary">
              {t(`studio.earnings.source.${sourceType}`)}
            </Text>
            <Text variant="label">{formatMoney(amountMinor, currency)}</Text>
          </Row>
          <ProgressBar fraction={totalMinor > 0 ? amountMinor / totalMinor : 0} />
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 } });
