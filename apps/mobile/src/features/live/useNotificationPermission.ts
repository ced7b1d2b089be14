import { useEffect, useState } from 'react';

import { api } from '../../api/api';
import type { PermissionStatus } from '../../services/push';
import { useServices } from '../../services/services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** `status` is undefined until it is known, and is read again on return from the system settings. */
export function useNotificationPermission() {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const isInForeground = useAppSelector((state) => state.connectivity.isInForeground);
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    if (isInForeground) void push.getPermissionStatus().then(setStatus);
  }, [push, isInForeground]);

  async function requestPermission() {
    setStatus(await push.register());
    dispatch(api.util.invalidateTags(['LiveList']));
  }

  return { status, requestPermission };
}
