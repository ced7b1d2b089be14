import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Contribution } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { IconDisc } from '../../components/IconDisc';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNavigator } from '../../navigation/useNavigator';
import { GUTTER, spacing } from '../../theme/tokens';
import { getHeadline } from '../contribution/contributionText';
import { CONTRIBUTION_ICONS } from '../contribution/contributionTypes';

/** One of the creator's paid contributions, with its price and sales. */
export function LockedContentRow({ contribution }: { contribution: Contribution }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  const { id, type, tier, coinPrice = 0, buyerFeedback } = contribution;
  const headline = getHeadline(t, contribution);
  const details = buyerFeedback
    ? [
        t('studio.unlockCount', { count: buyerFeedback.buyerCount }),
        t('studio.lockedContent.helpfulCount', { value: buyerFeedback.helpfulCount }),
      ]
    : [t('studio.lockedContent.membersOnly')];

  return (
    <Row gap="xs" style={styles.row}>
      <Touchable onPress={() => openScreen('Contribution', { id })} style={styles.summary}>
        <IconDisc icon={CONTRIBUTION_ICONS[type]} />
        <Column flex={1} gap="xs">
          <Text isBold numberOfLines={2}>
            {headline}
          </Text>
          <Row wrap style={styles.details}>
            <Badge
              icon="lock"
              color="coin"
              label={tier?.name ?? t('common.coins', { count: coinPrice })}
            />
            <Text variant="caption" color="textTertiary">
              {details.join(' · ')}
            </Text>
          </Row>
        </Column>
      </Touchable>
      <IconButton
        icon="pencil-outline"
        color="textSecondary"
        size={22}
        label={t('studio.lockedContent.editLabel', { title: headline })}
        onPress={() => openScreen('EditAccess', { contribution })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: GUTTER, paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  details: { columnGap: spacing.sm, rowGap: spacing.xs },
});
