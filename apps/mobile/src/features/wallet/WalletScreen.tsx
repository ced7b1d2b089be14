import { useTranslation } from 'react-i18next';

import { api } from '../../api/api';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import type { ScreenProps } from '../../navigation/routes';
import { COIN_ICON } from './coinIcon';
import { CoinPacks } from './CoinPacks';
import { LedgerEntryRow } from './LedgerEntryRow';
import { useCoinShortfall } from './useCoinShortfall';
import { WalletBalance } from './WalletBalance';

export function WalletScreen({ route }: ScreenProps<'Wallet'>) {
  const { t } = useTranslation();
  const balanceQuery = api.useGetCoinBalanceQuery();
  const ledgerQuery = api.useCoinLedgerEntriesInfiniteQuery({});
  const shortfall = useCoinShortfall(balanceQuery.data?.balance, route.params?.requiredCoins);

  return (
    <Screen title={t('wallet.title')}>
      <PagedList
        query={ledgerQuery}
        renderItem={({ item }) => <LedgerEntryRow entry={item} />}
        onRefresh={balanceQuery.refetch}
        header={
          <Column gap="lg" paddingHorizontal="lg" paddingVertical="sm">
            <WalletBalance query={balanceQuery} />
            {shortfall > 0 && (
              <Notice
                icon={COIN_ICON}
                iconColor="coin"
                title={t('wallet.shortfall.title', { count: shortfall })}
                description={t('wallet.shortfall.description')}
              />
            )}
            <CoinPacks />
            <SectionTitle>{t('wallet.history.title')}</SectionTitle>
          </Column>
        }
        empty={
          <EmptyState
            icon="history"
            iconColor="coin"
            title={t('wallet.history.emptyTitle')}
            description={t('wallet.history.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}
