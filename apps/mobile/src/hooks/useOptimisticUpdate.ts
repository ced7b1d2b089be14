import { patchCachedEntity } from '../api/cachedEntities';
import { playToggleHaptic } from '../services/haptics';
import { useAppDispatch } from '../store/hooks';
import { useRequest } from './useRequest';

/** The last request per entity id. Each waits for the previous one, so quick toggles arrive in order. */
const pendingRequests = new Map<string, Promise<unknown>>();

/**
 * Returns a function that applies `changes` to every cached copy of `entity` at once, sends the
 * request, and restores the previous values with a toast if it fails.
 */
export function useOptimisticUpdate() {
  const dispatch = useAppDispatch();
  const runRequest = useRequest();

  return function updateOptimistically<Entity extends { id: string }>(
    entity: Entity,
    changes: Partial<Entity>,
    sendRequest: () => Promise<unknown>,
  ): void {
    const previousValues: Partial<Entity> = {};
    for (const key in changes) previousValues[key] = entity[key];

    void runRequest(async () => {
      playToggleHaptic();
      dispatch(patchCachedEntity(entity, changes));
      const request =
        pendingRequests.get(entity.id)?.then(sendRequest, sendRequest) ?? sendRequest();
      pendingRequests.set(entity.id, request);
      try {
        await request;
      } catch (error) {
        dispatch(patchCachedEntity(entity, previousValues));
        throw error;
      } finally {
        if (pendingRequests.get(entity.id) === request) pendingRequests.delete(entity.id);
      }
    });
  };
}
