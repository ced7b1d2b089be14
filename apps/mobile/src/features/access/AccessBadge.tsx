import { useTranslation } from 'react-i18next';

import type { Contribution } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';

/** A paid contribution's price or tier and its buyers' helpful share, as items of a wrapping Row. */
export function AccessBadge({ contribution }: { contribution: Contribution }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { access, author, isLocked, tier, coinPrice = 0, buyerFeedback } = contribution;
  if (access === 'free') return null;

  const isUnlocked = !isLocked && author.id !== account.id;
  const coinLabel = isUnlocked
    ? t('wallet.unlock.unlocked')
    : t('common.coins', { count: coinPrice });
  return (
    <>
      <Badge
        icon={isUnlocked ? 'lock-open-variant' : 'lock'}
        color="coin"
        label={tier?.name ?? coinLabel}
      />
      {buyerFeedback && buyerFeedback.buyerCount > 0 && (
        <Text variant="caption" color="textTertiary">
          {t('wallet.unlock.helpfulShare', {
            count: buyerFeedback.buyerCount,
            helpfulCount: buyerFeedback.helpfulCount,
          })}
        </Text>
      )}
    </>
  );
}
