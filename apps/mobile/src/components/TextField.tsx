import { type ReactNode, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { countCodePoints } from '../forms/schemas';
import { sizes, spacing, textVariants } from '../theme/tokens';
import { Field, FieldFrame, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

/** The counter appears when the text reaches this share of its limit. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps
  extends Omit<InputProps, 'maxLength'>, Omit<FieldProps, 'children' | 'counter'> {
  /** Shows a counter near the limit. Longer text is kept, and validation refuses it. */
  lengthLimit?: number;
  /** Uses the serif type in which people's writing is shown. */
  isContent?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  lengthLimit,
  isContent,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(inputProps.value ?? '');
  const counter =
    lengthLimit && length >= lengthLimit * COUNTER_THRESHOLD
      ? `${length}/${lengthLimit}`
      : undefined;

  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error} counter={counter}>
      <FieldFrame isFocused={isFocused} isInvalid={error !== undefined} style={styles.frame}>
        {leading}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isContent && textVariants.content,
            style,
          ]}
        />
        {trailing}
      </FieldFrame>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to one react-hook-form value. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs, paddingHorizontal: spacing.md },
  input: {
    flex: 1,
    minHeight: sizes.button - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  multiline: { minHeight: 112 },
});
