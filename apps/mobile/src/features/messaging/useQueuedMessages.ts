import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../store/hooks';
import { type QueuedMessage, selectQueuedMessages } from './messageQueueSlice';

/** Returns one thread's queued messages, in sending order. */
export function useQueuedMessages(threadId: string): QueuedMessage[] {
  return useAppSelector(
    (state) => selectQueuedMessages(state).filter((message) => message.threadId === threadId),
    shallowEqual,
  );
}
