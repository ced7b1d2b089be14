import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { MessageInput, Thread } from '../../apps/mobile/src/api/generated';
import { createMember, type Member } from './member';

/** Opens a direct thread, or creates a group if `name` is given. */
export function createThread(creator: Member, members: Member[], name?: string) {
  const memberIds = members.map(({ account }) => account.id);
  return creator.sendRequest<Thread>('POST', '/threads', { id: randomUUID(), memberIds, name });
}

export function sendMessage(sender: Member, thread: Thread, input: Partial<MessageInput>) {
  return sender.sendRequest('POST', `/threads/${thread.id}/messages`, {
    id: randomUUID(),
    body: '',
    ...input,
  });
}

/** Creates two members and a direct thread with one message from `peer`, whom `viewer` follows. */
export async function createActiveThread() {
  const viewer = await createMember();
  const peer = await createMember({ displayName: 'Ivo Marsh' });
  await viewer.followMember(peer);
  const thread = await createThread(peer, [viewer]);
  await sendMessage(peer, thread, { body: 'Where do I find the key?' });
  return { viewer, peer, thread };
}

export async function openInbox(page: Page, segment = 'Messages') {
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await page.getByRole('tab', { name: segment }).click();
}

/** Opens a thread from the Inbox. Returns its list of messages. */
export async function openThread(page: Page, title: string | RegExp) {
  await openInbox(page);
  await page.getByRole('button', { name: title }).click();
  return page.getByTestId('chat-list');
}

export async function submitMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
