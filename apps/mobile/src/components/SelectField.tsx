import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/theme';
import { controlText, sizes, spacing } from '../theme/tokens';
import { Field, FieldFrame, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectFieldProps extends Omit<FieldProps, 'children' | 'counter'> {
  icon: IconName;
  text: string;
  isPlaceholder?: boolean;
  /** Shows the value with a lock, and no control. */
  isReadOnly?: boolean;
  onPress: () => void;
  /** A control that replaces the chevron. */
  trailing?: ReactNode;
  /** Shown below the frame. */
  children?: ReactNode;
}

/** A field that shows its value and opens a picker. */
export function SelectField({
  icon,
  text,
  isPlaceholder,
  isReadOnly,
  onPress,
  trailing,
  children,
  ...fieldProps
}: SelectFieldProps) {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} color={isReadOnly ? 'textTertiary' : 'accent'} />
      <Text color={isPlaceholder ? 'textTertiary' : 'textPrimary'} style={styles.text}>
        {text}
      </Text>
    </>
  );

  if (isReadOnly) {
    return (
      <Field {...fieldProps}>
        <FieldFrame style={styles.readOnly}>
          <View style={styles.control}>
            {content}
            <Icon name="lock-outline" size={18} color="textTertiary" />
          </View>
        </FieldFrame>
      </Field>
    );
  }
  return (
    <Field {...fieldProps}>
      <FieldFrame isInvalid={fieldProps.error !== undefined}>
        <Touchable
          aria-label={`${fieldProps.label}: ${text}`}
          accessibilityHint={fieldProps.error ?? fieldProps.hint}
          onPress={() => onPress()}
          style={styles.control}
        >
          {content}
          {!trailing && <Icon name="chevron-down" />}
        </Touchable>
        {trailing}
      </FieldFrame>
      {children}
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  readOnly: { borderColor: colors.divider },
  control: {
    flex: 1,
    minHeight: sizes.button - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { ...controlText.input, flex: 1 },
}));
