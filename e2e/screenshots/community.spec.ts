import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { captureScreen } from '../support/capture';
import { createCommunity, findOwnCommunity, publishInCommunity } from '../support/community';
import { captureLoadedScreen } from '../support/loadedScreen';
import { createMember, signInMember } from '../support/member';
import { failRequests, holdRequests } from '../support/network';
import { test } from '../support/test';

async function findSeededCommunity(name = 'Home Energy') {
  const owner = await signInMember('priya@example.com');
  const { id } = await findOwnCommunity(owner, name);
  return { owner, path: `/communities/${id}` };
}

test('Communities tab and Create community', async ({ openApp }) => {
  const page = await openApp(await signInMember('hannah@example.com'), '/communities');
  await expect(page.getByText('Suggested for you')).toBeVisible();
  await captureScreen(page, 'community-tab');

  await page.getByRole('radio', { name: 'Interest' }).click();
  await expect(page.getByRole('button', { name: 'Join Repair Café' })).toBeVisible();
  await captureScreen(page, 'community-tab-category');

  await page.getByRole('button', { name: 'Create community' }).click();
  await expect(page.getByRole('heading', { name: 'New community' })).toBeVisible();
  await captureScreen(page, 'community-create');

  await page.getByRole('button', { name: 'Create community' }).click();
  await expect(page.getByText('Fill this in to continue.')).toHaveCount(2);
  await captureScreen(page, 'community-create-invalid');
});

test('Communities tab loading', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/communities', (newPage) =>
    holdRequests(newPage, '/me/communities'),
  );
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'community-tab-loading');
});

test('Communities tab error', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/communities', (newPage) =>
    failRequests(newPage, '/me/communities'),
  );
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'community-tab-error');
});

test('Community home for a visitor', async ({ openApp }) => {
  const page = await openApp(await createMember({ tags: ['retrofit', 'solar'] }), '/communities');
  await page.getByRole('button', { name: /^Home Energy/ }).click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'community-home');

  await page.getByRole('tab', { name: 'Rules' }).click();
  await expect(page.getByText('Say so if you sell')).toBeVisible();
  await captureScreen(page, 'community-home-rules');

  await page.getByRole('tab', { name: 'Members' }).click();
  await expect(page.getByText(/^Owner · /)).toBeVisible();
  await captureScreen(page, 'community-home-members');

  await page.getByRole('tab', { name: 'Posts' }).click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await page.mouse.wheel(0, 420);
  await expect(page.getByRole('heading', { name: 'Home Energy' })).toHaveCount(2);
  await expect(page.getByRole('heading', { name: 'Home Energy' }).first()).toBeInViewport();
  await captureScreen(page, 'community-home-scrolled');
});

test('Community home loading', async ({ openApp }) => {
  const { owner, path } = await findSeededCommunity();
  const page = await openApp(owner, path, (newPage) => holdRequests(newPage, path));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'community-home-loading');
});

test('Community management', async ({ openApp }) => {
  const { owner, path } = await findSeededCommunity();
  const page = await openApp(owner, path);
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'community-home-owner');

  await page.getByRole('button', { name: 'Manage Home Energy' }).click();
  const memberMenu = page.getByRole('button', { name: 'Options for Joon Park' });
  await expect(memberMenu).toBeVisible();
  await captureScreen(page, 'community-manage');

  await page.getByRole('button', { name: /^Settings/ }).click();
  await page.getByLabel('Rule 2', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'community-settings');

  await page.getByRole('button', { name: 'Back' }).click();
  await memberMenu.click();
  await expect(page.getByRole('button', { name: 'Remove member' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'community-manage-member');
});

test('New community', async ({ openApp }) => {
  const owner = await createMember();
  const { id } = await createCommunity(owner, { visibility: 'private' });
  const page = await openApp(owner, `/communities/${id}`);
  await captureLoadedScreen(page, 'No posts yet', 'community-home-empty');

  await page.getByRole('button', { name: 'Manage' }).click();
  await page.getByRole('button', { name: 'Join requests' }).click();
  await captureLoadedScreen(page, 'No one is waiting', 'community-requests-empty');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Invite people' }).click();
  await captureLoadedScreen(page, 'can ask to join', 'community-invite');
});

test('Deleted community', async ({ openApp }) => {
  const page = await openApp(await createMember(), `/communities/${randomUUID()}`);
  await captureLoadedScreen(page, "This isn't available", 'community-home-unavailable');
});

test('Join requests', async ({ openApp }) => {
  const { owner, path } = await findSeededCommunity("Carers' Kitchen Table");
  const page = await openApp(owner, `${path}/requests`);
  await expect(page.getByRole('button', { name: 'Approve' }).first()).toBeVisible();
  await captureScreen(page, 'community-requests');
});

test('Private community with extreme content', async ({ openApp }) => {
  const owner = await createMember();
  const community = await createCommunity(owner, {
    name: 'Conservators of Manuscripts and Rare Books جمعية المخطوطات',
    description: 'We compare adhesives, papers and sewing structures in long detail. '.repeat(14),
    visibility: 'private',
  });
  const post = await publishInCommunity(owner, community, { body: 'Members only.' });
  const page = await openApp(await createMember(), `/c/${post.id}`);
  const requestButton = page.getByRole('button', { name: 'Request to join', exact: true });
  await expect(requestButton).toBeVisible();
  await captureScreen(page, 'community-gate');

  await page.goto(`/communities/${community.id}`);
  await expect(requestButton).toBeVisible();
  await captureScreen(page, 'community-home-private-extreme');

  await requestButton.click();
  await expect(page.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await captureScreen(page, 'community-home-pending-offline');
});
