import { api } from '../../api/api';
import type { NotificationKind } from '../../api/generated';
import { useAccount } from '../../hooks/useAccount';
import { useOptimisticUpdate } from '../../hooks/useOptimisticUpdate';

export function useMutedKinds() {
  const storedAccount = useAccount();
  // The optimistic update patches the cached response; the stored account follows the server.
  const { data: account = storedAccount } = api.endpoints.getAccount.useQueryState();
  const updateOptimistically = useOptimisticUpdate();
  const [updateNotificationSettings] = api.useUpdateNotificationSettingsMutation();

  function setKindMuted(kind: NotificationKind, isMuted: boolean) {
    const otherKinds = account.mutedKinds.filter((mutedKind) => mutedKind !== kind);
    const notificationSettings = { mutedKinds: isMuted ? [...otherKinds, kind] : otherKinds };
    updateOptimistically(account, notificationSettings, () =>
      updateNotificationSettings({ notificationSettings }).unwrap(),
    );
  }

  return { mutedKinds: account.mutedKinds, setKindMuted };
}
