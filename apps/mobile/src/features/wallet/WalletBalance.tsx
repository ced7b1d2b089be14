import { useTranslation } from 'react-i18next';

import type { CoinBalance } from '../../api/generated';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/ErrorState';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import type { QueryResult } from '../../components/QueryView';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useNavigator } from '../../navigation/useNavigator';
import { textVariants } from '../../theme/tokens';
import { COIN_ICON, SOURCE_ICONS } from './coinIcon';

/** The balance, with links to what Coins have bought. */
export function WalletBalance({ query }: { query: QueryResult<CoinBalance> }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { openScreen } = useNavigator();
  const balance = query.currentData?.balance;

  function renderBalance() {
    if (balance === undefined && query.error)
      return <InlineError message={t('wallet.balanceFailed')} onRetry={query.refetch} />;
    if (balance === undefined)
      return (
        <Skeleton>
          <SkeletonBlock width={104} height={textVariants.numericDisplay.lineHeight} />
        </Skeleton>
      );
    return (
      <Row accessible role="img" aria-label={t('wallet.youHave', { count: balance })} gap="sm">
        <Icon name={COIN_ICON} color="coin" size={32} />
        <Text variant="numericDisplay" color="coin" numberOfLines={1} adjustsFontSizeToFit>
          {formatNumber(balance)}
        </Text>
      </Row>
    );
  }

  return (
    <Column gap="md">
      <Column align="center" gap="xs">
        {renderBalance()}
        <Text color="textSecondary" isCentered>
          {t('wallet.balanceCaption')}
        </Text>
      </Column>
      <Row justify="center" gap="sm" wrap>
        <Button
          label={t('wallet.unlockedItems.title')}
          icon={SOURCE_ICONS.unlock}
          variant="outline"
          size="pill"
          onPress={() => openScreen('UnlockedItems')}
        />
        <Button
          label={t('wallet.memberships.title')}
          icon={SOURCE_ICONS.tier}
          variant="outline"
          size="pill"
          onPress={() => openScreen('Memberships')}
        />
      </Row>
    </Column>
  );
}
