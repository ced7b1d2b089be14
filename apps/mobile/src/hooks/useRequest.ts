import { describeError, NETWORK_ERROR } from '../api/errors';
import { type Confirmation, useConfirm } from '../components/ConfirmDialog';
import { useToast } from '../components/Toast';
import { useIsOffline } from './useIsOffline';

interface RequestOptions {
  /** Asked before the request is sent. */
  confirmation?: Confirmation;
  successMessage?: string;
}

/**
 * Returns a function that runs a user's action against the server and resolves to whether it
 * succeeded. It never rejects: being offline and any failure are shown in a toast.
 */
export function useRequest() {
  const isOffline = useIsOffline();
  const showToast = useToast();
  const confirmAction = useConfirm();

  return async function runRequest(
    sendRequest: () => Promise<unknown>,
    { confirmation, successMessage }: RequestOptions = {},
  ): Promise<boolean> {
    if (isOffline) {
      showToast(describeError(NETWORK_ERROR), 'error');
      return false;
    }
    if (confirmation && !(await confirmAction(confirmation))) return false;
    try {
      await sendRequest();
    } catch (error) {
      showToast(describeError(error), 'error');
      return false;
    }
    if (successMessage) showToast(successMessage);
    return true;
  };
}
