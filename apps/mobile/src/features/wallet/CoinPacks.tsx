import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { InlineError } from '../../components/ErrorState';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppSelector } from '../../store/hooks';
import { CoinPackCard, PACK_CARD_HEIGHT } from './CoinPackCard';
import { selectHasPendingPurchase } from './pendingPurchasesSlice';
import { useCoinPacks } from './useCoinPacks';
import { useCoinPurchase } from './useCoinPurchase';

/** Wallet's store section: the packs, a purchase that awaits the server, and Restore. */
export function CoinPacks() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { packs, hasFailed, refetchPacks } = useCoinPacks();
  const { operation, buyPack, restorePurchases } = useCoinPurchase();
  const hasPendingPurchase = useAppSelector(selectHasPendingPurchase);
  const activeProductId = operation?.kind === 'purchase' ? operation.productId : undefined;

  function renderPacks() {
    if (!packs && isOffline) return null;
    if (!packs && hasFailed)
      return <InlineError message={t('wallet.packs.loadFailed')} onRetry={refetchPacks} />;
    if (!packs) return <CoinPacksSkeleton />;
    if (packs.length === 0)
      return (
        <Notice
          icon="store-off-outline"
          title={t('wallet.packs.unavailable.title')}
          description={t('wallet.packs.unavailable.description')}
        />
      );
    return (
      <Row gap="sm" align="stretch" wrap>
        {packs.map((pack) => (
          <CoinPackCard
            key={pack.productId}
            pack={pack}
            isLoading={pack.productId === activeProductId}
            isDisabled={isOffline}
            onPress={() => buyPack(pack)}
          />
        ))}
      </Row>
    );
  }

  return (
    <Column gap="md">
      <SectionTitle>{t('wallet.packs.title')}</SectionTitle>
      <Column gap="sm">
        {hasPendingPurchase && activeProductId === undefined && (
          <Notice
            icon="progress-clock"
            iconColor="coin"
            title={t('wallet.packs.pendingTitle')}
            description={t('wallet.packs.pendingDescription')}
          />
        )}
        {renderPacks()}
        {isOffline ? (
          <Notice
            icon="cloud-off-outline"
            title={t('wallet.packs.offline.title')}
            description={t('wallet.packs.offline.description')}
          />
        ) : (
          <Button
            label={t('wallet.packs.restore')}
            variant="text"
            size="pill"
            isLoading={operation?.kind === 'restore'}
            onPress={restorePurchases}
          />
        )}
      </Column>
    </Column>
  );
}

function CoinPacksSkeleton() {
  return (
    <Skeleton>
      <Row justify="space-between">
        <SkeletonBlock width="32%" height={PACK_CARD_HEIGHT} corner="card" />
        <SkeletonBlock width="32%" height={PACK_CARD_HEIGHT} corner="card" />
        <SkeletonBlock width="32%" height={PACK_CARD_HEIGHT} corner="card" />
      </Row>
    </Skeleton>
  );
}
