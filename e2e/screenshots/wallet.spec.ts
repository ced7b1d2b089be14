import { randomUUID } from 'node:crypto';

import type { ContributionPage } from '../../apps/mobile/src/api/generated';
import { captureScreen } from '../support/capture';
import { createBuyer, publishPaidContribution } from '../support/coins';
import { captureLoadedScreen } from '../support/loadedScreen';
import { createCreator, createMember, signInMember } from '../support/member';
import { failRequests, holdRequests } from '../support/network';
import { test } from '../support/test';

const WALLET_PATHS = ['/coins/balance', '/coins/packs', '/coins/ledger'];

async function findPaidContributionPath(titlePrefix: string): Promise<string> {
  const creator = await signInMember('tomas@example.com');
  const { items } = await creator.sendRequest<ContributionPage>('GET', '/studio/contributions');
  const contribution = items.find(({ title }) => title?.startsWith(titlePrefix));
  if (!contribution) throw new Error(`No seeded contribution's title starts with "${titlePrefix}"`);
  return `/c/${contribution.id}`;
}

test('wallet', async ({ openApp }) => {
  const page = await openApp(await signInMember('ana@example.com'), '/wallet');
  await page.getByText('Purchase ·').first().waitFor();
  await page.getByRole('button', { name: 'Buy 20 Coins' }).waitFor();
  await captureScreen(page, 'wallet-balance');

  await page.getByRole('button', { name: 'Memberships', exact: true }).click();
  await page.getByText('Renews on').waitFor();
  await captureScreen(page, 'wallet-memberships');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.context().setOffline(true);
  await page.getByText('Buying needs a connection').waitFor();
  await captureScreen(page, 'wallet-balance-offline');
});

test('unlocked items', async ({ openApp }) => {
  const page = await openApp(await signInMember('priya@example.com'), '/wallet/unlocked');
  await page.getByText('found it helpful').filter({ visible: true }).first().waitFor();
  await captureScreen(page, 'wallet-unlocked-items');
});

test('no unlocked items and no memberships', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/wallet/unlocked');
  await page.getByText('Nothing unlocked yet').waitFor();
  await captureScreen(page, 'wallet-unlocked-items-empty');

  await page.goto('/wallet/memberships');
  await page.getByText('No memberships yet').waitFor();
  await captureScreen(page, 'wallet-memberships-empty');
});

test('wallet while loading', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/wallet', (newPage) =>
    Promise.all(WALLET_PATHS.map((path) => holdRequests(newPage, path))),
  );
  await page.getByRole('heading', { name: 'Wallet' }).waitFor();
  await captureScreen(page, 'wallet-balance-loading');
});

test('wallet after an error', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/wallet', (newPage) =>
    Promise.all(WALLET_PATHS.map((path) => failRequests(newPage, path))),
  );
  await captureLoadedScreen(page, "Couldn't load your balance", 'wallet-balance-error');
});

test('wallet with a pending purchase and no history', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/wallet', (newPage) =>
    failRequests(newPage, '/coins/purchase'),
  );
  await page.getByRole('button', { name: 'Buy 100 Coins' }).click();
  await page.getByRole('button', { name: 'Complete purchase' }).click();
  await page.getByText('Your Coins are on their way').waitFor();
  await captureScreen(page, 'wallet-balance-pending');
});

test('unlock with too few Coins', async ({ openApp }) => {
  const buyer = await createBuyer(2, await createCreator());
  const page = await openApp(buyer, await findPaidContributionPath('Size a heat pump'));
  await page.getByText('You have 2 Coins').waitFor();
  await captureScreen(page, 'access-unlock');

  await page.getByRole('button', { name: 'Unlock for 5 Coins' }).click();
  await page.getByRole('heading', { name: 'Not enough Coins' }).waitFor();
  await captureScreen(page, 'access-unlock-insufficient');

  await page.getByRole('button', { name: 'Open Wallet' }).click();
  await page.getByText('Purchase ·').waitFor();
  await captureScreen(page, 'wallet-balance-shortfall');
});

test('membership upgrade', async ({ openApp }) => {
  const { account } = await signInMember('tomas@example.com');
  const page = await openApp(await signInMember('ana@example.com'), `/users/${account.id}/tiers`);
  await page.getByRole('button', { name: 'Upgrade for' }).waitFor();
  await captureScreen(page, 'tier-join-upgrade');
});

test('tier with extreme content', async ({ openApp }) => {
  const creator = await createCreator({
    displayName: 'Maximiliana Featherstonehaugh-Cholmondeley Ribeiro',
  });
  const tierId = randomUUID();
  await creator.sendRequest('POST', '/tiers', {
    id: tierId,
    name: 'The Worshipful Company of Extremely Thorough Bookbinders Ltd',
    monthlyCoins: 500,
    perks: 'ملاحظات شهرية من ورشة التجليد، ومراجعة مشروع واحد كل شهر.',
  });
  const { id } = await publishPaidContribution(creator, {
    access: 'tier',
    tierId,
    coinPrice: undefined,
  });
  const page = await openApp(await createMember(), `/c/${id}`);
  await page.getByText('You have 0 Coins').waitFor();
  await captureScreen(page, 'access-tier-extreme');

  await page.getByRole('button', { name: 'Join membership' }).click();
  await page.getByRole('button', { name: 'Join for 500 Coins' }).waitFor();
  await captureScreen(page, 'tier-join-extreme');
});
