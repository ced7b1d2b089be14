import { addRecentSearch } from '../features/search/recentSearchesSlice';
import { createMockServices } from '../testing/mockServices';
import { readStorage } from '../testing/storage';
import { setInForeground } from './connectivitySlice';
import { createAppStore } from './store';
import type { AppStore } from './types';

let store: AppStore;
let stopListeners: () => void;

beforeEach(async () => {
  const appStore = createAppStore(createMockServices());
  store = appStore.store;
  stopListeners = appStore.startListeners();
  await appStore.restoreState();
});

afterEach(() => stopListeners());

// readStorage resolves before any timer runs, so these tests fail on a write that waits for one.
it('writes pending changes to storage when it stops', async () => {
  store.dispatch(addRecentSearch('heat pump'));

  stopListeners();

  expect(await readStorage()).toContain('heat pump');
});

it('writes pending changes to storage when the app enters the background', async () => {
  store.dispatch(addRecentSearch('heat pump'));

  store.dispatch(setInForeground(false));

  expect(await readStorage()).toContain('heat pump');
});

it('writes a change at once while the app is in the background', async () => {
  store.dispatch(setInForeground(false));

  store.dispatch(addRecentSearch('heat pump'));

  expect(await readStorage()).toContain('heat pump');
});
