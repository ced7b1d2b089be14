import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { api } from '../api/api';
import { offlineCacheSlice } from '../api/offlineCacheSlice';
import { realtimeSlice } from '../api/realtimeSlice';
import { draftsSlice } from '../features/create/draftsSlice';
import { remindersSlice } from '../features/live/remindersSlice';
import { messageQueueSlice } from '../features/messaging/messageQueueSlice';
import { recentSearchesSlice } from '../features/search/recentSearchesSlice';
import { pendingPurchasesSlice } from '../features/wallet/pendingPurchasesSlice';
import { connectivitySlice } from './connectivitySlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

/** Any change to a persisted shape but a new optional field needs a new version and a migration. */
const STORAGE_VERSION = 1;

/** Stores each slice under its own key, because Android limits one entry to about 2 MB. */
function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  excludedKeys: string[] = [],
) {
  return persistReducer(
    // Without timeout 0, a slow read is treated as empty storage and then overwritten.
    {
      key: slice.name,
      version: STORAGE_VERSION,
      storage: AsyncStorage,
      blacklist: excludedKeys,
      timeout: 0,
    },
    slice.reducer,
  );
}

/** A persisted reducer holds state of its own, so each store needs a new one. */
export function createRootReducer() {
  return combineReducers({
    api: api.reducer,
    connectivity: connectivitySlice.reducer,
    realtime: realtimeSlice.reducer,
    session: persistSlice(sessionSlice, ['token']),
    preferences: persistSlice(preferencesSlice),
    offlineCache: persistSlice(offlineCacheSlice),
    drafts: persistSlice(draftsSlice, ['publishingIds']),
    messageQueue: persistSlice(messageQueueSlice),
    pendingPurchases: persistSlice(pendingPurchasesSlice),
    reminders: persistSlice(remindersSlice),
    recentSearches: persistSlice(recentSearchesSlice),
  });
}
