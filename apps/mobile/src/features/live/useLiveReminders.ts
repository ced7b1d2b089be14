import { useEffect } from 'react';

import { api } from '../../api/api';
import { useNavigator } from '../../navigation/useNavigator';
import { useServices } from '../../services/services';

/** Keeps the reminder list loaded, for the listener that schedules it, and opens a tapped reminder. */
export function useLiveReminders() {
  const { push } = useServices();
  const { openScreen } = useNavigator();
  api.endpoints.getLiveReminders.useQuerySubscription(undefined);
  useEffect(() => push.onReceive((id) => openScreen('LiveRoom', { id })), [push, openScreen]);
}
