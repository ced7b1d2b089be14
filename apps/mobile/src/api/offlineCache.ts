import type { UnknownAction } from '@reduxjs/toolkit';

import { setInForeground } from '../store/connectivitySlice';
import { selectAccount } from '../store/sessionSlice';
import type { AppThunk, RootState, StartListening } from '../store/types';
import { api } from './api';
import { type CachedQuery, listCachedQueries, replaceQueryData } from './cachedEntities';
import { getEntityId } from './entityTree';
import { storeOfflineEntries } from './offlineCacheSlice';

export const SNAPSHOT_INTERVAL_MS = 1000;
const MAX_STORED_PAGES = 2;
const PREFETCH_OPTIONS = { subscribe: false, forceRefetch: false };

/** The lists from which other cached items are opened. They are evicted last. */
const PINNED_ENDPOINTS = [
  api.endpoints.forYouFeed,
  api.endpoints.followingFeed,
  api.endpoints.savedContributions,
  api.endpoints.threads,
];

const OFFLINE_ENDPOINTS = [
  ...PINNED_ENDPOINTS,
  api.endpoints.communityFeed,
  api.endpoints.opportunities,
  api.endpoints.suggestedPeople,
  api.endpoints.suggestedCommunities,
  api.endpoints.userContributions,
  api.endpoints.unlockedContributions,
  api.endpoints.getContribution,
  api.endpoints.replies,
  api.endpoints.getProfile,
  api.endpoints.ownCommunities,
  api.endpoints.getCommunity,
  api.endpoints.getThread,
  api.endpoints.messages,
  api.endpoints.activity,
  api.endpoints.getCoinBalance,
  api.endpoints.coinLedgerEntries,
];

type QueryStart = UnknownAction & { meta: { arg: CachedQuery & { queryCacheKey: string } } };

function isOfflineQueryStart(action: UnknownAction): action is QueryStart {
  return OFFLINE_ENDPOINTS.some((endpoint) => endpoint.matchPending(action));
}

function limitPages(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || !('pages' in data && 'pageParams' in data))
    return data;
  const keepFirstPages = (values: unknown) =>
    Array.isArray(values) ? values.slice(0, MAX_STORED_PAGES) : values;
  return { pages: keepFirstPages(data.pages), pageParams: keepFirstPages(data.pageParams) };
}

function listOfflineQueries(state: RootState) {
  return listCachedQueries(state).filter((query) =>
    OFFLINE_ENDPOINTS.some(({ name }) => name === query.endpointName),
  );
}

/** A snapshot serializes the whole cache, so other changes, such as a room's viewer count, skip it. */
function hasNewOfflineData(state: RootState, previousState: RootState): boolean {
  const previousQueries = previousState.api.queries;
  return (
    state.api.queries !== previousQueries &&
    listOfflineQueries(state).some(({ cacheKey, data }) => data !== previousQueries[cacheKey]?.data)
  );
}

function storeSnapshot(): AppThunk {
  return (dispatch, getState) => {
    if (!getState().session.token) return;
    const entries = listOfflineQueries(getState())
      .map(({ cacheKey, endpointName, originalArgs, data }) => ({
        cacheKey,
        entityId: getEntityId(originalArgs),
        isPinned: PINNED_ENDPOINTS.some(({ name }) => name === endpointName),
        data: limitPages(data),
      }))
      .map((entry) => ({ ...entry, characterCount: JSON.stringify(entry).length }));
    dispatch(storeOfflineEntries(entries));
  };
}

function prefetchContribution(id: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { data } = await dispatch(
      api.endpoints.getContribution.initiate({ id }, PREFETCH_OPTIONS),
    );
    // The server refuses the replies of a locked contribution.
    if (data && !data.isLocked)
      await dispatch(api.endpoints.replies.initiate({ id }, PREFETCH_OPTIONS));
  };
}

export function registerOfflineCacheListeners(startListening: StartListening) {
  // A query starts with its stored data, which stays visible if the request fails.
  startListening({
    predicate: isOfflineQueryStart,
    effect: ({ meta: { arg: query } }, listener) => {
      const state = listener.getState();
      if (state.api.queries[query.queryCacheKey]?.data) return;
      const entry = state.offlineCache.entries.find(
        ({ cacheKey }) => cacheKey === query.queryCacheKey,
      );
      if (entry) listener.dispatch(replaceQueryData(query, entry.data));
    },
  });

  startListening({
    predicate: (_action, state, previousState) => hasNewOfflineData(state, previousState),
    effect: async (_action, listener) => {
      listener.unsubscribe();
      await listener.delay(SNAPSHOT_INTERVAL_MS);
      listener.subscribe();
      listener.dispatch(storeSnapshot());
    },
  });

  // A saved item is readable offline even if neither it nor Profile, which lists it, has been opened.
  startListening({
    matcher: api.endpoints.saveContribution.matchFulfilled,
    effect: async ({ meta }, listener) => {
      const { dispatch } = listener;
      const account = selectAccount(listener.getState());
      if (!account) return;
      await Promise.all([
        dispatch(prefetchContribution(meta.arg.originalArgs.id)),
        dispatch(api.endpoints.savedContributions.initiate({}, PREFETCH_OPTIONS)),
        dispatch(api.endpoints.getProfile.initiate({ id: account.id }, PREFETCH_OPTIONS)),
      ]);
    },
  });

  // The system can end a background app before the next interval.
  startListening({
    actionCreator: setInForeground,
    effect: ({ payload: isInForeground }, { dispatch }) => {
      if (!isInForeground) dispatch(storeSnapshot());
    },
  });
}
