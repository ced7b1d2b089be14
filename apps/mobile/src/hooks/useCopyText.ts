import { setStringAsync } from 'expo-clipboard';

import { describeError } from '../api/errors';
import { useToast } from '../components/Toast';
import { playToggleHaptic } from '../services/haptics';

/** Returns a function that writes to the clipboard and shows the result in a toast. */
export function useCopyText() {
  const showToast = useToast();

  return function copyText(text: string, successMessage: string) {
    playToggleHaptic();
    setStringAsync(text).then(
      () => showToast(successMessage),
      (error: unknown) => showToast(describeError(error), 'error'),
    );
  };
}
