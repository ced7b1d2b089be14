import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createLiveSession } from '../support/live';
import { createCreator, createMember } from '../support/member';
import { test } from '../support/test';

async function createHostAndFollower() {
  const host = await createCreator({ displayName: 'Maya Okafor' });
  const follower = await createMember({ displayName: 'Ana Ribeiro' });
  await follower.followMember(host);
  return { host, follower };
}

test('acceptance check 9: a reminder opens the scheduled room', async ({ openApp }) => {
  const { host, follower } = await createHostAndFollower();
  const page = await openApp(follower, '/', (newPage) =>
    newPage.addInitScript(() => localStorage.setItem('goodturn.pushPermission', 'granted')),
  );
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();

  await createLiveSession(host, 10);
  await page.getByTestId('push-banner').getByText('Maya Okafor goes Live at').click();

  await expect(page.getByRole('heading', { name: 'Ask me about solar quotes' })).toBeVisible();
  await expect(page.getByText('Scheduled', { exact: true })).toBeVisible();
});

test("a viewer's chat message reaches the host", async ({ openApp }) => {
  const { host, follower } = await createHostAndFollower();
  const path = await createLiveSession(host);
  const hostPage = await openApp(host, path);
  const viewerPage = await openApp(follower, path);

  await viewerPage.getByLabel('Say something').fill('Does a battery pay back yet?');
  await viewerPage.getByRole('button', { name: 'Send' }).click();

  await expect(hostPage.getByTestId('live-chat')).toContainText('Does a battery pay back yet?');
});

test('a full chat keeps following the latest message', async ({ openApp }) => {
  const { host, follower } = await createHostAndFollower();
  const path = await createLiveSession(host);
  const page = await openApp(follower, path);
  await expect(page.getByText('No messages yet')).toBeVisible();

  // The app keeps 200 messages per stream.
  for (let index = 1; index <= 260; index++) {
    const input = { id: randomUUID(), kind: 'chat', body: `Message ${index}` };
    await host.sendRequest('POST', `${path}/messages`, input);
  }

  await expect(page.getByText('Message 260')).toBeInViewport();
});

test('an approved viewer posts to the stage', async ({ openApp }) => {
  const { host, follower } = await createHostAndFollower();
  const path = await createLiveSession(host);
  const hostPage = await openApp(host, path);
  const viewerPage = await openApp(follower, path);

  await viewerPage.getByRole('button', { name: 'Raise hand' }).click();
  await hostPage.getByRole('button', { name: 'Raised hands: 1' }).click();
  await hostPage.getByRole('button', { name: 'Approve Ana Ribeiro' }).click();
  await viewerPage.getByLabel('Post to the stage').fill('Get the scaffolding in writing.');
  await viewerPage.getByRole('button', { name: 'Send' }).click();

  await expect(hostPage.getByTestId('live-stage')).toContainText('Get the scaffolding in writing.');
});

test("a viewer's gift reaches the host and costs its price", async ({ openApp }) => {
  const { host, follower } = await createHostAndFollower();
  await follower.sendRequest('POST', '/coins/purchase', {
    store: 'app_store',
    receipt: `coins_20:${randomUUID()}`,
  });
  const path = await createLiveSession(host);
  const hostPage = await openApp(host, path);
  const viewerPage = await openApp(follower, path);

  await viewerPage.getByRole('checkbox', { name: 'Gifts' }).click();
  await viewerPage.getByRole('button', { name: 'Coffee' }).click();

  await expect(hostPage.getByText('Ana sent a Coffee')).toBeVisible();
  expect(await follower.sendRequest<object>('GET', '/coins/balance')).toEqual({ balance: 15 });
});
