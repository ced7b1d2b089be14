import { expect } from '@playwright/test';

import type { MessagePage, Thread } from '../../apps/mobile/src/api/generated';
import { API_URL } from '../support/environment';
import { pickImages } from '../support/media';
import type { Member } from '../support/member';
import { createActiveThread, openThread, sendMessage, submitMessage } from '../support/messaging';
import { test } from '../support/test';

/** Returns the messages that `recipient` has received in `thread`, newest first. */
async function listReceivedMessages(recipient: Member, thread: Thread) {
  const { items } = await recipient.sendRequest<MessagePage>(
    'GET',
    `/threads/${thread.id}/messages`,
  );
  return items.filter(({ sender }) => sender.id !== recipient.account.id);
}

async function createLongThread() {
  const { viewer, peer, thread } = await createActiveThread();
  for (let index = 1; index <= 50; index++)
    await sendMessage(peer, thread, { body: `Item ${index}.` });
  return { viewer, peer, thread };
}

test('acceptance check 10: a message sent offline is delivered after reconnecting', async ({
  openApp,
}) => {
  const { viewer, peer, thread } = await createActiveThread();
  const page = await openApp(viewer);
  const messages = await openThread(page, 'Ivo Marsh');
  await expect(messages).toContainText('Where do I find the key?');

  await page.context().setOffline(true);
  await submitMessage(page, 'With the shop next door.');
  await expect(messages.getByText('Sending')).toBeVisible();
  expect(await listReceivedMessages(peer, thread)).toEqual([]);
  await page.context().setOffline(false);

  await expect(messages.getByText('Sent', { exact: true })).toBeVisible();
  expect(await listReceivedMessages(peer, thread)).toMatchObject([
    { body: 'With the shop next door.' },
  ]);
});

test('three messages sent while the recipient is disconnected arrive in order', async ({
  openApp,
}) => {
  const { viewer, peer, thread } = await createActiveThread();
  const page = await openApp(viewer);
  const messages = await openThread(page, 'Ivo Marsh');
  await expect(messages).toContainText('Where do I find the key?');
  await page.context().setOffline(true);
  await expect(page.getByRole('status')).toContainText('Offline');

  for (const body of ['First', 'Second', 'Third']) await sendMessage(peer, thread, { body });
  await page.context().setOffline(false);

  await expect(messages.getByText('Third')).toBeInViewport();
  // FlashList does not keep recycled rows in document order.
  const actualTexts = await messages
    .getByText(/First|Second|Third/)
    .evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((element) => element.textContent),
    );
  expect(actualTexts).toEqual(['First', 'Second', 'Third']);
});

test('a queued photo survives a restart without the server', async ({ openApp }) => {
  const { viewer, peer, thread } = await createActiveThread();
  const page = await openApp(viewer);
  const messages = await openThread(page, 'Ivo Marsh');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.getByRole('button', { name: 'Add photos' }).click();
  await pickImages(page);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await submitMessage(page, 'This door');
  await page.waitForFunction(() =>
    localStorage.getItem('persist:offlineCache')?.includes('find the key'),
  );

  await page.goto('/');
  await openThread(page, 'Ivo Marsh');
  await expect(messages.getByText('Sending')).toBeVisible();
  await page.unrouteAll();

  await expect(messages.getByText('Sent', { exact: true })).toBeVisible();
  expect(await listReceivedMessages(peer, thread)).toMatchObject([
    { body: 'This door', media: { kind: 'image' } },
  ]);
});

test('a message shows "Read" when the recipient has the thread open', async ({ openApp }) => {
  const { viewer, peer } = await createActiveThread();
  await openThread(await openApp(peer), viewer.account.displayName);
  const page = await openApp(viewer);
  const messages = await openThread(page, 'Ivo Marsh');

  await submitMessage(page, 'Next door.');

  await expect(messages.getByText('Read', { exact: true })).toBeVisible();
});

test('the list stays at the bottom after a tall message', async ({ openApp }) => {
  const { viewer, peer, thread } = await createLongThread();
  const messages = await openThread(await openApp(viewer), 'Ivo Marsh');
  await expect(messages.getByText('Item 50.')).toBeInViewport();

  await sendMessage(peer, thread, { body: 'Line\n'.repeat(40) });
  await sendMessage(peer, thread, { body: 'Newest' });

  await expect(messages.getByText('Newest')).toBeInViewport();
});

test('a new message does not move a list that is scrolled up', async ({ openApp }) => {
  const { viewer, peer, thread } = await createLongThread();
  const page = await openApp(viewer);
  const messages = await openThread(page, 'Ivo Marsh');
  await expect(messages.getByText('Item 50.')).toBeInViewport();
  await messages.hover();
  const olderMessage = messages.getByText('Item 20.');
  await expect(async () => {
    await page.mouse.wheel(0, -200);
    await expect(olderMessage).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ intervals: [0] });
  const expectedBox = await olderMessage.boundingBox();

  const readRequest = page.waitForResponse(`${API_URL}/threads/${thread.id}/read`);
  await sendMessage(peer, thread, { body: 'Newest' });
  await readRequest;

  expect(await olderMessage.boundingBox()).toEqual(expectedBox);
  await page.getByRole('button', { name: 'Jump to the latest message' }).click();
  await expect(messages.getByText('Newest')).toBeInViewport();
});
