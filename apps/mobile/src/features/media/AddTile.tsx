import { ActivityIndicator } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles, useColors } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';

interface AddTileProps {
  label: string;
  /** `cell` fills a grid cell with the icon alone, `row` is one line, and `panel` adds the hint. */
  variant: 'cell' | 'row' | 'panel';
  hint: string;
  isLoading: boolean;
  onPress: () => void;
}

/** The dashed control that opens the picker. */
export function AddTile({ label, variant, hint, isLoading, onPress }: AddTileProps) {
  const styles = useStyles();
  const colors = useColors();
  const iconSize = variant === 'row' ? 22 : 30;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.frame, styles[variant]]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.accent} style={{ height: iconSize }} />
      ) : (
        <Icon name="image-plus-outline" size={iconSize} color="accent" />
      )}
      {variant !== 'cell' && (
        <Text isBold isCentered color="accent">
          {label}
        </Text>
      )}
      {variant === 'panel' && (
        <Text variant="caption" color="textTertiary" isCentered>
          {hint}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  cell: { flex: 1 },
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
  panel: { minHeight: 168, gap: spacing.xs, backgroundColor: colors.surface },
}));
