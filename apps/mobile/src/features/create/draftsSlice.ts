import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { clearUserData } from '../../store/sessionSlice';
import { markUploadFailed } from '../media/attachment';
import { type ContributionValues, hasContent, listAttachments } from './contributionValues';

export interface Draft {
  /** Becomes the contribution's id, which makes publishing idempotent. */
  id: string;
  values: ContributionValues;
  updatedAt: string;
  /** Set by the first publish request, which may have succeeded even if no response arrived. */
  submission?: 'current' | 'outdated';
  /** Set by a failed publish request, and cleared by the next edit. */
  hasPublishFailed?: boolean;
}

const draftsAdapter = createEntityAdapter<Draft>({
  sortComparer: (first, second) => second.updatedAt.localeCompare(first.updatedAt),
});
const { selectAll, selectTotal } = draftsAdapter.getSelectors();
const initialState = draftsAdapter.getInitialState<{ publishingIds: string[] }>({
  publishingIds: [],
});

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    /** Stores changed values, and removes a draft that has no content left. */
    saveDraft(
      state,
      { payload: draft }: PayloadAction<Pick<Draft, 'id' | 'values' | 'updatedAt'>>,
    ) {
      const storedDraft = state.entities[draft.id];
      if (!hasContent(draft.values)) {
        draftsAdapter.removeOne(state, draft.id);
      } else if (JSON.stringify(storedDraft?.values) !== JSON.stringify(draft.values)) {
        const submission = storedDraft?.submission ? 'outdated' : undefined;
        draftsAdapter.setOne(state, { ...draft, submission });
      }
    },
    startPublishing(state, { payload: id }: PayloadAction<string>) {
      state.publishingIds.push(id);
    },
    /** A successful publish request has already removed its draft. */
    finishPublishing(state, { payload: id }: PayloadAction<string>) {
      state.publishingIds = state.publishingIds.filter((publishingId) => publishingId !== id);
      const draft = state.entities[id];
      if (draft) draft.hasPublishFailed = true;
    },
    markDraftSubmitted(state, { payload: id }: PayloadAction<string>) {
      const draft = state.entities[id];
      if (draft) draft.submission ??= 'current';
    },
    removeDraft(state, { payload: id }: PayloadAction<string>) {
      draftsAdapter.removeOne(state, id);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(clearUserData, () => initialState)
      .addCase(markUploadFailed, (state, { payload: { id, failure } }) => {
        const attachment = Object.values(state.entities)
          .flatMap((draft) => listAttachments(draft.values))
          .find((item) => item.id === id);
        if (attachment) attachment.failure = failure;
      }),
  selectors: {
    selectDrafts: selectAll,
    selectDraftCount: selectTotal,
    selectDraft: (state, id: string) => state.entities[id],
    selectIsPublishing: (state, id: string) => state.publishingIds.includes(id),
  },
});

export const { saveDraft, startPublishing, finishPublishing, markDraftSubmitted, removeDraft } =
  draftsSlice.actions;
export const { selectDrafts, selectDraftCount, selectDraft, selectIsPublishing } =
  draftsSlice.selectors;
