import { useTranslation } from 'react-i18next';

import type { CreatorTiers, Tier } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Card, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useNavigator } from '../../navigation/useNavigator';
import { JoinTierButton } from './JoinTierButton';
import { RenewalControls } from './RenewalControls';
import { TierCard, TierHeading } from './TierCard';

interface TierOffersProps {
  tiers: CreatorTiers;
  /** The tier of the locked contribution from which the viewer came. */
  requiredTierId?: string;
}

/** A creator's tiers, each with what the viewer can do: join, upgrade, or manage the renewal. */
export function TierOffers({ tiers: { items, subscription }, requiredTierId }: TierOffersProps) {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const requiredTier = items.find(({ id }) => id === requiredTierId);
  const currentTierId = subscription?.tier.id;

  const includesRequiredTier = (tier: Tier) =>
    requiredTier !== undefined && tier.monthlyCoins >= requiredTier.monthlyCoins;

  function renderOffer(tier: Tier) {
    if (subscription && tier.id === currentTierId) {
      return (
        <>
          <Row>
            <Badge icon="check-circle" color="coin" label={t('tier.offer.current')} />
          </Row>
          <RenewalControls subscription={subscription} />
        </>
      );
    }
    if (tier.joinPrice === undefined) {
      const isIncluded = subscription && tier.monthlyCoins <= subscription.tier.monthlyCoins;
      return (
        <Text variant="caption" color="textTertiary">
          {t(isIncluded ? 'tier.offer.included' : 'tier.offer.unavailable')}
        </Text>
      );
    }
    return (
      <>
        <JoinTierButton
          tier={tier}
          price={tier.joinPrice}
          subscription={subscription}
          onJoined={() => {
            if (includesRequiredTier(tier)) goBack();
          }}
        />
        {requiredTier && (
          <Text variant="caption" color="textTertiary" isCentered>
            {t(includesRequiredTier(tier) ? 'tier.offer.opensItem' : 'tier.offer.excludesItem')}
          </Text>
        )}
      </>
    );
  }

  return (
    <>
      {requiredTierId !== undefined && !requiredTier && (
        <Notice
          icon="archive-outline"
          title={t('tier.offer.requiredTierArchived.title')}
          description={t('tier.offer.requiredTierArchived.description')}
        />
      )}
      {/* An archived tier is not listed, but its members keep their paid period. */}
      {subscription && !items.some(({ id }) => id === currentTierId) && (
        <Card>
          <TierHeading tier={subscription.tier} detail={t('tier.offer.current')} isMuted />
          <RenewalControls subscription={subscription} />
        </Card>
      )}
      {items.map((tier) => (
        <TierCard
          key={tier.id}
          tier={tier}
          isHighlighted={tier.id === (requiredTierId ?? currentTierId)}
        >
          {renderOffer(tier)}
        </TierCard>
      ))}
    </>
  );
}
