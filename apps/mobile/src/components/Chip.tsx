import { View } from 'react-native';

import { createStyles } from '../theme/theme';
import { radius, sizes, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Reputation points, shown after the label. */
  detail?: string;
  icon?: IconName;
  /** Set for a chip that the user turns on and off. */
  isSelected?: boolean;
  /** Set to 'radio' where only one chip of a group can be selected. */
  role?: 'radio';
  accessibilityLabel?: string;
}

/** The touch target is taller than the chip, so wrapped rows need only a column gap. */
export function Chip({
  label,
  onPress,
  detail,
  icon,
  isSelected,
  role,
  accessibilityLabel,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'textSecondary';
  return (
    <Touchable
      role={role ?? (isSelected === undefined ? 'button' : 'checkbox')}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="caption" isBold color={color} numberOfLines={1}>
          {label}
          {detail !== undefined && (
            <Text variant="caption" isBold color="reputation">{` ${detail}`}</Text>
          )}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: React.ReactNode }) {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 2,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent },
}));
