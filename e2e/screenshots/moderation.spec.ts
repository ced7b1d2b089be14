import { expect } from '@playwright/test';

import { captureScreen } from '../support/capture';
import {
  createCommunity,
  createReport,
  joinCommunity,
  publishInCommunity,
  updateMembership,
} from '../support/community';
import { uploadImage } from '../support/media';
import { createMember, signInMember } from '../support/member';
import { test } from '../support/test';

async function createReportedPost() {
  const owner = await createMember({ displayName: 'Ines Duarte' });
  const author = await createMember({ displayName: 'Victor Lane' });
  const reporter = await createMember();
  const community = await createCommunity(owner);
  await joinCommunity(author, community);
  const post = await publishInCommunity(author, community, {
    type: 'media',
    body: 'Free week at my binding retreat! Send a $50 deposit today to hold your place.',
    mediaIds: [(await uploadImage(author)).id],
  });
  const reportId = await createReport(reporter, post.id, {
    details: 'A friend paid the deposit and never heard back.',
  });
  return { owner, reporter, community, reportId };
}

test('Report', async ({ openApp }) => {
  const author = await createMember({ displayName: 'Victor Lane' });
  const post = await author.publishContribution({ body: 'Send a $50 deposit today.' });
  const page = await openApp(await createMember(), `/c/${post.id}`);
  await page.getByRole('button', { name: /options/i }).click();
  await page.getByRole('button', { name: 'Report' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'moderation-report-invalid');

  await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  await captureScreen(page, 'moderation-report');

  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Thanks for telling us')).toBeVisible();
  await captureScreen(page, 'moderation-report-sent');
});

test('Moderation queue and action log', async ({ openApp }) => {
  const { owner, reporter, community } = await createReportedPost();
  await joinCommunity(reporter, community);
  await updateMembership(owner, community, reporter, { role: 'moderator' });
  const page = await openApp(owner, `/communities/${community.id}/manage`);
  await page.getByRole('button', { name: 'Moderation queue' }).click();
  await expect(page.getByRole('button', { name: 'Keep' })).toBeVisible();
  await captureScreen(page, 'moderation-queue');

  await page.getByRole('button', { name: 'Remove' }).click();
  await page.getByLabel('Note to the author').fill('We don’t allow asking members for deposits.');
  const removeButton = page.getByRole('button', { name: 'Remove from community' });
  await expect(removeButton).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'moderation-queue-removal');

  await removeButton.click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await expect(page.getByText('Removed from the community')).toBeHidden();
  await captureScreen(page, 'moderation-queue-empty');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Action log' }).click();
  await expect(page.getByText('removed a post by Victor Lane')).toBeVisible();
  await captureScreen(page, 'moderation-log');
});

test('All posts of a community', async ({ openApp }) => {
  const { owner, reporter, community } = await createReportedPost();
  await joinCommunity(reporter, community);
  await publishInCommunity(reporter, community, { body: 'Cheap glue in bulk. Message me.' });
  await reporter.sendRequest('PUT', `/users/${owner.account.id}/block`);
  const page = await openApp(owner, `/communities/${community.id}/manage`);
  await page.getByRole('button', { name: 'Moderation queue' }).click();
  await page.getByRole('tab', { name: 'All posts' }).click();
  await expect(page.getByText('Cheap glue in bulk')).toBeVisible();
  await captureScreen(page, 'moderation-all-posts');
});

test('Staff review', async ({ openApp }) => {
  const { reportId } = await createReportedPost();
  const page = await openApp(await signInMember('sam@example.com'), '/review');
  await expect(page.getByText('Waiting for a decision')).toBeVisible();
  await captureScreen(page, 'moderation-review');

  await page.getByRole('button', { name: /^Reports/ }).click();
  await expect(page.getByRole('button', { name: 'Scam or fraud' }).first()).toBeVisible();
  await captureScreen(page, 'moderation-review-reports');

  await page.goto(`/review/reports/${reportId}`);
  await expect(page.getByText('From the reporter')).toBeVisible();
  await captureScreen(page, 'moderation-review-report');

  await page.getByLabel('Your note').fill('Taking deposits for an event that does not exist.');
  await page.getByRole('button', { name: 'Uphold' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Uphold' }).click();
  await expect(page.getByText('Report upheld')).toBeVisible();
  await page.goto(`/review/reports/${reportId}`);
  await page.getByText('if you overturn').scrollIntoViewIfNeeded();
  await captureScreen(page, 'moderation-review-report-upheld');
});
