import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';
import { controlText, radius, sizes, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'text' | 'coin' | 'danger';

const VARIANTS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onAccent', fill: 'accent' },
  secondary: { content: 'textPrimary', fill: 'surface', border: 'border' },
  outline: { content: 'textPrimary', border: 'border' },
  text: { content: 'accent' },
  coin: { content: 'onAccent', fill: 'coin' },
  danger: { content: 'onAccent', fill: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'pill';
  icon?: IconName;
  iconColor?: ColorName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where it is ambiguous, as in a list of Follow buttons. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  iconColor,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { content, fill, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.touchTarget, style]}
    >
      <View
        style={[
          styles.shape,
          styles[size],
          fill && { backgroundColor: colors[fill] },
          border && { borderWidth: 1, borderColor: colors[border] },
        ]}
      >
        {/* The label stays in the layout while loading, so the button keeps its width. */}
        <Row gap="sm" justify="center" style={isLoading && styles.hidden}>
          {icon && (
            <Icon name={icon} size={size === 'large' ? 22 : 18} color={iconColor ?? content} />
          )}
          <Text
            variant="label"
            color={content}
            isCentered
            style={size === 'large' && controlText.button}
          >
            {label}
          </Text>
        </Row>
        {isLoading && (
          <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  shape: { justifyContent: 'center', paddingVertical: spacing.xs },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xl, borderRadius: radius.card },
  pill: {
    minHeight: sizes.pill,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
  hidden: { opacity: 0 },
});
