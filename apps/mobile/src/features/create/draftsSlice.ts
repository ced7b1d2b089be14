import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { clearUserData } from '../../store/sessionSlice';
import { type ContributionValues, hasContent } from './contributionValues';

export interface Draft {
  /** Becomes the contribution's id, which makes publishing idempotent. */
  id: string;
  values: ContributionValues;
  updatedAt: string;
  /** Set by the first publish request, which may have succeeded even if no response arrived. */
  submission?: 'current' | 'outdated';
}

const draftsAdapter = createEntityAdapter<Draft>({
  sortComparer: (first, second) => second.updatedAt.localeCompare(first.updatedAt),
});
const { selectAll, selectTotal } = draftsAdapter.getSelectors();
const initialState = draftsAdapter.getInitialState();

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    /** Stores changed values, and removes a draft that has no content left. */
    saveDraft(state, { payload: draft }: PayloadAction<Omit<Draft, 'submission'>>) {
      const storedDraft = state.entities[draft.id];
      if (!hasContent(draft.values)) {
        draftsAdapter.removeOne(state, draft.id);
      } else if (JSON.stringify(storedDraft?.values) !== JSON.stringify(draft.values)) {
        const submission = storedDraft?.submission ? 'outdated' : undefined;
        draftsAdapter.setOne(state, { ...draft, submission });
      }
    },
    markDraftSubmitted(state, { payload: id }: PayloadAction<string>) {
      const draft = state.entities[id];
      if (draft) draft.submission ??= 'current';
    },
    removeDraft(state, { payload: id }: PayloadAction<string>) {
      draftsAdapter.removeOne(state, id);
    },
  },
  extraReducers: (builder) => builder.addCase(clearUserData, () => initialState),
  selectors: {
    selectDrafts: selectAll,
    selectDraftCount: selectTotal,
    selectDraft: (state, id: string) => state.entities[id],
  },
});

export const { saveDraft, markDraftSubmitted, removeDraft } = draftsSlice.actions;
export const { selectDrafts, selectDraftCount, selectDraft } = draftsSlice.selectors;
