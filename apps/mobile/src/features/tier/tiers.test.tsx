import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { api } from '../../api/api';
import type { CreatorTiers } from '../../api/generated';
import { pressDialogButton } from '../../testing/dialog';
import { buildTier, buildTierSubscription } from '../../testing/factories/tier';
import { buildAccount } from '../../testing/factories/user';
import { fillField, pressButton } from '../../testing/interactions';
import { mockError, mockSuccess } from '../../testing/mockApi';
import { renderScreen, waitForScreenClose } from '../../testing/renderScreen';

const account = buildAccount({ isCreator: true, creatorStatus: 'eligible' });

const mockTiers = (tiers: CreatorTiers) => mockSuccess('get', '/users/:id/tiers', tiers);

describe('Join membership', () => {
  const renderOffers = (tierId?: string) =>
    renderScreen(['JoinMembership', { creatorId: crypto.randomUUID(), tierId }]);

  it('sends no request when the confirmation is cancelled', async () => {
    mockTiers({ items: [buildTier({ joinPrice: 20 })] });
    const requests = mockSuccess('post', '/tiers/:id/join', buildTierSubscription());
    await renderOffers();

    await pressButton(/^Join for 20 Coins/);
    await pressDialogButton('Cancel');

    expect(requests).toHaveLength(0);
  });

  it('repeats the id when a failed join is retried', async () => {
    mockTiers({ items: [buildTier({ joinPrice: 20 })] });
    const requests = mockError('post', '/tiers/:id/join', 500, 'internal_error');
    await renderOffers();
    await pressButton(/^Join for 20 Coins/);
    await pressDialogButton('Join for 20 Coins');
    await screen.findByText(/Something went wrong on our side/);

    await userEvent.press(await screen.findByRole('button', { name: /^Join for/, busy: false }));
    await pressDialogButton('Join for 20 Coins');

    await waitFor(() => expect(requests).toHaveLength(2));
    expect(requests[1]?.body).toEqual(requests[0]?.body);
  });

  it('charges the difference for an upgrade', async () => {
    const tier = buildTier();
    const higherTier = buildTier({ name: 'Second Opinion', monthlyCoins: 60, joinPrice: 40 });
    mockTiers({ items: [tier, higherTier], subscription: buildTierSubscription({ tier }) });
    const requests = mockSuccess('post', `/tiers/${higherTier.id}/join`, buildTierSubscription());
    await renderOffers();

    await pressButton(/^Upgrade for 40 Coins/);
    await screen.findByText(/From 4 Feb 2099 it renews at 60 Coins/);
    await pressDialogButton('Upgrade for 40 Coins');

    expect(await screen.findByText("You're a member of Second Opinion")).toBeOnTheScreen();
    expect(requests[0]?.body).toMatchObject({ expectedPrice: 40 });
  });

  it("warns that a cheaper tier does not open the viewer's contribution", async () => {
    const requiredTier = buildTier({ monthlyCoins: 60, joinPrice: 60 });
    mockTiers({ items: [buildTier({ joinPrice: 20 }), requiredTier] });

    await renderOffers(requiredTier.id);

    expect(await screen.findByText(/^Doesn't open the contribution/)).toBeVisible();
  });

  it('shows the paid period of a membership whose tier is archived', async () => {
    mockTiers({ items: [], subscription: buildTierSubscription({ willRenew: false }) });

    await renderOffers();

    expect(await screen.findByText(/No longer offered.*until 4 Feb 2099/)).toBeVisible();
  });

  it('says when the creator has no tiers', async () => {
    mockTiers({ items: [] });

    await renderOffers();

    expect(await screen.findByText('No memberships on offer')).toBeVisible();
  });
});

describe('renewal', () => {
  const renewing = buildTierSubscription();
  const cancelled = { ...renewing, isCancelled: true, willRenew: false };

  it('keeps the paid period after cancelling', async () => {
    mockSuccess('get', '/me/tier-subscriptions', { items: [renewing] });
    const requests = mockSuccess('patch', '/me/tier-subscriptions/:id', cancelled);
    await renderScreen(['Memberships']);
    await pressButton(/^Cancel renewal/);
    mockSuccess('get', '/me/tier-subscriptions', { items: [cancelled] });

    await pressDialogButton('Cancel renewal');

    expect(await screen.findByText('Cancelled. You keep access until 4 Feb 2099.')).toBeVisible();
    expect(requests[0]?.body).toEqual({ isCancelled: true });
  });

  it('resumes a cancelled membership', async () => {
    mockSuccess('get', '/me/tier-subscriptions', { items: [cancelled] });
    const requests = mockSuccess('patch', '/me/tier-subscriptions/:id', renewing);
    await renderScreen(['Memberships']);
    await screen.findByText(/^Cancelled/);
    mockSuccess('get', '/me/tier-subscriptions', { items: [renewing] });

    await pressButton(/^Resume/);

    expect(await screen.findByText('Renews on 4 Feb 2099.')).toBeVisible();
    expect(requests[0]?.body).toEqual({ isCancelled: false });
  });

  it('shows the end date after the viewer blocks the creator', async () => {
    mockSuccess('get', '/me/tier-subscriptions', { items: [renewing] });
    mockSuccess('put', '/users/:id/block');
    const { store } = await renderScreen(['Memberships']);
    await screen.findByText(/^Renews on/);
    mockSuccess('get', '/me/tier-subscriptions', { items: [{ ...renewing, willRenew: false }] });

    await act(() => store.dispatch(api.endpoints.blockUser.initiate({ id: renewing.creator.id })));

    expect(await screen.findByText(/You keep access until 4 Feb 2099/)).toBeVisible();
  });

  it('offers only Join again for a lapsed membership', async () => {
    mockSuccess('get', '/me/tier-subscriptions', { items: [{ ...cancelled, state: 'lapsed' }] });

    await renderScreen(['Memberships']);

    expect(await screen.findByRole('button', { name: /^Join again/ })).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Resume/ })).toBeNull();
  });
});

describe("a creator's tiers", () => {
  function fillTierForm(monthlyCoins: string) {
    fillField('Name', 'Workshop Circle');
    fillField('Coins a month', monthlyCoins);
    fillField('Perks', 'Case notes');
  }

  it('creates a tier', async () => {
    const requests = mockSuccess('post', '/tiers', buildTier());
    await renderScreen(['TierForm'], { account });
    fillTierForm('20');

    await pressButton('Create tier');

    await waitForScreenClose();
    expect(requests[0]?.body).toMatchObject({ name: 'Workshop Circle', monthlyCoins: 20 });
  });

  it('saves a price that was edited before a retried create', async () => {
    mockError('post', '/tiers', 500, 'internal_error');
    const updateRequests = mockSuccess('put', '/tiers/:id', buildTier());
    await renderScreen(['TierForm'], { account });
    fillTierForm('20');
    await pressButton('Create tier');
    await screen.findByText(/Something went wrong on our side/);
    mockSuccess('post', '/tiers', buildTier({ monthlyCoins: 20 }));

    fillTierForm('30');
    await pressButton('Create tier');

    await waitForScreenClose();
    expect(updateRequests[0]?.body).toMatchObject({ monthlyCoins: 30 });
  });

  it.each([
    ['0', 'The minimum is 1.'],
    ['501', 'The maximum is 500.'],
    ['2.5', "This doesn't look right."],
  ])('refuses the price %s', async (monthlyCoins, expectedMessage) => {
    await renderScreen(['TierForm'], { account });
    fillTierForm(monthlyCoins);

    await pressButton('Create tier');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it('shows 7 cents of Earnings per Coin of the price', async () => {
    await renderScreen(['TierForm'], { account });

    fillTierForm('20');

    expect(await screen.findByText('You earn $1.40 each time someone pays.')).toBeVisible();
  });

  it('saves an edit', async () => {
    const tier = buildTier();
    mockTiers({ items: [tier] });
    const requests = mockSuccess('put', `/tiers/${tier.id}`, tier);
    await renderScreen(['TierForm', { tierId: tier.id }], { account });

    fireEvent.changeText(await screen.findByLabelText('Name'), 'Inner Circle');
    await pressButton('Save');

    await waitForScreenClose();
    expect(requests[0]?.body).toEqual({
      name: 'Inner Circle',
      monthlyCoins: 20,
      perks: tier.perks,
    });
  });

  it('locks the price while another tier has a member', async () => {
    const tier = buildTier();
    mockTiers({ items: [tier, buildTier({ memberCount: 1 })] });

    await renderScreen(['TierForm', { tierId: tier.id }], { account });

    expect(await screen.findByText("Prices can't change while you have members.")).toBeVisible();
    expect(screen.getByLabelText('Coins a month')).toHaveProp('readOnly', true);
  });

  it('archives a tier after a confirmation', async () => {
    const tier = buildTier();
    mockTiers({ items: [tier] });
    const requests = mockSuccess('delete', `/tiers/${tier.id}`);
    await renderScreen(['Tiers'], { account });

    await pressButton('More options: Workshop Circle');
    await pressButton('Archive');
    await pressDialogButton('Archive tier');

    expect(await screen.findByText('Tier archived')).toBeOnTheScreen();
    expect(requests).toHaveLength(1);
  });

  it('offers no new tier when five are active', async () => {
    mockTiers({ items: Array.from({ length: 5 }, () => buildTier()) });

    await renderScreen(['Tiers'], { account });

    expect(await screen.findByText('You can have 5 active tiers')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'New tier' })).toBeNull();
  });

  it('offers no new tier to a suspended creator', async () => {
    mockTiers({ items: [buildTier()] });

    await renderScreen(['Tiers'], { account: buildAccount({ creatorStatus: 'suspended' }) });

    expect(await screen.findByText('Your tiers are paused')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'New tier' })).toBeNull();
  });
});
