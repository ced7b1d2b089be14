import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import type { Message } from '../../api/generated';
import { clearUserData } from '../../store/sessionSlice';
import type { Attachment } from '../media/attachment';

/** A message that the server has not yet confirmed. Every attempt sends the same id. */
export interface QueuedMessage extends Pick<
  Message,
  'id' | 'threadId' | 'body' | 'contributionId' | 'createdAt'
> {
  attachment?: Attachment;
  /** Why delivery failed. The queue skips the message until the user retries it. */
  error?: unknown;
}

interface MessageDraft {
  threadId: string;
  body: string;
  attachments: Attachment[];
}

/** `messages` is in sending order. */
const initialState: { messages: QueuedMessage[]; drafts: MessageDraft[] } = {
  messages: [],
  drafts: [],
};

export const messageQueueSlice = createSlice({
  name: 'messageQueue',
  initialState,
  reducers: {
    enqueueMessage: {
      prepare: (message: Omit<QueuedMessage, 'id' | 'createdAt'>) => ({
        payload: { ...message, id: randomUUID(), createdAt: new Date().toISOString() },
      }),
      reducer(state, action: PayloadAction<QueuedMessage>) {
        state.messages.push(action.payload);
      },
    },
    dequeueMessage(state, action: PayloadAction<string>) {
      state.messages = state.messages.filter(({ id }) => id !== action.payload);
    },
    setMessageError(state, action: PayloadAction<Pick<QueuedMessage, 'id' | 'error'>>) {
      const message = state.messages.find(({ id }) => id === action.payload.id);
      if (message) message.error = action.payload.error;
    },
    saveMessageDraft(state, { payload: draft }: PayloadAction<MessageDraft>) {
      state.drafts = state.drafts.filter(({ threadId }) => threadId !== draft.threadId);
      if (draft.body !== '' || draft.attachments.length > 0) state.drafts.push(draft);
    },
    discardUnsentMessages(state, { payload: threadId }: PayloadAction<string>) {
      state.messages = state.messages.filter((message) => message.threadId !== threadId);
      state.drafts = state.drafts.filter((draft) => draft.threadId !== threadId);
    },
  },
  extraReducers: (builder) => builder.addCase(clearUserData, () => initialState),
  selectors: {
    selectQueuedMessages: (state) => state.messages,
    selectMessageDraft: (state, threadId: string) =>
      state.drafts.find((draft) => draft.threadId === threadId),
    selectHasUnsentMessages: (state) => state.messages.length + state.drafts.length > 0,
  },
});

export const {
  enqueueMessage,
  dequeueMessage,
  setMessageError,
  saveMessageDraft,
  discardUnsentMessages,
} = messageQueueSlice.actions;
export const { selectQueuedMessages, selectMessageDraft, selectHasUnsentMessages } =
  messageQueueSlice.selectors;
