import { api } from '../../api/api';
import type { Message, ReadEvent, Thread } from '../../api/generated';
import type { RootState } from '../../store/types';

/** Adds a message to its thread's cached pages, unless they already hold it. */
export function insertCachedMessage(message: Message) {
  return api.util.updateQueryData('messages', { id: message.threadId }, ({ pages }) => {
    if (pages.some((page) => page.items.some(({ id }) => id === message.id))) return;
    pages[0]?.items.push(message);
    pages[0]?.items.sort((first, second) => second.sequence - first.sequence);
  });
}

/** Moves a member's cached read position forward. */
export function updateCachedReadSequence({ threadId, userId, sequence }: ReadEvent) {
  return api.util.updateQueryData('getThread', { id: threadId }, ({ members }) => {
    const member = members.find(({ user }) => user.id === userId);
    if (member) member.readSequence = Math.max(member.readSequence, sequence);
  });
}

/** Returns the copy of a thread in the cached Messages or Requests list. */
export function selectListedThread(rootState: RootState, threadId: string): Thread | undefined {
  return (['active', 'requested'] as const)
    .flatMap((state) => api.endpoints.threads.select({ state })(rootState).data?.pages ?? [])
    .flatMap((page) => page.items)
    .find(({ id }) => id === threadId);
}
