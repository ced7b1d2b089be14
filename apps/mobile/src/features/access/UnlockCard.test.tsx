import { screen, userEvent } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import type { Contribution } from '../../api/generated';
import { pressDialogButton } from '../../testing/dialog';
import { buildContribution } from '../../testing/factories/contribution';
import { buildTier, buildTierSubscription } from '../../testing/factories/tier';
import { pressButton, pressText } from '../../testing/interactions';
import { mockError, mockRoute, mockSuccess } from '../../testing/mockApi';
import { renderScreen, renderTab } from '../../testing/renderScreen';

const BODY = 'Divide the annual use by 2,900.';

function mockLockedContribution(overrides: Partial<Contribution> = {}) {
  const contribution = buildContribution({
    type: 'text',
    title: 'Size a heat pump',
    access: 'coins',
    coinPrice: 5,
    preview: 'Most quotes oversize by a third.',
    isLocked: true,
    ...overrides,
  });
  mockSuccess('get', '/contributions/:id', contribution);
  mockSuccess('get', '/contributions/:id/replies', { items: [] });
  mockSuccess('get', '/coins/balance', { balance: 10 });
  return contribution;
}

/** Answers a spend at `path` with `response`, after which the contribution is unlocked. */
function mockSpend(path: string, contribution: Contribution, response: object) {
  return mockRoute('post', path, () => {
    mockSuccess('get', '/contributions/:id', { ...contribution, isLocked: false, body: BODY });
    return HttpResponse.json(response);
  });
}

const renderDetail = ({ id }: Contribution) => renderScreen(['Contribution', { id }]);
const findUnlockButton = () => screen.findByRole('button', { name: 'Unlock for 5 Coins' });

it("shows the buyers' helpful share and the viewer's balance", async () => {
  const buyerFeedback = { buyerCount: 52, helpfulCount: 41 };

  await renderDetail(mockLockedContribution({ buyerFeedback }));

  expect(await screen.findByText('41 of 52 readers found it helpful.')).toBeVisible();
  expect(await screen.findByText(/You have 10 Coins/)).toBeVisible();
});

it('says that access in a private community lasts as long as membership', async () => {
  const community = { id: crypto.randomUUID(), name: 'Installers', visibility: 'private' } as const;

  await renderDetail(mockLockedContribution({ audience: 'community', community }));

  expect(await screen.findByText(/only while you're a member of Installers/)).toBeVisible();
  expect(screen.queryByText(/stays yours/)).toBeNull();
});

it('sends the displayed price and then shows the body', async () => {
  const contribution = mockLockedContribution();
  const requests = mockSpend('/coins/unlock', contribution, { balance: 5 });
  await renderDetail(contribution);

  await userEvent.press(await findUnlockButton());

  expect(await screen.findByText(BODY)).toBeVisible();
  expect(requests[0]?.body).toEqual({ contributionId: contribution.id, expectedPrice: 5 });
});

it('shows the feed row as unlocked after an unlock', async () => {
  const contribution = mockLockedContribution();
  mockSuccess('get', '/feed/following', { items: [contribution] });
  mockSpend('/coins/unlock', contribution, { balance: 5 });
  await renderTab(['Discover', { segment: 'following' }]);
  await pressText('Size a heat pump');
  await userEvent.press(await findUnlockButton());
  await screen.findByText(BODY);

  await pressButton('Back');

  expect(await screen.findByText('Unlocked')).toBeVisible();
});

it('shows the tier in the feed row of an item that no longer has a price', async () => {
  const tier = buildTier();
  const contribution = mockLockedContribution({ access: 'tier', tier, coinPrice: undefined });
  const staleRow = { ...contribution, access: 'coins', coinPrice: 5, tier: undefined };
  mockSuccess('get', '/feed/following', { items: [staleRow] });
  await renderTab(['Discover', { segment: 'following' }]);
  await pressText('Size a heat pump');
  await screen.findByRole('button', { name: 'Join membership' });

  await pressButton('Back');

  expect(await screen.findByText(tier.name)).toBeVisible();
});

it('links "Not enough Coins" to Wallet with the shortfall', async () => {
  const contribution = mockLockedContribution();
  mockSuccess('get', '/coins/balance', { balance: 2 });
  mockError('post', '/coins/unlock', 409, 'insufficient_coins');
  await renderDetail(contribution);

  await userEvent.press(await findUnlockButton());
  await screen.findByRole('heading', { name: 'Not enough Coins' });
  await pressDialogButton('Open Wallet');

  expect(await screen.findByText('You need 3 more Coins')).toBeVisible();
});

it('shows the new price after price_changed', async () => {
  const contribution = mockLockedContribution();
  mockError('post', '/coins/unlock', 409, 'price_changed');
  await renderDetail(contribution);
  const unlockButton = await findUnlockButton();
  mockSuccess('get', '/contributions/:id', { ...contribution, coinPrice: 8 });

  await userEvent.press(unlockButton);

  expect(await screen.findByText(/The price has changed/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Unlock for 8 Coins' })).toBeEnabled();
});

it('disables Unlock and says why while offline', async () => {
  const { setOffline } = await renderDetail(mockLockedContribution());
  await findUnlockButton();

  setOffline(true);

  expect(await findUnlockButton()).toBeDisabled();
  expect(screen.getByText("You can open this when you're back online.")).toBeVisible();
});

it('returns to a members-only contribution after joining its tier', async () => {
  const tier = buildTier({ joinPrice: 20 });
  const contribution = mockLockedContribution({ access: 'tier', tier, coinPrice: undefined });
  mockSuccess('get', '/users/:id/tiers', { items: [tier] });
  mockSpend('/tiers/:id/join', contribution, buildTierSubscription({ tier }));
  await renderDetail(contribution);

  await pressButton('Join membership');
  await pressButton(/^Join for 20 Coins/);
  await pressDialogButton('Join for 20 Coins');

  expect(await screen.findByText(BODY)).toBeVisible();
});
