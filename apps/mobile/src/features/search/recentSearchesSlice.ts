import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { clearUserData } from '../../store/sessionSlice';

const MAX_RECENT_SEARCH_COUNT = 8;

interface RecentSearchesState {
  /** Most recent first. */
  terms: string[];
}

const initialState: RecentSearchesState = { terms: [] };

function excludeTerm(terms: string[], excludedTerm: string): string[] {
  return terms.filter((term) => term.toLowerCase() !== excludedTerm.toLowerCase());
}

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    addRecentSearch(state, { payload: term }: PayloadAction<string>) {
      if (term === '') return;
      state.terms = [term, ...excludeTerm(state.terms, term)].slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    removeRecentSearch(state, { payload: term }: PayloadAction<string>) {
      state.terms = excludeTerm(state.terms, term);
    },
    clearRecentSearches: () => initialState,
  },
  selectors: { selectRecentSearches: (state) => state.terms },
  extraReducers: (builder) => builder.addCase(clearUserData, () => initialState),
});

export const { addRecentSearch, removeRecentSearch, clearRecentSearches } =
  recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;
