import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tier, TierSummary } from '../../api/generated';
import { IconDisc } from '../../components/IconDisc';
import { Card, Column, Row } from '../../components/Layout';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { SOURCE_ICONS } from '../wallet/coinIcon';

interface TierHeadingProps {
  tier: TierSummary;
  /** Shown after the price. */
  detail?: string;
  isMuted: boolean;
  trailing?: ReactNode;
}

/** A tier's name and monthly price. */
export function TierHeading({ tier, detail, isMuted, trailing }: TierHeadingProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isMuted ? 'textTertiary' : 'coin';
  return (
    <Row gap="md">
      <IconDisc icon={SOURCE_ICONS.tier} color={color} />
      <Column flex={1}>
        <Text role="heading" variant="heading">
          {tier.name}
        </Text>
        <Row wrap style={styles.details}>
          <Text variant="caption" color={color} isBold>
            {t('wallet.monthlyPrice', { count: tier.monthlyCoins })}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color="textTertiary">
              {detail}
            </Text>
          )}
        </Row>
      </Column>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Row>
  );
}

interface TierCardProps {
  tier: Tier;
  isHighlighted?: boolean;
  /** A control at the end of the heading. */
  trailing?: ReactNode;
  /** Shown below the perks. */
  children?: ReactNode;
}

export function TierCard({ tier, isHighlighted = false, trailing, children }: TierCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { memberCount, state, perks } = tier;
  return (
    <Card style={[styles.card, isHighlighted && styles.highlighted]}>
      <TierHeading
        tier={tier}
        detail={memberCount > 0 ? t('tier.memberCount', { count: memberCount }) : undefined}
        isMuted={state === 'archived'}
        trailing={trailing}
      />
      <Text variant="content" color="textSecondary">
        {perks}
      </Text>
      {children}
    </Card>
  );
}

export function TierCardsSkeleton() {
  return (
    <Skeleton count={2}>
      <Column paddingHorizontal="lg" paddingVertical="sm">
        <SkeletonBlock height={168} corner="card" />
      </Column>
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderWidth: 1, borderColor: colors.surface },
  details: { columnGap: spacing.sm },
  trailing: { marginRight: -spacing.md },
  highlighted: { borderColor: colors.coin },
}));
