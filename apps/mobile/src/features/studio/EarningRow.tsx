import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Earning } from '../../api/generated';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { SOURCE_ICONS } from '../wallet/coinIcon';

export function EarningRow({ earning }: { earning: Earning }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const { sourceType, state } = earning;
  const isReversed = state === 'reversed';
  const details = [
    t('common.coins', { count: earning.coins }),
    formatDate(earning.createdAt),
    state === 'pending'
      ? t('studio.earnings.pendingUntil', { date: formatDate(earning.availableAt) })
      : t(`studio.earnings.state.${state}`),
  ];
  return (
    <Column accessible paddingHorizontal="lg">
      <ListRow
        icon={SOURCE_ICONS[sourceType]}
        iconColor={isReversed ? 'textTertiary' : 'accent'}
        title={earning.sourceTitle ?? t(`wallet.history.reason.${sourceType}`)}
        subtitle={details.join(' · ')}
        trailing={
          <Text
            isBold
            color={isReversed ? 'textTertiary' : 'textPrimary'}
            style={isReversed && styles.reversed}
          >
            {formatMoney(earning.amountMinor, earning.currency)}
          </Text>
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({ reversed: { textDecorationLine: 'line-through' } });
