import { addRecentSearch } from '../features/search/recentSearchesSlice';
import { createMockServices } from '../testing/mockServices';
import { readStorage } from '../testing/storage';
import { createAppStore } from './store';

it('writes pending changes to storage when it stops', async () => {
  const { store, restoreState, startListeners } = createAppStore(createMockServices());
  const stopListeners = startListeners();
  await restoreState();
  store.dispatch(addRecentSearch('heat pump'));

  stopListeners();

  expect(await readStorage()).toContain('heat pump');
});
