import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ConfirmDialog';
import { PaneContext } from '../navigation/useNavigator';

/**
 * Asks before the user leaves a screen or a detail pane with unsaved input. Returns a function to
 * call after a successful save, which lets the next navigation through.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pane = use(PaneContext);
  const confirmAction = useConfirm();
  const isReleased = useRef(false);

  async function guardExit(exit: () => void) {
    const isConfirmed =
      isReleased.current ||
      (await confirmAction({
        title: t('common.discard.title'),
        description: t('common.discard.description'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) exit();
  }

  usePreventRemove(hasUnsavedInput && pane === null, ({ data: { action } }) => {
    void guardExit(() => navigation.dispatch(action));
  });

  useEffect(() => {
    if (hasUnsavedInput && pane?.side === 'detail') return pane.registerExitGuard(guardExit);
  });

  return function releaseGuard() {
    isReleased.current = true;
  };
}
