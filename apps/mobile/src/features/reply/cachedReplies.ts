import { api } from '../../api/api';
import { patchCachedEntity, removeCachedEntity } from '../../api/cachedEntities';
import type { Contribution, Reply } from '../../api/generated';
import type { AppThunk } from '../../store/types';

/** Appends the viewer's new reply to the loaded replies and counts it in `contribution`. */
export function addCachedReply(contribution: Contribution, reply: Reply): AppThunk {
  return (dispatch, getState) => {
    const { id, challenge, replyCount } = contribution;
    const { data } = api.endpoints.replies.select({ id })(getState());
    // A refetch has already delivered a retried reply whose first response was lost.
    if (data?.pages.some((page) => page.items.some((item) => item.id === reply.id))) return;

    dispatch(
      api.util.updateQueryData('replies', { id }, ({ pages }) => {
        pages.at(-1)?.items.push(reply);
      }),
    );
    dispatch(
      patchCachedEntity(contribution, {
        replyCount: replyCount + 1,
        ...(challenge && reply.isEntry && { challenge: { ...challenge, hasEntry: true } }),
      }),
    );
  };
}

/** Drops a reply, along with the acceptance or the viewer's entry that it stood for. */
export function removeCachedReply(contribution: Contribution, reply: Reply): AppThunk {
  return (dispatch, getState) => {
    const { challenge, replyCount } = contribution;
    const isOwnEntry = reply.isEntry && reply.author.id === getState().session.account?.id;
    dispatch(removeCachedEntity(reply.id));
    dispatch(
      patchCachedEntity(contribution, {
        replyCount: replyCount - 1,
        ...(reply.isAccepted && { acceptedReplyId: undefined }),
        ...(challenge && isOwnEntry && { challenge: { ...challenge, hasEntry: false } }),
      }),
    );
  };
}

/** Moves the acceptance of `question` to `reply`. */
export function acceptCachedReply(question: Contribution, reply: Reply): AppThunk {
  return (dispatch) => {
    if (question.acceptedReplyId !== undefined) {
      const previousReply = { id: question.acceptedReplyId, isAccepted: true };
      dispatch(patchCachedEntity(previousReply, { isAccepted: false }));
    }
    dispatch(patchCachedEntity(reply, { isAccepted: true }));
    dispatch(patchCachedEntity(question, { acceptedReplyId: reply.id }));
  };
}
