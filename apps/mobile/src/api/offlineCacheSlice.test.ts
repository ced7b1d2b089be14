import {
  MAX_CACHE_CHARACTERS,
  type OfflineEntry,
  offlineCacheSlice,
  storeOfflineEntries,
} from './offlineCacheSlice';

describe('size limit', () => {
  /** Stores the entries one after another, each half the size of the cache by default. */
  function listRetainedKeys(entries: (Partial<OfflineEntry> & { cacheKey: string })[]) {
    const defaults = { data: {}, isPinned: false, characterCount: MAX_CACHE_CHARACTERS / 2 };
    return entries
      .map((entry) => storeOfflineEntries([{ ...defaults, ...entry }]))
      .reduce(offlineCacheSlice.reducer, offlineCacheSlice.getInitialState())
      .entries.map(({ cacheKey }) => cacheKey);
  }

  it('evicts the least recently used entry', () => {
    const entries = ['a', 'b', 'a', 'c'].map((cacheKey) => ({ cacheKey }));

    expect(listRetainedKeys(entries)).toEqual(['c', 'a']);
  });

  it('keeps a pinned entry instead of a newer one', () => {
    const entries = [{ cacheKey: 'a', isPinned: true }, { cacheKey: 'b' }, { cacheKey: 'c' }];

    expect(listRetainedKeys(entries)).toEqual(['a', 'c']);
  });

  it('skips an entry that is larger than the cache', () => {
    const entries = [
      { cacheKey: 'a' },
      { cacheKey: 'b', characterCount: MAX_CACHE_CHARACTERS + 1 },
    ];

    expect(listRetainedKeys(entries)).toEqual(['a']);
  });
});
