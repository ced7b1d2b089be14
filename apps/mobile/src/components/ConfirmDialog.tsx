import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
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
  return (
    <Dialog label={title} testID="confirm-dialog" onDismiss={() => onAnswer(false)}>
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
    </Dialog>
  );
}
