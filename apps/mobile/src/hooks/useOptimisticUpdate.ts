import { patchCachedEntity } from '../api/cachedEntities';
import { playToggleHaptic } from '../services/haptics';
import { useAppDispatch } from '../store/hooks';
import { useRequest } from './useRequest';

/** The pending updates of one entity. Each waits for the previous one, so they arrive in order. */
interface UpdateQueue {
  lastRequest?: Promise<unknown>;
  /** The server's values of the fields that the queued updates change. */
  confirmedValues?: object;
  hasFailure?: boolean;
}

const queuesByEntityId = new Map<string, UpdateQueue>();

/**
 * Returns a function that applies `changes` to every cached copy of `entity` at once, sends the
 * request, and restores the server's values with a toast if it fails.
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

      const queue = queuesByEntityId.get(entity.id) ?? {};
      const request = queue.lastRequest?.then(sendRequest, sendRequest) ?? sendRequest();
      queue.lastRequest = request;
      queue.confirmedValues = { ...previousValues, ...queue.confirmedValues };
      queuesByEntityId.set(entity.id, queue);
      try {
        await request;
        queue.confirmedValues = { ...queue.confirmedValues, ...changes };
      } catch (error) {
        queue.hasFailure = true;
        throw error;
      } finally {
        if (queue.lastRequest === request) {
          queuesByEntityId.delete(entity.id);
          if (queue.hasFailure) dispatch(patchCachedEntity(entity, queue.confirmedValues));
        }
      }
    });
  };
}
