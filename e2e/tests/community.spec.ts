import { expect } from '@playwright/test';

import type { Account } from '../../apps/mobile/src/api/generated';
import {
  createCommunity,
  createReport,
  joinCommunity,
  publishInCommunity,
} from '../support/community';
import { createMember, createStaff } from '../support/member';
import { test } from '../support/test';

const POST_BODY = 'Wheat paste keeps for a week in the fridge.';

async function createPrivatePost() {
  const owner = await createMember({ displayName: 'Ines Duarte' });
  const community = await createCommunity(owner, { visibility: 'private' });
  const post = await publishInCommunity(owner, community, { body: POST_BODY });
  return { owner, community, post };
}

test('acceptance check 7: a private post link shows only the name and "Request to join"', async ({
  openApp,
}) => {
  const { owner, community, post } = await createPrivatePost();

  const page = await openApp(await createMember(), `/c/${post.id}`);

  await expect(page.getByRole('heading', { name: community.name })).toBeVisible();
  for (const hiddenText of [POST_BODY, owner.account.displayName, community.description]) {
    await expect(page.getByText(hiddenText).filter({ visible: true })).toHaveCount(0);
  }
  await page.getByRole('button', { name: 'Request to join', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Cancel request', exact: true })).toBeVisible();
});

test('an approved request opens the private post on the requester’s screen', async ({
  openApp,
}) => {
  const { owner, community, post } = await createPrivatePost();
  const requester = await createMember();
  await joinCommunity(requester, community);
  const requesterPage = await openApp(requester, `/c/${post.id}`);
  await expect(requesterPage.getByRole('heading', { name: community.name })).toBeVisible();
  const ownerPage = await openApp(owner, `/communities/${community.id}`);

  await ownerPage.getByRole('button', { name: '1 join request' }).click();
  await ownerPage.getByRole('button', { name: 'Approve' }).click();

  await expect(requesterPage.getByText(POST_BODY).filter({ visible: true })).toBeVisible();
});

test('a report upheld in Review costs the author 30 points', async ({ openApp }) => {
  const author = await createMember();
  const post = await author.publishContribution({ body: POST_BODY });
  const reportId = await createReport(await createMember(), post.id);
  const page = await openApp(await createStaff(), `/review/reports/${reportId}`);

  await page.getByLabel('Your note').fill('This asks for money under false pretences.');
  await page.getByRole('button', { name: 'Uphold' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Uphold' }).click();

  await expect(page.getByText('Report upheld')).toBeVisible();
  expect(await author.sendRequest<Account>('GET', '/me')).toMatchObject({ reputation: -30 });
});
