import type { AppThunk, RootState } from '../store/types';
import { api } from './api';
import { mergeEntity, removeEntity } from './entityTree';
import { dropOfflineEntity } from './offlineCacheSlice';

export interface CachedQuery {
  endpointName: string;
  originalArgs: unknown;
}

/** Lists the cached queries that have data, most recently requested first. */
export function listCachedQueries(state: RootState) {
  return Object.entries(state.api.queries)
    .flatMap(([cacheKey, query]) =>
      query?.startedTimeStamp && query.data ? [{ ...query, cacheKey }] : [],
    )
    .sort((first, second) => second.startedTimeStamp - first.startedTimeStamp);
}

export function replaceQueryData({ endpointName, originalArgs }: CachedQuery, data: unknown) {
  // patchQueryData is typed for one literal endpoint name; this name comes from the cache itself.
  return api.util.patchQueryData(endpointName as never, originalArgs as never, [
    { op: 'replace', path: [], value: data },
  ]);
}

function updateCachedQueries(update: (data: unknown) => unknown): AppThunk {
  return (dispatch, getState) => {
    for (const query of listCachedQueries(getState())) {
      const data = update(query.data);
      if (data !== query.data) dispatch(replaceQueryData(query, data));
    }
  };
}

/** Merges `changes` into every cached copy of an entity, so that lists and its detail agree. */
export function patchCachedEntity<Entity extends { id: string }>(
  entity: Entity,
  changes: Partial<Entity>,
): AppThunk {
  return updateCachedQueries((data) => mergeEntity(data, entity.id, changes));
}

/** Removes an entity from every cached list and from the offline cache. */
export function removeCachedEntity(id: string): AppThunk {
  return (dispatch) => {
    dispatch(updateCachedQueries((data) => removeEntity(data, id)));
    dispatch(dropOfflineEntity(id));
  };
}
