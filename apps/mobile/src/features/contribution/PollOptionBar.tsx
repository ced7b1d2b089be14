import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { tintColor } from '../../theme/colors';
import { createStyles } from '../../theme/theme';
import { durations, radius, sizes, spacing } from '../../theme/tokens';

interface PollOptionBarProps {
  label: string;
  /** The option's share of the votes, from 0 to 100. Undefined while the results are hidden. */
  percentage?: number;
  isVoted: boolean;
  /** Undefined once the viewer can no longer vote. */
  onVote?: () => void;
}

export function PollOptionBar({ label, percentage, isVoted, onVote }: PollOptionBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fillPercentage = useDerivedValue(() =>
    withTiming(percentage ?? 0, { duration: durations.long }),
  );
  const fillWidth = useAnimatedStyle(() => ({ width: `${fillPercentage.get()}%` }));
  const result =
    percentage === undefined ? undefined : t('contribution.poll.percentage', { value: percentage });

  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, isVoted && styles.votedFill, fillWidth]} />
      {onVote ? (
        <Touchable
          aria-label={t('contribution.poll.voteFor', { option: label })}
          onPress={onVote}
          style={styles.content}
        >
          <Icon name="radiobox-blank" size={18} color="accent" />
          <Text>{label}</Text>
        </Touchable>
      ) : (
        <View
          accessible
          role="group"
          aria-label={[label, result, isVoted && t('contribution.poll.ownVote')]
            .filter(Boolean)
            .join(', ')}
          style={styles.content}
        >
          <Row flex={1} gap="sm">
            <Text>{label}</Text>
            {isVoted && <Icon name="check-circle" size={18} color="accent" />}
          </Row>
          <Text variant="label">{result}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.surface },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: tintColor(colors.accent),
  },
  votedFill: { backgroundColor: tintColor(colors.accent, 0.34) },
  content: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
