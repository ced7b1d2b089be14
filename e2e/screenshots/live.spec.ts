import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { LiveRoom } from '../../apps/mobile/src/api/generated';
import { captureScreen } from '../support/capture';
import { createLiveSession } from '../support/live';
import { captureLoadedScreen } from '../support/loadedScreen';
import { createMember, signInMember } from '../support/member';
import { holdRequests } from '../support/network';
import { test } from '../support/test';

async function createBusyRoom() {
  const maya = await signInMember('maya@example.com');
  const tomas = await signInMember('tomas@example.com');
  const ana = await signInMember('ana@example.com');
  const priya = await signInMember('priya@example.com');
  const path = await createLiveSession(maya);
  await tomas.sendRequest('PUT', `${path}/hand`);
  await maya.sendRequest('PUT', `${path}/participants/${tomas.account.id}`, { role: 'speaker' });
  const messages = [
    [maya, 'stage', 'Compare price per watt, never the total. Then ask who holds the warranty.'],
    [tomas, 'stage', 'And get the scaffolding in writing.'],
    [ana, 'chat', 'Does a battery pay back yet?'],
    [priya, 'chat', 'Ours took four years'],
  ] as const;
  for (const [member, kind, body] of messages)
    await member.sendRequest('POST', `${path}/messages`, { id: randomUUID(), kind, body });
  const { gifts } = await priya.sendRequest<LiveRoom>('GET', `${path}?region=US`);
  await priya.sendRequest('POST', `${path}/gift`, {
    id: randomUUID(),
    giftId: gifts[1]?.id,
    expectedPrice: 5,
    region: 'US',
  });
  await priya.sendRequest('PUT', `${path}/hand`);
  return { path, host: maya, viewer: ana };
}

test('room as a viewer', async ({ openApp }) => {
  const { path, host, viewer } = await createBusyRoom();
  const hostPage = await openApp(host, path);
  const page = await openApp(viewer, path);
  await page.getByRole('checkbox', { name: 'Gifts' }).click();
  await expect(page.getByText('Priya sent a Coffee')).toBeVisible();
  await captureScreen(page, 'live-room-viewer');

  await page.getByRole('button', { name: 'Trophy' }).click();
  await captureLoadedScreen(page, 'Send a Trophy?', 'live-room-gift-confirmation');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('checkbox', { name: 'Gifts' }).click();
  await hostPage.close();
  await expect(page.getByText('The host is reconnecting')).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'live-room-host-reconnecting');

  await page.context().setOffline(true);
  await expect(page.getByText('New messages appear when you reconnect.')).toBeVisible();
  await captureScreen(page, 'live-room-offline');

  await host.sendRequest('PUT', `${path}/participants/${viewer.account.id}`, { role: 'removed' });
  await page.context().setOffline(false);
  await expect(page.getByText('You were removed from this room')).toBeVisible();
  await captureScreen(page, 'live-room-removed');
});

test('room as the host', async ({ openApp }) => {
  const { path, host } = await createBusyRoom();
  const page = await openApp(host, path);
  await expect(page.getByText('Priya sent a Coffee')).toBeVisible();
  await captureScreen(page, 'live-room-host');

  await page.getByRole('button', { name: 'Raised hands: 1' }).click();
  await captureScreen(page, 'live-room-raised-hands');
  await page.getByRole('button', { name: 'Decline Priya Nair' }).click();

  await page.getByText('And get the scaffolding in writing.').click();
  const sheet = page.getByRole('dialog', { name: 'Tomas Keller' });
  await expect(sheet).toBeVisible();
  await captureScreen(page, 'live-room-participant');
  await sheet.getByRole('button', { name: 'Close' }).click();

  await host.sendRequest('POST', `${path}/end`);
  await expect(page.getByText('Peak viewers')).toBeVisible();
  await captureScreen(page, 'live-room-ended');
});

test('room while loading', async ({ openApp }) => {
  const path = `/live/${randomUUID()}`;
  const page = await openApp(await createMember(), path, (newPage) => holdRequests(newPage, path));
  await expect(page.getByRole('button', { name: 'Close' })).toBeVisible();
  await captureScreen(page, 'live-room-loading');
});

test('empty room and extreme content', async ({ openApp }) => {
  const host = await createMember({
    displayName: 'Wolfeschlegelsteinhausenbergerdorff-Papadopoulos',
  });
  const path = await createLiveSession(host, undefined, {
    title: 'Rebinding cookbooks, atlases and family bibles. '.repeat(3),
  });
  const page = await openApp(host, path);
  await captureLoadedScreen(page, 'No messages yet', 'live-room-empty');

  for (const kind of ['stage', 'chat']) {
    for (const body of ['W'.repeat(80), 'مرحبا، هل يمكنك مساعدتي في تجليد هذا الكتاب القديم؟'])
      await host.sendRequest('POST', `${path}/messages`, { id: randomUUID(), kind, body });
  }
  await expect(page.getByText('مرحبا')).toHaveCount(2);
  await captureScreen(page, 'live-room-extreme');
});

test('scheduled room', async ({ openApp }) => {
  const host = await createMember({
    displayName: 'Maximiliana Wolkenstein-Papadopoulos de la Fuente',
  });
  const follower = await createMember();
  await follower.followMember(host);
  const path = await createLiveSession(host, 95, {
    title: 'Rebinding a family cookbook without losing the notes in its margins',
  });
  const page = await openApp(follower, path);
  await expect(page.getByRole('button', { name: 'Remind me' })).toBeVisible();
  await captureScreen(page, 'live-room-scheduled');

  const hostPage = await openApp(host, path);
  await expect(hostPage.getByRole('button', { name: 'Go Live now' })).toBeVisible();
  await captureScreen(hostPage, 'live-room-scheduled-host');

  await host.sendRequest('POST', `${path}/cancel`);
  await expect(page.getByText('This Live was cancelled')).toBeVisible();
  await captureScreen(page, 'live-room-cancelled');
});

test('first Live', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/studio/lives');
  await captureLoadedScreen(page, 'No Lives yet', 'live-hosted-empty');

  await page.getByRole('button', { name: 'Host a Live' }).first().click();
  await page.getByLabel('Title').fill('Ask me about solar quotes');
  await holdRequests(page, '/live');
  await page.getByRole('button', { name: 'Go Live now' }).click();
  await captureScreen(page, 'live-form-submitting');
});

test('hosted Lives and the form', async ({ openApp }) => {
  const page = await openApp(await signInMember('tomas@example.com'), '/studio/lives');
  await expect(page.getByText('Your boiler questions, answered')).toBeVisible();
  await captureScreen(page, 'live-hosted');

  await page.getByRole('button', { name: 'Host a Live' }).click();
  await page.getByRole('radio', { name: 'Schedule for later' }).click();
  await page.getByRole('button', { name: 'Schedule', exact: true }).click();
  await captureScreen(page, 'live-form-invalid');
});
