import type { AppThunk } from '../../store/types';
import { type AudienceValue, isSameAudience } from '../audience/audienceValue';
import { deleteAttachmentFiles } from '../media/uploadAttachment';
import { createContribution, updateContribution, waitForUploads } from './contributionRequests';
import { type ContributionValues, listAttachments } from './contributionValues';
import {
  finishPublishing,
  markDraftSubmitted,
  removeDraft,
  selectDraft,
  startPublishing,
} from './draftsSlice';

/** An earlier request published the draft to another audience, which is now fixed. */
export class AudienceConflictError extends Error {
  constructor(readonly publishedAudience: AudienceValue) {
    super(`draft is already published with audience ${publishedAudience.audience}`);
  }
}

export function deleteLocalFiles(values: ContributionValues): AppThunk {
  return (dispatch) => {
    for (const attachment of listAttachments(values)) dispatch(deleteAttachmentFiles(attachment));
  };
}

export function deleteDraft(id: string): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), id);
    if (!draft) return;
    dispatch(removeDraft(id));
    dispatch(deleteLocalFiles(draft.values));
  };
}

function submitDraft(id: string, values: ContributionValues): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isSubmissionOutdated = selectDraft(getState(), id)?.submission === 'outdated';
    dispatch(markDraftSubmitted(id));
    const contribution = await dispatch(createContribution(id, values));
    if (!isSameAudience(contribution, values.audience))
      throw new AudienceConflictError(contribution);
    // A repeated id returns the first request's content, which would drop the edits made since.
    if (isSubmissionOutdated) await dispatch(updateContribution(contribution, values));
  };
}

/** Publishes a draft's validated `values` and deletes the draft. A failure keeps it. */
export function publishDraft(id: string, values: ContributionValues): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(startPublishing(id));
    try {
      await dispatch(waitForUploads(values));
      await dispatch(submitDraft(id, values));
      dispatch(deleteDraft(id));
    } finally {
      dispatch(finishPublishing(id));
    }
  };
}
