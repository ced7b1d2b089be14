import { HttpResponse } from 'msw';

import type { Message, MessageInput, Thread } from '../../api/generated';
import { mockRoute, mockSuccess } from '../mockApi';
import { buildUser, viewer } from './user';

/** The thread that buildThread and buildMessage use by default, and its other member. */
export const THREAD_ID = crypto.randomUUID();
export const THREAD_PATH = `/threads/${THREAD_ID}`;
export const peer = buildUser();

export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: THREAD_ID,
    kind: 'direct',
    state: 'active',
    members: [{ user: peer, readSequence: 0 }],
    unreadCount: 0,
    canSend: true,
    lastMessageAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: crypto.randomUUID(),
    threadId: THREAD_ID,
    sequence: 1,
    sender: peer,
    body: 'Is 8:30 all right?',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Builds the message that the server stores for the body of a send request. */
export function buildSentMessage(requestBody: unknown, sequence = 100): Message {
  // The app sends a MessageInput to this route.
  const { id, body } = requestBody as MessageInput;
  return buildMessage({ id, body, sequence, sender: viewer });
}

/** Accepts every message sent to the default thread. Returns the requests. */
export function mockSendSuccess() {
  let sequence = 100;
  return mockRoute('post', `${THREAD_PATH}/messages`, ({ body }) =>
    HttpResponse.json(buildSentMessage(body, sequence++)),
  );
}

/** Answers the requests that opening the default thread makes. `messages` are newest first. */
export function mockThread(overrides: Partial<Thread> = {}, messages = [buildMessage()]) {
  mockSuccess('get', THREAD_PATH, buildThread(overrides));
  mockSuccess('get', `${THREAD_PATH}/messages`, { items: messages });
  return { readRequests: mockSuccess('put', `${THREAD_PATH}/read`) };
}

/** Answers the Messages and the Requests list, each with the threads in its state. */
export function mockThreadLists(threads: Thread[]) {
  mockRoute('get', '/threads', ({ url }) =>
    HttpResponse.json({
      items: threads.filter(({ state }) => state === url.searchParams.get('state')),
    }),
  );
}
