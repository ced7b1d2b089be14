import { api } from '../../api/api';
import { type Confirmation, useConfirm } from '../../components/ConfirmDialog';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppDispatch } from '../../store/hooks';
import { endSession } from '../../store/session';

/**
 * Signs out on the device even if the server cannot be told. The token is deleted either way, and
 * an unrevoked session expires after its idle timeout.
 */
export function useSignOut(confirmation: Confirmation) {
  const dispatch = useAppDispatch();
  const confirmAction = useConfirm();
  const isOffline = useIsOffline();
  const [revokeCurrentSession, { isLoading }] = api.useSignOutMutation();

  async function confirmSignOut() {
    if (!(await confirmAction(confirmation))) return;
    if (!isOffline) await revokeCurrentSession();
    await dispatch(endSession());
  }

  return { confirmSignOut: () => void confirmSignOut(), isSigningOut: isLoading };
}
