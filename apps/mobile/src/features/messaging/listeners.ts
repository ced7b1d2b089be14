import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';

import { api } from '../../api/api';
import { removeCachedEntity, replaceQueryData } from '../../api/cachedEntities';
import { hasErrorCode, isAccessError } from '../../api/errors';
import type { Message } from '../../api/generated';
import { receiveServerEvent } from '../../api/realtimeSlice';
import { selectAccount } from '../../store/sessionSlice';
import type { AppDispatch, AppThunk, RootState, StartListening } from '../../store/types';
import { deleteAttachmentFiles } from '../media/uploadAttachment';
import { registerDeliveryListener } from './messageDelivery';
import { discardUnsentMessages } from './messageQueueSlice';
import { insertCachedMessage, selectListedThread, updateCachedReadSequence } from './threadCache';

type Listener = ListenerEffectAPI<RootState, AppDispatch>;

/**
 * Applies an idempotent cache update at once, and again after the query's pending request, whose
 * response may be older than the update.
 */
async function applyCacheUpdate(
  listener: Listener,
  selectQuery: (state: RootState) => { status: QueryStatus; data?: unknown },
  update: AppThunk<unknown>,
) {
  const getQuery = () => selectQuery(listener.getState());
  const isSettled = () => getQuery().status !== QueryStatus.pending;
  if (getQuery().data) listener.dispatch(update);
  if (isSettled()) return;
  await listener.condition(isSettled);
  if (getQuery().data) listener.dispatch(update);
}

function cacheMessage(listener: Listener, message: Message) {
  const selectQuery = api.endpoints.messages.select({ id: message.threadId });
  return applyCacheUpdate(listener, selectQuery, insertCachedMessage(message));
}

function registerCacheListeners(startListening: StartListening) {
  const { invalidateTags } = api.util;

  startListening({
    actionCreator: receiveServerEvent,
    effect: async ({ payload: event }, listener) => {
      if (event.type === 'ready') {
        listener.dispatch(invalidateTags(['ThreadList', 'Thread', 'Message']));
      } else if (event.type === 'thread') {
        const id = event.threadId;
        listener.dispatch(
          invalidateTags(['ThreadList', { type: 'Thread', id }, { type: 'Message', id }]),
        );
      } else if (event.type === 'message') {
        const { threadId: id, contributionId } = event.message;
        listener.dispatch(invalidateTags(['ThreadList']));
        // The event omits the summary of a shared contribution.
        if (contributionId) listener.dispatch(invalidateTags([{ type: 'Message', id }]));
        else await cacheMessage(listener, event.message);
      } else if (event.type === 'read' && event.userId === selectAccount(listener.getState())?.id) {
        listener.dispatch(invalidateTags(['ThreadList']));
      } else if (event.type === 'read') {
        const selectQuery = api.endpoints.getThread.select({ id: event.threadId });
        await applyCacheUpdate(listener, selectQuery, updateCachedReadSequence(event));
      }
    },
  });

  startListening({
    matcher: api.endpoints.sendMessage.matchFulfilled,
    effect: (action, listener) => cacheMessage(listener, action.payload),
  });

  // The other member's block has no event, so a refusal is the first sign that canSend changed.
  startListening({
    matcher: api.endpoints.sendMessage.matchRejected,
    effect: ({ payload }, { dispatch }) => {
      if (isAccessError(payload)) dispatch(invalidateTags(['Thread']));
    },
  });

  // A listed thread opens without a skeleton, and also offline if it has never been opened.
  startListening({
    matcher: api.endpoints.getThread.matchPending,
    effect: ({ meta: { arg: query } }, listener) => {
      const state = listener.getState();
      const thread = selectListedThread(state, query.originalArgs.id);
      const { fulfilledTimeStamp } = api.endpoints.getThread.select(query.originalArgs)(state);
      if (thread && !fulfilledTimeStamp) listener.dispatch(replaceQueryData(query, thread));
    },
  });
}

function listUnsentAttachments({ messageQueue }: RootState) {
  return [
    ...messageQueue.messages.flatMap((message) => message.attachment ?? []),
    ...messageQueue.drafts.flatMap((draft) => draft.attachments),
  ];
}

function registerCleanupListeners(startListening: StartListening) {
  startListening({
    matcher: api.endpoints.leaveThread.matchFulfilled,
    effect: ({ meta }, { dispatch }) => {
      dispatch(removeCachedEntity(meta.arg.originalArgs.id));
      dispatch(discardUnsentMessages(meta.arg.originalArgs.id));
    },
  });

  startListening({
    matcher: api.endpoints.getThread.matchRejected,
    effect: ({ payload, meta }, { dispatch }) => {
      if (hasErrorCode(payload, 'not_found')) {
        dispatch(discardUnsentMessages(meta.arg.originalArgs.id));
      }
    },
  });

  // A photo's local file is deleted when neither a draft nor a queued message refers to it.
  startListening({
    predicate: (_action, state, previousState) => state.messageQueue !== previousState.messageQueue,
    effect: (_action, listener) => {
      const referencedIds = new Set(listUnsentAttachments(listener.getState()).map(({ id }) => id));
      for (const attachment of listUnsentAttachments(listener.getOriginalState())) {
        if (!referencedIds.has(attachment.id)) listener.dispatch(deleteAttachmentFiles(attachment));
      }
    },
  });
}

export function registerMessagingListeners(startListening: StartListening) {
  registerCacheListeners(startListening);
  registerCleanupListeners(startListening);
  registerDeliveryListener(startListening);
}
