import { randomUUID } from 'node:crypto';

import type { Eligibility, Payout, Studio } from '../../apps/mobile/src/api/generated';
import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { captureLoadedScreen } from '../support/loadedScreen';
import { createCreator, signInMember } from '../support/member';
import { failRequests, holdRequests } from '../support/network';
import { test } from '../support/test';

const SEEDED_SCREENS = [
  { name: 'studio-eligible', user: 'tomas', path: '/studio', text: 'Eligible creator' },
  { name: 'studio-progress', user: 'ana', path: '/studio', text: 'points to go' },
  { name: 'studio-pending', user: 'joon', path: '/studio', text: 'Under review' },
  { name: 'studio-earnings', user: 'tomas', path: '/studio/earnings', text: 'Pending until' },
  { name: 'studio-payouts', user: 'tomas', path: '/studio/payouts', text: '· Reference' },
  { name: 'tier-list', user: 'tomas', path: '/studio/tiers', text: 'Second Opinion' },
];

for (const { name, user, path, text } of SEEDED_SCREENS) {
  test(name, async ({ openApp }) => {
    const page = await openApp(await signInMember(`${user}@example.com`), path);
    await captureLoadedScreen(page, text, name);
  });
}

const ELIGIBILITY_STATES: { name: string; user: string; eligibility: Partial<Eligibility> }[] = [
  {
    name: 'studio-suspended',
    user: 'tomas',
    eligibility: { creatorStatus: 'suspended', hasRecentUpheldReport: true },
  },
  {
    name: 'studio-declined',
    user: 'joon',
    eligibility: {
      creatorStatus: 'none',
      declineReason: 'Most of your points come from two accounts. Help a wider circle first.',
      nextReviewAt: new Date(Date.now() + 30 * 24 * 60 * 60 * 1000).toISOString(),
    },
  },
];

// The response is replaced because a real decision would change the seeded creators.
for (const { name, user, eligibility } of ELIGIBILITY_STATES) {
  test(name, async ({ openApp }) => {
    const member = await signInMember(`${user}@example.com`);
    const studio = await member.sendRequest<Studio>('GET', '/studio');
    const json = { ...studio, eligibility: { ...studio.eligibility, ...eligibility } };
    const page = await openApp(member, '/studio', (newPage) =>
      newPage.route(`${API_URL}/studio`, (route) => route.fulfill({ json })),
    );
    await page.getByText('No upheld reports').waitFor();
    await captureScreen(page, name);
  });
}

test('studio while loading and after a failure', async ({ openApp }) => {
  const page = await openApp(await signInMember('tomas@example.com'), '/studio', (newPage) =>
    holdRequests(newPage, '/studio'),
  );
  await page.getByRole('heading', { name: 'Studio' }).waitFor();
  await captureScreen(page, 'studio-loading');

  await failRequests(page, '/studio');
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'studio-error');
});

test('new creator', async ({ openApp }) => {
  const page = await openApp(await createCreator(), '/studio');
  await page.getByText('Eligible creator').waitFor();
  await captureScreen(page, 'studio-eligible-empty');

  await page.getByRole('button', { name: 'Membership tiers' }).click();
  await page.getByRole('button', { name: 'New tier' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Bench Notes');
  await page.getByLabel('Coins a month').fill('25');
  await page.getByRole('button', { name: 'Create tier' }).click();
  await page.getByText('Fill this in').waitFor();
  await captureScreen(page, 'tier-form-invalid');
});

const EMPTY_SCREENS = [
  { name: 'studio-earnings-empty', path: '/studio/earnings', text: 'No Earnings yet' },
  { name: 'studio-payouts-empty', path: '/studio/payouts', text: 'No payouts yet' },
  { name: 'studio-locked-content-empty', path: '/studio/content', text: 'Nothing locked yet' },
  { name: 'tier-list-empty', path: '/studio/tiers', text: 'No tiers yet' },
];

for (const { name, path, text } of EMPTY_SCREENS) {
  test(name, async ({ openApp }) => {
    await captureLoadedScreen(await openApp(await createCreator(), path), text, name);
  });
}

test('studio with large amounts', async ({ openApp }) => {
  const creator = await signInMember('tomas@example.com');
  const studio = await creator.sendRequest<Studio>('GET', '/studio');
  const earnings: Studio['earnings'] = {
    ...studio.earnings,
    availableMinor: 12_345_678,
    pendingMinor: 4_567_890,
    paidMinor: 123_456_789,
    byMonth: studio.earnings.byMonth.map((entry, index) => ({
      ...entry,
      amountMinor: (index + 1) * 1_234_567,
    })),
  };
  const page = await openApp(creator, '/studio', (newPage) =>
    newPage.route(`${API_URL}/studio`, (route) => route.fulfill({ json: { ...studio, earnings } })),
  );
  await captureLoadedScreen(page, 'Eligible creator', 'studio-eligible-extreme');

  await page.getByRole('button', { name: 'Get paid' }).click();
  await captureLoadedScreen(page, 'Request payout', 'studio-payout-confirmation');
});

test('locked content', async ({ openApp }) => {
  const page = await openApp(await signInMember('tomas@example.com'), '/studio/content');
  const editButton = page.getByRole('button', { name: 'Edit price and access: Size a heat pump' });
  await editButton.waitFor();
  await captureScreen(page, 'studio-locked-content');

  await editButton.click();
  await page.getByLabel('Price in Coins').waitFor();
  await captureScreen(page, 'studio-locked-content-edit');
});

test('creator review', async ({ openApp }) => {
  const page = await openApp(await signInMember('sam@example.com'), '/review/creators');
  const declineButton = page.getByRole('button', { name: 'Decline: Joon Park' });
  await declineButton.waitFor();
  await captureScreen(page, 'studio-review-creators');

  await declineButton.click();
  await page.getByLabel('Reason').waitFor();
  await captureScreen(page, 'studio-review-creators-decline');
});

// The response is replaced because a real request would reserve the seeded creator's Earnings.
test('payout review', async ({ openApp }) => {
  const { account } = await signInMember('tomas@example.com');
  const payout: Payout = {
    id: randomUUID(),
    amountMinor: 18_410,
    currency: 'USD',
    state: 'requested',
    creator: account,
    creatorEmail: account.email,
    createdAt: new Date().toISOString(),
  };
  const page = await openApp(await signInMember('sam@example.com'), '/review/payouts', (newPage) =>
    newPage.route(`${API_URL}/staff/payouts*`, (route) =>
      route.fulfill({ json: { items: [payout] } }),
    ),
  );
  await page.getByRole('button', { name: 'Mark paid' }).waitFor();
  await captureScreen(page, 'studio-review-payouts');
});
