import type { ReactNode } from 'react';
import { StyleSheet, Switch, useWindowDimensions, View } from 'react-native';

import { type ColorName, fixedColors } from '../theme/colors';
import { useColors } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Multiplied by the font scale, up to 2. With less room for the text, a trailing control wraps. */
const MIN_TEXT_WIDTH = 96;
/** Multiplied by the font scale, so that larger text is not truncated sooner. */
const MAX_TITLE_LINE_COUNT = 2;

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  isDestructive?: boolean;
}

function RowContent({
  title,
  subtitle,
  icon,
  iconColor,
  isDestructive,
  minTextWidth,
}: RowContentProps & { minTextWidth?: number }) {
  const { fontScale } = useWindowDimensions();
  return (
    <>
      {icon && <IconDisc icon={icon} color={isDestructive ? 'danger' : iconColor} />}
      <Column flex={1} style={{ minWidth: minTextWidth }}>
        <Text
          isBold
          color={isDestructive ? 'danger' : 'textPrimary'}
          numberOfLines={Math.ceil(MAX_TITLE_LINE_COUNT * fontScale)}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        )}
      </Column>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Replaces the chevron of a pressable row. In a pressable row it must not be a control. */
  trailing?: ReactNode;
  isDisabled?: boolean;
}

/** A row of a menu or a history. Its parent supplies the horizontal padding. */
export function ListRow({ onPress, trailing, isDisabled, ...content }: ListRowProps) {
  const { fontScale } = useWindowDimensions();
  if (!onPress) {
    return (
      <View style={[styles.row, styles.wrapping]}>
        <RowContent {...content} minTextWidth={MIN_TEXT_WIDTH * Math.min(fontScale, 2)} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={styles.row}>
      <RowContent {...content} />
      {trailing === undefined ? <Icon name="chevron-right" /> : trailing}
    </Touchable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect: () => void;
  isDisabled?: boolean;
}

export function RadioRow({ isSelected, onSelect, isDisabled, ...content }: RadioRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      disabled={isDisabled}
      style={styles.row}
    >
      <RowContent {...content} />
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accent' : 'border'}
      />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...content }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Row gap="md">
      {/* The switch alone is under 44 points high. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={[styles.row, styles.switchLabel]}
      >
        <RowContent {...content} />
      </Touchable>
      <Switch
        accessible
        accessibilityState={{ checked: value }}
        aria-label={content.title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ true: colors.accent, false: colors.border }}
        thumbColor={fixedColors.onImage}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  switchLabel: { flex: 1 },
  wrapping: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
});
