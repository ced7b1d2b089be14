import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles } from '../theme/theme';
import { radius } from '../theme/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  /** Shown below the control while there is no error. */
  hint?: string;
  error?: string;
  /** Shown at the end of the label's line, such as "3/5". */
  counter?: string;
  children: ReactNode;
}

/** The label, hint and error around any form control. */
export function Field({ label, isOptional, hint, error, counter, children }: FieldProps) {
  const { t } = useTranslation();
  const note = counter ?? (isOptional ? t('common.optional') : undefined);
  return (
    <Column gap="sm">
      <Row justify="space-between" gap="sm">
        <Text variant="label">{label}</Text>
        {note !== undefined && (
          <Text variant="caption" color="textTertiary">
            {note}
          </Text>
        )}
      </Row>
      {children}
      <FieldError message={error} />
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

interface FieldFrameProps extends ViewProps {
  isFocused?: boolean;
  isInvalid?: boolean;
}

/** The outlined box of an input or a picker. */
export function FieldFrame({ isFocused, isInvalid, style, ...props }: FieldFrameProps) {
  const styles = useStyles();
  return (
    <Row
      {...props}
      style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid, style]}
    />
  );
}

/** Shows and announces a validation message. Renders nothing without one. */
export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert" gap="xs">
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <Text variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
