import type { ListenerEffectAPI } from '@reduxjs/toolkit';

import { api } from '../../api/api';
import { getBackoffDelayMs } from '../../api/backoff';
import { hasErrorCode, isNetworkError, isServerError, isTransientError } from '../../api/errors';
import { selectIsOffline } from '../../store/connectivitySlice';
import { selectToken } from '../../store/sessionSlice';
import type { AppDispatch, AppThunk, RootState, StartListening } from '../../store/types';
import { uploadAttachment } from '../media/uploadAttachment';
import {
  dequeueMessage,
  type QueuedMessage,
  selectQueuedMessages,
  setMessageError,
} from './messageQueueSlice';

/** After this many server failures a message is marked as failed, so that later ones can be sent. */
export const MAX_FAILURE_COUNT = 5;

function selectCanSend(state: RootState): boolean {
  return selectToken(state) !== null && !selectIsOffline(state);
}

function selectNextMessage(state: RootState, threadId: string): QueuedMessage | undefined {
  if (!selectCanSend(state)) return undefined;
  return selectQueuedMessages(state).find(
    (message) => message.threadId === threadId && message.error === undefined,
  );
}

function sendQueuedMessage(message: QueuedMessage): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { id, threadId, body, contributionId, attachment } = message;
    if (attachment) await dispatch(uploadAttachment(attachment));
    // A sign-out during the upload empties the queue.
    if (!selectQueuedMessages(getState()).includes(message)) return;

    const messageInput = { id, body, contributionId, mediaId: attachment?.id };
    await dispatch(
      api.endpoints.sendMessage.initiate({ id: threadId, messageInput }, { track: false }),
    ).unwrap();
    dispatch(dequeueMessage(id));
  };
}

function getRetryDelayMs(error: unknown, retryCount: number): number {
  const retryAfterSeconds = isServerError(error) ? error.retryAfterSeconds : undefined;
  return retryAfterSeconds ? retryAfterSeconds * 1000 : getBackoffDelayMs(retryCount);
}

/** Retries `message` until it is sent, is marked as failed, or is no longer next in its thread. */
async function deliverMessage(
  message: QueuedMessage,
  listener: ListenerEffectAPI<RootState, AppDispatch>,
) {
  const { dispatch, condition } = listener;
  const isNext = () => selectNextMessage(listener.getState(), message.threadId) === message;
  let failureCount = 0;
  for (let retryCount = 0; isNext(); retryCount++) {
    try {
      await dispatch(sendQueuedMessage(message));
    } catch (error) {
      // A lost connection and an expired session say nothing about the message itself.
      if (!isNetworkError(error) && !hasErrorCode(error, 'unauthorized')) {
        failureCount++;
        const isRefused = isServerError(error) && !isTransientError(error);
        if (isRefused || failureCount === MAX_FAILURE_COUNT) {
          dispatch(setMessageError({ id: message.id, error }));
        }
      }
      if (isNext()) await condition(() => !isNext(), getRetryDelayMs(error, retryCount));
    }
  }
}

/** Sends each thread's queued messages one at a time. Threads do not wait for each other. */
export function registerDeliveryListener(startListening: StartListening) {
  const activeThreadIds = new Set<string>();

  startListening({
    predicate: (_action, state, previousState) =>
      selectQueuedMessages(state) !== selectQueuedMessages(previousState) ||
      selectCanSend(state) !== selectCanSend(previousState),
    effect: async (_action, listener) => {
      async function drainThreadQueue({ threadId }: QueuedMessage) {
        if (activeThreadIds.has(threadId)) return;
        activeThreadIds.add(threadId);
        let message = selectNextMessage(listener.getState(), threadId);
        while (message) {
          await deliverMessage(message, listener);
          message = selectNextMessage(listener.getState(), threadId);
        }
        activeThreadIds.delete(threadId);
      }
      await Promise.all(selectQueuedMessages(listener.getState()).map(drainThreadQueue));
    },
  });
}
