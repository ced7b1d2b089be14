import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ConfirmDialog';

/**
 * Asks before the user leaves a screen with unsaved input. Returns a function to call after a
 * successful save, which lets the next navigation through.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isReleased.current) {
      navigation.dispatch(action);
      return;
    }
    void confirmAction({
      title: t('common.discard.title'),
      description: t('common.discard.description'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  return function releaseGuard() {
    isReleased.current = true;
  };
}
