import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createBuyer, getBalance, publishPaidContribution } from '../support/coins';
import { API_URL } from '../support/environment';
import { createCreator, createMember, type Member } from '../support/member';
import { test } from '../support/test';

const BODY = 'Pull each kettle stitch toward the spine.';

/** Creates an item priced at 5 Coins and a buyer with `balance` Coins. */
async function createSale(balance: number) {
  const creator = await createCreator();
  const { id } = await publishPaidContribution(creator, { body: BODY, coinPrice: 5 });
  return { buyer: await createBuyer(balance, creator), itemPath: `/c/${id}` };
}

async function buySmallestPack(page: Page) {
  await page.getByRole('button', { name: 'Buy 20 Coins' }).click();
  await page.getByRole('button', { name: 'Complete purchase' }).click();
}

/** Two accepted answers earn 30 points, and five helpful marks on one of them earn 10. */
async function createMemberWithReputation40(): Promise<Member> {
  const member = await createMember();
  const asker = await createMember();
  const markedReplyId = randomUUID();
  for (const replyId of [markedReplyId, randomUUID()]) {
    const { id } = await asker.publishContribution({ type: 'question', title: 'Which glue?' });
    await member.sendRequest('POST', `/contributions/${id}/replies`, { id: replyId, body: 'PVA.' });
    await asker.sendRequest('PUT', `/contributions/${id}/accepted-reply`, { replyId });
  }
  for (let markCount = 0; markCount < 5; markCount++) {
    const reader = await createMember();
    await reader.sendRequest('PUT', `/replies/${markedReplyId}/helpful`);
  }
  return member;
}

test('acceptance check 5: Unlock shows the body and debits 5 of 10 Coins', async ({ openApp }) => {
  const { buyer, itemPath } = await createSale(10);
  const page = await openApp(buyer, itemPath);

  await page.getByRole('button', { name: 'Unlock for 5 Coins' }).click();

  await expect(page.getByText(BODY)).toBeVisible();
  await page.goto('/wallet');
  await expect(page.getByRole('img', { name: 'You have 5 Coins' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sew a flat spine' })).toContainText('−5');
});

test('acceptance check 6: Unlock with 2 Coins says "Not enough Coins"', async ({ openApp }) => {
  const { buyer, itemPath } = await createSale(2);
  const page = await openApp(buyer, itemPath);

  await page.getByRole('button', { name: 'Unlock for 5 Coins' }).click();

  await expect(page.getByRole('heading', { name: 'Not enough Coins' })).toBeVisible();
  expect(await getBalance(buyer)).toBe(2);
});

test('acceptance check 11: Studio shows 40/100 and disables monetization', async ({ openApp }) => {
  const page = await openApp(await createMemberWithReputation40(), '/profile');

  await page.getByRole('button', { name: 'Studio' }).click();

  await expect(page.getByText('40/100')).toBeVisible();
  for (const name of ['Locked content', 'Membership tiers', 'Live gifts'])
    await expect(page.getByRole('button', { name })).toBeDisabled();
});

test('a purchase after "Not enough Coins" returns to the item', async ({ openApp }) => {
  const { buyer, itemPath } = await createSale(2);
  const page = await openApp(buyer, itemPath);
  await page.getByRole('button', { name: 'Unlock for 5 Coins' }).click();
  await page.getByRole('button', { name: 'Open Wallet' }).click();

  await buySmallestPack(page);
  await page.getByRole('button', { name: 'Unlock for 5 Coins' }).click();

  await expect(page.getByText(BODY)).toBeVisible();
  expect(await getBalance(buyer)).toBe(17);
});

test('a purchase whose request was lost is credited after a restart', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/wallet');
  await page.route(`${API_URL}/coins/purchase`, (route) => route.abort());
  await buySmallestPack(page);
  await expect(page.getByText('Your Coins are on their way')).toBeVisible();

  await page.reload();
  await page.unrouteAll();

  await expect(page.getByRole('img', { name: 'You have 20 Coins' })).toBeVisible();
});
