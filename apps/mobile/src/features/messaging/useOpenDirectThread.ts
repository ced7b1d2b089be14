import { randomUUID } from 'expo-crypto';

import { api } from '../../api/api';
import type { UserSummary } from '../../api/generated';
import { useRequest } from '../../hooks/useRequest';
import { useNavigator } from '../../navigation/useNavigator';

/** Returns a function that opens the viewer's direct thread with a user. */
export function useOpenDirectThread(
  navigationMethod: 'openScreen' | 'replaceScreen' = 'openScreen',
) {
  const navigateTo = useNavigator()[navigationMethod];
  const runRequest = useRequest();
  const [createThread, { isLoading }] = api.useCreateThreadMutation();

  return function openDirectThread(user: Pick<UserSummary, 'id'>) {
    if (isLoading) return;
    void runRequest(async () => {
      const threadInput = { id: randomUUID(), memberIds: [user.id] };
      const { id } = await createThread({ threadInput }).unwrap();
      navigateTo('Thread', { id });
    });
  };
}
