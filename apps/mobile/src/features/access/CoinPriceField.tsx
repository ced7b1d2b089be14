import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { limits } from '../../api/limits.generated';
import { Icon } from '../../components/Icon';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { createIntegerTextSchema } from '../../forms/schemas';
import { useFormat } from '../../i18n/useFormat';
import { spacing } from '../../theme/tokens';
import { COIN_ICON } from '../wallet/coinIcon';

/** The creator's share of one Coin, as in docs/coins.md. The server computes the actual Earnings. */
const EARNINGS_PER_COIN = { amountMinor: 7, currency: 'USD' };

const priceSchema = createIntegerTextSchema(limits.CoinPrice);

/** A price in Coins. Its default hint is what the creator earns from one payment. */
export function CoinPriceField({ hint, ...props }: TextFieldProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  function describeEarnings() {
    const price = priceSchema.safeParse(props.value);
    if (!price.success) return t('wallet.access.priceRange', limits.CoinPrice);
    const { amountMinor, currency } = EARNINGS_PER_COIN;
    const amount = formatMoney(Number(price.data) * amountMinor, currency);
    return t('wallet.access.earningsPerPayment', { amount });
  }

  return (
    <TextField
      {...props}
      hint={hint ?? describeEarnings()}
      leading={<Icon name={COIN_ICON} color="coin" size={20} />}
      inputMode="numeric"
      returnKeyType="done"
      autoComplete="off"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { marginLeft: spacing.xs } });
