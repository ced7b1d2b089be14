import { createSlice, isAnyOf, original, type PayloadAction } from '@reduxjs/toolkit';

import { clearUserData, expireSession } from '../store/sessionSlice';
import { removeEntity } from './entityTree';

/** At up to 3 bytes a character, the cache stays below Android's 2 MB limit for one entry. */
export const MAX_CACHE_CHARACTERS = 600_000;

export interface OfflineEntry {
  cacheKey: string;
  /** The `id` argument of the query, if it has one. */
  entityId?: string;
  /** Whether the entry is evicted only after all unpinned ones. */
  isPinned: boolean;
  data: unknown;
  characterCount: number;
}

/** Pinned entries come first; otherwise the order is from most to least recently used. */
const initialState: { entries: OfflineEntry[] } = { entries: [] };

/**
 * The persisted copy of recent responses. It is separate from RTK Query's cache, which drops unused
 * entries on every invalidation and reconnect.
 */
export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    storeOfflineEntries(state, action: PayloadAction<OfflineEntry[]>) {
      const newKeys = new Set(action.payload.map((entry) => entry.cacheKey));
      const olderEntries = state.entries.filter((entry) => !newKeys.has(entry.cacheKey));
      const entries = [...action.payload, ...olderEntries];
      entries.sort((first, second) => Number(second.isPinned) - Number(first.isPinned));
      let remainingCharacters = MAX_CACHE_CHARACTERS;
      state.entries = [];
      for (const entry of entries) {
        if (entry.characterCount > remainingCharacters) continue;
        remainingCharacters -= entry.characterCount;
        state.entries.push(entry);
      }
    },
    dropOfflineEntry(state, action: PayloadAction<string>) {
      state.entries = state.entries.filter((entry) => entry.cacheKey !== action.payload);
    },
    dropOfflineEntity(state, { payload: id }: PayloadAction<string>) {
      // Reading the original avoids creating an Immer draft of every cached object.
      state.entries = original(state)
        .entries.filter((entry) => entry.entityId !== id)
        .map((entry) => ({ ...entry, data: removeEntity(entry.data, id) }));
    },
    clearOfflineCache: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(clearUserData, expireSession), () => initialState),
});

export const { storeOfflineEntries, dropOfflineEntry, dropOfflineEntity, clearOfflineCache } =
  offlineCacheSlice.actions;
