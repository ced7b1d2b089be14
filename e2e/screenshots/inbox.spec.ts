import { expect } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { pickImages, uploadImage } from '../support/media';
import { createMember, signInMember } from '../support/member';
import {
  createActiveThread,
  createThread,
  openInbox,
  openThread,
  sendMessage,
  submitMessage,
} from '../support/messaging';
import { failRequests, holdRequests } from '../support/network';
import { test } from '../support/test';

test('inbox segments', async ({ openApp }) => {
  const page = await openApp(await signInMember('tomas@example.com'));
  await openInbox(page);
  await expect(page.getByText('Workshop crew')).toBeVisible();
  await captureScreen(page, 'inbox-messages');

  await openInbox(page, 'Activity');
  await expect(page.getByRole('heading', { name: /Today|Yesterday/ }).first()).toBeVisible();
  await captureScreen(page, 'inbox-activity');

  await openInbox(page, 'Requests');
  await expect(page.getByRole('button', { name: 'Block Marco' })).toBeVisible();
  await captureScreen(page, 'inbox-requests');

  await page.getByRole('button', { name: /^Marco/ }).click();
  await expect(page.getByTestId('chat-list')).toBeVisible();
  await captureScreen(page, 'inbox-thread-request');
});

test('empty inbox', async ({ openApp }) => {
  const page = await openApp(await createMember());
  for (const segment of ['Messages', 'Activity', 'Requests']) {
    await openInbox(page, segment);
    await expect(page.getByRole('heading', { name: `No ${segment}` })).toBeVisible();
    await captureScreen(page, `inbox-${segment.toLowerCase()}-empty`);
  }
});

test('inbox while loading and after an error', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/inbox', (newPage) =>
    Promise.all([holdRequests(newPage, '/threads'), failRequests(newPage, '/activity')]),
  );
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'inbox-messages-loading');

  await openInbox(page, 'Activity');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'inbox-activity-error');
});

test('collaboration thread while offline', async ({ openApp }) => {
  const page = await openApp(await signInMember('tomas@example.com'));
  const messages = await openThread(page, 'Teach a radiator session');
  await submitMessage(page, 'Is 8:30 all right for setting up?');
  await expect(messages.getByText('Sent', { exact: true })).toBeVisible();
  await page.context().setOffline(true);
  await submitMessage(page, 'I will bring a spare radiator key.');
  await captureScreen(page, 'inbox-thread-offline');
});

test('thread with a photo, a contribution and a refusal', async ({ openApp }) => {
  const { viewer, peer, thread } = await createActiveThread();
  const question = await peer.publishContribution({
    type: 'question',
    title: 'Which glue holds a cloth spine?',
  });
  await sendMessage(viewer, thread, {
    body: 'At this house. Map: https://example.com/map',
    mediaId: (await uploadImage(viewer)).id,
  });
  await sendMessage(peer, thread, { contributionId: question.id });
  const page = await openApp(viewer);
  await openThread(page, 'Ivo Marsh');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await pickImages(page);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await captureScreen(page, 'inbox-thread-media');

  await peer.sendRequest('PUT', `/users/${viewer.account.id}/block`);
  await submitMessage(page, 'And this is the side door.');
  await expect(page.getByText("You can't send messages")).toBeVisible();
  await captureScreen(page, 'inbox-thread-refused');
});

test('thread while loading', async ({ openApp }) => {
  const { viewer, thread } = await createActiveThread();
  const page = await openApp(viewer);
  await holdRequests(page, `/threads/${thread.id}/messages`);
  await openThread(page, 'Ivo Marsh');
  await captureScreen(page, 'inbox-thread-loading');
});

test('thread after an error', async ({ openApp }) => {
  const { viewer, thread } = await createActiveThread();
  const page = await openApp(viewer);
  await failRequests(page, `/threads/${thread.id}/messages`);
  await expect(await openThread(page, 'Ivo Marsh')).toBeVisible();
  await captureScreen(page, 'inbox-thread-error');
});

test('group', async ({ openApp }) => {
  const page = await openApp(await signInMember('ana@example.com'));
  await expect(await openThread(page, 'Workshop crew')).toBeVisible();
  await captureScreen(page, 'inbox-thread-group');

  await page.getByText('Draught strip samples').click({ delay: 700 });
  await expect(page.getByRole('button', { name: 'Copy text' })).toBeInViewport();
  await captureScreen(page, 'inbox-message-actions');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Group details' }).click();
  await captureScreen(page, 'inbox-group-details');

  await page.getByRole('button', { name: 'Add people' }).click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'inbox-group-add-people');
});

test('new message and new group', async ({ openApp }) => {
  const member = await createMember();
  for (const displayName of ['Ivo Marsh', 'Sofia Lindqvist', 'Kwame Mensah']) {
    await member.followMember(await createMember({ displayName }));
  }
  const page = await openApp(member);
  await openInbox(page);
  await page.getByRole('button', { name: 'New message' }).click();
  await expect(page.getByRole('heading', { name: 'People you follow' })).toBeVisible();
  await captureScreen(page, 'inbox-new-message');

  await page.getByRole('button', { name: 'New group' }).click();
  for (const name of ['Ivo Marsh', 'Kwame Mensah'])
    await page.getByRole('checkbox', { name }).click();
  await captureScreen(page, 'inbox-new-group');

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Create group' }).click();
  await captureScreen(page, 'inbox-new-group-invalid');

  await page.getByRole('textbox', { name: 'Group name' }).fill('Repair café');
  await page.getByRole('button', { name: 'Create group' }).click();
  await expect(page.getByText('Say hello')).toBeVisible();
  await captureScreen(page, 'inbox-thread-empty');
});

test('extreme content', async ({ openApp }) => {
  const viewer = await createMember();
  const peer = await createMember({
    displayName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff I',
  });
  await viewer.followMember(peer);
  await peer.followMember(viewer);
  const thread = await createThread(
    peer,
    [viewer],
    'Neighbourhood bookbinding, marbling and paper repair society',
  );
  for (const body of ['W'.repeat(80), 'مرحبا، هل يمكنك مساعدتي في تجليد هذا الكتاب القديم؟']) {
    await sendMessage(peer, thread, { body });
  }
  const page = await openApp(viewer);
  await openInbox(page, 'Activity');
  await expect(page.getByText('followed you')).toBeVisible();
  await captureScreen(page, 'inbox-activity-extreme');

  await expect(await openThread(page, 'Neighbourhood')).toBeVisible();
  await captureScreen(page, 'inbox-thread-extreme');
});
