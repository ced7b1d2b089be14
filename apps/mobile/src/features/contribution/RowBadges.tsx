import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Contribution } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { AccessBadge } from '../access/AccessBadge';

/** A row's state, its price, and the reason for which For you shows it. */
export function RowBadges({ contribution }: { contribution: Contribution }) {
  const { t } = useTranslation();
  const { reason, author, community } = contribution;
  const isAnswered = contribution.acceptedReplyId !== undefined;
  const isRemoved = contribution.state === 'removed';
  const isPaid = contribution.access !== 'free';
  if (!isAnswered && !isRemoved && !isPaid && !reason) return null;

  return (
    <Row gap="sm" wrap>
      {isRemoved && (
        <Badge
          icon="archive-outline"
          color="textSecondary"
          label={t('contribution.removed.badge')}
        />
      )}
      {isAnswered && (
        <Badge icon="check-circle" color="reputation" label={t('contribution.answered')} />
      )}
      {isPaid && <AccessBadge contribution={contribution} />}
      {reason && (
        <Text variant="caption" color="textTertiary" style={isPaid && styles.fullWidth}>
          {t(`contribution.reason.${reason.kind}`, {
            tag: reason.tag,
            name: author.displayName,
            community: community?.name,
          })}
        </Text>
      )}
    </Row>
  );
}

// On a tablet, the reason would otherwise continue the sentence about the buyers.
const styles = StyleSheet.create({ fullWidth: { width: '100%' } });
