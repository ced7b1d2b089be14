import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useNavigator } from '../../navigation/useNavigator';

/**
 * Returns how far `balance` is below `requiredCoins`, and closes the screen when a purchase removes
 * that shortfall. A cached balance that is sufficient from the start does not close it.
 */
export function useCoinShortfall(balance: number | undefined, requiredCoins = 0): number {
  const { goBack } = useNavigator();
  const isFocused = useIsFocused();
  const hadShortfall = useRef(false);

  useEffect(() => {
    if (balance === undefined || !isFocused) return;
    const hasShortfall = balance < requiredCoins;
    if (hadShortfall.current && !hasShortfall) goBack();
    hadShortfall.current = hasShortfall;
  }, [balance, requiredCoins, isFocused, goBack]);

  return balance === undefined ? 0 : Math.max(0, requiredCoins - balance);
}
