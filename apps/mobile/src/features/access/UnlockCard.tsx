import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api } from '../../api/api';
import type { Contribution } from '../../api/generated';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/IconDisc';
import { Card, Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNavigator } from '../../navigation/useNavigator';
import { spacing } from '../../theme/tokens';
import { BalanceLink } from '../wallet/BalanceLink';
import { COIN_ICON, SOURCE_ICONS } from '../wallet/coinIcon';
import { useSpendCoins } from '../wallet/useSpendCoins';

/** Lists what buyers thought of the contribution and how long access lasts. */
function listOfferSentences(t: TFunction, { buyerFeedback, tier, community }: Contribution) {
  const sentences: string[] = [];
  if (buyerFeedback && buyerFeedback.buyerCount > 0) {
    const { buyerCount: count, helpfulCount } = buyerFeedback;
    sentences.push(`${t('wallet.unlock.helpfulShare', { count, helpfulCount })}.`);
  }
  if (tier)
    sentences.push(t('wallet.unlock.tierTerms', { tier: tier.name, count: tier.monthlyCoins }));
  if (community?.visibility === 'private')
    sentences.push(t('wallet.unlock.privateTerms', { community: community.name }));
  else if (!tier) sentences.push(t('wallet.unlock.coinTerms'));
  return sentences;
}

/** Replaces the body of a locked contribution with its terms and the way to open it. */
export function UnlockCard({ contribution }: { contribution: Contribution }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const isOffline = useIsOffline();
  const { id, type, author, stepCount, tier, coinPrice } = contribution;

  return (
    <Card paddingVertical="md">
      <Column align="center" gap="md" style={styles.heading}>
        <IconDisc icon="lock" color="coin" size={56} />
        <Text role="heading" variant="title" isCentered>
          {t(`wallet.unlock.title.${type}`, { count: stepCount })}
        </Text>
      </Column>
      <View>
        {listOfferSentences(t, contribution).map((sentence) => (
          <Text key={sentence} color="textSecondary" isCentered>
            {sentence}
          </Text>
        ))}
      </View>
      <View>
        {tier && (
          <Button
            label={t('wallet.unlock.join')}
            icon={SOURCE_ICONS.tier}
            variant="coin"
            isDisabled={isOffline}
            onPress={() => openScreen('JoinMembership', { creatorId: author.id, tierId: tier.id })}
          />
        )}
        {coinPrice !== undefined && (
          <UnlockButton key={id} contributionId={id} price={coinPrice} isDisabled={isOffline} />
        )}
        {isOffline ? (
          <Text variant="caption" color="textTertiary" isCentered style={styles.offlineNote}>
            {t('wallet.unlock.offline')}
          </Text>
        ) : (
          <BalanceLink />
        )}
      </View>
    </Card>
  );
}

interface UnlockButtonProps {
  contributionId: string;
  price: number;
  isDisabled: boolean;
}

function UnlockButton({ contributionId, price, isDisabled }: UnlockButtonProps) {
  const { t } = useTranslation();
  const spendCoins = useSpendCoins();
  const [sendUnlock, { isLoading, isSuccess }] = api.useUnlockContributionMutation();

  function unlockContribution() {
    const unlockInput = { contributionId, expectedPrice: price };
    void spendCoins(price, () => sendUnlock({ unlockInput }).unwrap(), {
      successMessage: t('wallet.unlock.success', { count: price }),
    });
  }

  return (
    <Button
      label={t('wallet.unlock.action', { count: price })}
      icon={COIN_ICON}
      variant="coin"
      // After a success, the spinner stays until the refetched body replaces the card.
      isLoading={isLoading || isSuccess}
      isDisabled={isDisabled}
      onPress={unlockContribution}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md },
  offlineNote: { paddingVertical: spacing.md },
});
