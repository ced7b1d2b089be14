import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../i18n/useFormat';
import { createStyles, useColors } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { COIN_ICON } from './coinIcon';
import type { PricedCoinPack } from './useCoinPacks';

export const PACK_CARD_HEIGHT = 130;

interface CoinPackCardProps {
  pack: PricedCoinPack;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** One pack. The whole card is the button, so three of them fit on the narrowest phone. */
export function CoinPackCard({ pack, isLoading, isDisabled, onPress }: CoinPackCardProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={t('wallet.packs.buy', { coins: pack.coins, price: pack.displayPrice })}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.card}
    >
      <Icon name={COIN_ICON} color="coin" size={24} />
      <Text variant="title">{formatNumber(pack.coins)}</Text>
      <View style={styles.price}>
        <Text variant="label" color="onAccent" isCentered style={isLoading && styles.hidden}>
          {pack.displayPrice}
        </Text>
        {isLoading && (
          <ActivityIndicator aria-hidden color={colors.onAccent} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexGrow: 1,
    minHeight: PACK_CARD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  price: {
    alignSelf: 'stretch',
    // Wider than a typical price, so that the cards grow from equal widths.
    minWidth: 72,
    minHeight: sizes.pill,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  hidden: { opacity: 0 },
}));
