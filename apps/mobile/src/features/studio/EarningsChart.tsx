import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EarningsSummary, MonthEarnings } from '../../api/generated';
import { IconDisc } from '../../components/IconDisc';
import { Column, Divider, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../i18n/useFormat';
import { playToggleHaptic } from '../../services/haptics';
import { tintColor } from '../../theme/colors';
import { createStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { sumAmounts } from './sumAmounts';

const MAX_BAR_HEIGHT = 108;
const MIN_BAR_HEIGHT = 3;
const BAR_MARGIN = 6;
const AMOUNT_OVERHANG = 72;
/** A longer amount would leave the card if it were centered on the first or the last bar. */
const MAX_CENTERED_AMOUNT_LENGTH = 8;
/** Six labels share the card's width, so they cannot follow the system's largest text sizes. */
const MAX_LABEL_SCALE = 1.3;

/** Earnings by month. The selected bar, at first the highest, shows its amount. */
export function EarningsChart({ earnings: { byMonth, currency } }: { earnings: EarningsSummary }) {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormat();
  const styles = useStyles();
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const amounts = byMonth.map(({ amountMinor }) => amountMinor);
  const maxMinor = Math.max(0, ...amounts);
  const highest = byMonth[amounts.lastIndexOf(maxMinor)];

  if (!highest || maxMinor === 0) return <EmptyChart />;

  function selectMonth(month: string) {
    playToggleHaptic();
    setSelectedMonth(month);
  }

  const summary = t('studio.chart.summary', {
    total: formatMoney(sumAmounts(byMonth), currency),
    monthCount: byMonth.length,
    month: formatMonth(highest.month, 'long'),
    amount: formatMoney(maxMinor, currency),
  });
  return (
    <View>
      {/* A sibling of the bars, because an accessible parent would hide them from VoiceOver. */}
      <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill} />
      <Row
        role="radiogroup"
        aria-label={t('studio.chart.title')}
        align="stretch"
        style={styles.bars}
      >
        {byMonth.map((entry, index) => (
          <MonthBar
            key={entry.month}
            entry={entry}
            currency={currency}
            fraction={entry.amountMinor / maxMinor}
            isSelected={entry.month === (selectedMonth ?? highest.month)}
            isFirst={index === 0}
            isLast={index === byMonth.length - 1}
            onSelect={selectMonth}
          />
        ))}
      </Row>
    </View>
  );
}

function EmptyChart() {
  const { t } = useTranslation();
  return (
    <Column gap="xl" paddingVertical="sm">
      <Divider />
      <Column align="center" gap="sm" paddingHorizontal="lg">
        <IconDisc icon="chart-bar" />
        <Text color="textSecondary" isCentered>
          {t('studio.chart.empty')}
        </Text>
      </Column>
    </Column>
  );
}

interface MonthBarProps {
  entry: MonthEarnings;
  currency: string;
  /** The amount as a share of the highest month's. */
  fraction: number;
  isSelected: boolean;
  isFirst: boolean;
  isLast: boolean;
  onSelect: (month: string) => void;
}

function MonthBar({
  entry,
  currency,
  fraction,
  isSelected,
  isFirst,
  isLast,
  onSelect,
}: MonthBarProps) {
  const { formatMoney, formatMonth } = useFormat();
  const styles = useStyles();
  const amount = formatMoney(entry.amountMinor, currency);
  const height = Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT);
  const isLong = amount.length > MAX_CENTERED_AMOUNT_LENGTH;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatMonth(entry.month, 'long')}: ${amount}`}
      onPress={() => onSelect(entry.month)}
      style={styles.month}
    >
      <View style={styles.plot}>
        {isSelected && (
          <View
            style={[
              styles.amount,
              isLong && isFirst && styles.firstAmount,
              isLong && isLast && styles.lastAmount,
            ]}
          >
            <Text
              variant="label"
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {amount}
            </Text>
          </View>
        )}
        <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
      </View>
      <Text
        variant="caption"
        color={isSelected ? 'textPrimary' : 'textTertiary'}
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {formatMonth(entry.month, 'short')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  bars: { marginHorizontal: -BAR_MARGIN },
  month: { flex: 1, justifyContent: 'flex-end', gap: spacing.xs },
  plot: { minHeight: MAX_BAR_HEIGHT + spacing.xxl, justifyContent: 'flex-end', gap: spacing.xs },
  // The amount is wider than its bar.
  amount: { marginLeft: -AMOUNT_OVERHANG, marginRight: -AMOUNT_OVERHANG, pointerEvents: 'none' },
  firstAmount: { marginLeft: BAR_MARGIN, alignItems: 'flex-start' },
  lastAmount: { marginRight: BAR_MARGIN, alignItems: 'flex-end' },
  bar: {
    marginHorizontal: BAR_MARGIN,
    borderRadius: radius.small,
    backgroundColor: tintColor(colors.accent, 0.4),
  },
  selectedBar: { backgroundColor: colors.accent },
}));
