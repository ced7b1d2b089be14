import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { api } from '../../api/api';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNavigator } from '../../navigation/useNavigator';
import { sizes } from '../../theme/tokens';

/** The viewer's balance on one line, which opens Wallet. */
export function BalanceLink() {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const balance = api.useGetCoinBalanceQuery().data?.balance;
  return (
    <Touchable onPress={() => openScreen('Wallet')} style={styles.link}>
      <Text variant="caption" color="textTertiary" isCentered>
        {balance !== undefined && `${t('wallet.youHave', { count: balance })} · `}
        <Text variant="caption" color="link">
          {t('wallet.title')}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
