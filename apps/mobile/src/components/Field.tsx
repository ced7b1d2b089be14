import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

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

/** Shows and announces a validation message. Renders nothing without one. */
export function FieldError({ message }: { message?: string }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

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
