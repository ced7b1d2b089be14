import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { fixedColors } from '../theme/colors';
import { createStyles } from '../theme/theme';
import { durations, radius, spacing } from '../theme/tokens';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type ConfirmAction = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<ConfirmAction | null>(null);

/** Returns a function that shows a dialog and resolves to the user's answer. */
export function useConfirm(): ConfirmAction {
  const confirmAction = use(ConfirmContext);
  if (!confirmAction) throw new Error('useConfirm requires a ConfirmProvider');
  return confirmAction;
}

interface ConfirmDialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [dialogProps, setDialogProps] = useState<ConfirmDialogProps | null>(null);
  const confirmAction = useCallback<ConfirmAction>(async (confirmation) => {
    const isConfirmed = await new Promise<boolean>((onAnswer) =>
      setDialogProps({ ...confirmation, onAnswer }),
    );
    setDialogProps(null);
    return isConfirmed;
  }, []);

  return (
    <ConfirmContext value={confirmAction}>
      {children}
      {dialogProps && <ConfirmDialog {...dialogProps} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  title,
  description,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <Animated.View entering={FadeIn.duration(durations.short)} style={styles.backdrop}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.centered}
        >
          <Column
            role="alertdialog"
            testID="confirm-dialog"
            aria-label={title}
            gap="xl"
            padding="xl"
            style={styles.dialog}
          >
            <Column gap="sm">
              <Text role="heading" variant="title">
                {title}
              </Text>
              <Text color="textSecondary">{description}</Text>
            </Column>
            <Column gap="sm">
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={() => onAnswer(true)}
              />
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="outline"
                onPress={() => onAnswer(false)}
              />
            </Column>
          </Column>
        </ScrollView>
      </Animated.View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: fixedColors.backdrop },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    borderRadius: radius.sheet,
    backgroundColor: colors.surfaceRaised,
  },
}));
