import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { describeFieldError } from '../api/errors';
import { countCodePoints } from '../forms/schemas';
import { createStyles, useColors } from '../theme/theme';
import { sizes, spacing } from '../theme/tokens';
import { FieldError } from './Field';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Column, Row } from './Layout';

interface ComposerProps extends Omit<InputProps, 'children'> {
  placeholder: string;
  value: string;
  lengthLimit: number;
  onSend: () => void;
  /** Allows sending without text. */
  hasAttachment?: boolean;
  isSending?: boolean;
  leading?: ReactNode;
  /** Shown instead of the send button while there is nothing to send. */
  idleActions?: ReactNode;
  /** Shown above the input. */
  children?: ReactNode;
}

/** The input bar for replies, messages and Live chat. Pass it as a Screen's footer. */
export function Composer({
  lengthLimit,
  onSend,
  hasAttachment = false,
  isSending = false,
  leading,
  idleActions,
  children,
  ...inputProps
}: ComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const length = countCodePoints(inputProps.value.trim());
  const isTooLong = length > lengthLimit;
  const isEmpty = length === 0 && !hasAttachment;

  function renderAction() {
    if (isSending)
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.accent}
          style={styles.spinner}
        />
      );
    if (isEmpty && idleActions) return idleActions;
    return (
      <IconButton
        icon="send"
        color="accent"
        label={t('common.send')}
        isDisabled={isEmpty || isTooLong}
        onPress={onSend}
      />
    );
  }

  return (
    <View style={styles.bar}>
      {children}
      {isTooLong && (
        <Column paddingHorizontal="lg">
          <FieldError message={describeFieldError({ code: 'too_long', limit: lengthLimit })} />
        </Column>
      )}
      <Row align="flex-end" gap="xs" style={[styles.controls, !leading && styles.withoutLeading]}>
        {leading}
        <Input aria-label={inputProps.placeholder} multiline {...inputProps} style={styles.input} />
        {renderAction()}
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  controls: { paddingHorizontal: spacing.xs },
  withoutLeading: { paddingLeft: spacing.lg },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 140,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
  },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
}));
