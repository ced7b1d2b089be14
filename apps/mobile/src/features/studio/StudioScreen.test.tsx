import { screen, userEvent } from '@testing-library/react-native';

import type { Eligibility, Studio } from '../../api/generated';
import { pressDialogButton } from '../../testing/dialog';
import { buildContribution } from '../../testing/factories/contribution';
import {
  buildEarning,
  buildEarningsSummary,
  buildEligibility,
  buildPayout,
  buildStudio,
} from '../../testing/factories/studio';
import { buildTier } from '../../testing/factories/tier';
import { buildAccount, viewer } from '../../testing/factories/user';
import { fillField, pressButton, pressText } from '../../testing/interactions';
import { mockError, mockSuccess } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';

const earnings = buildEarningsSummary({
  availableMinor: 18_410,
  pendingMinor: 4270,
  paidMinor: 31_000,
  bySource: [
    { sourceType: 'unlock', amountMinor: 50_000 },
    { sourceType: 'gift', amountMinor: 3680 },
  ],
  byMonth: [
    { month: '2026-11', amountMinor: 9000 },
    { month: '2026-12', amountMinor: 15_000 },
  ],
});

const mockStudio = (studio: Partial<Studio>) => mockSuccess('get', '/studio', buildStudio(studio));
const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

describe('eligibility', () => {
  it('shows 40/100 and disables monetization for a member with reputation 40', async () => {
    mockStudio({ eligibility: buildEligibility({ creatorStatus: 'none', reputation: 40 }) });

    await renderScreen(['Studio']);

    expect(await screen.findByText('40/100')).toBeVisible();
    for (const name of [/Locked content/, /Membership tiers/, /Live gifts/])
      expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it.each<[string, Partial<Eligibility>]>([
    ['130 points to go', { reputation: -30 }],
    ['1 day to go', { accountAgeDays: 29 }],
    ['Not yet', { hasRecentUpheldReport: true }],
    ['Under review', { creatorStatus: 'pending' }],
    ['Most points are from one account.', { declineReason: 'Most points are from one account.' }],
    ['Selling is paused', { creatorStatus: 'suspended' }],
  ])('shows "%s" for %j', async (expectedText, fields) => {
    mockStudio({ eligibility: buildEligibility({ creatorStatus: 'none', ...fields }) });

    await renderScreen(['Studio']);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('loads on Retry after a failure', async () => {
    mockError('get', '/studio', 500, 'internal_error');
    await renderScreen(['Studio']);
    const retryButton = await findButton('Retry');
    mockStudio({});

    await userEvent.press(retryButton);

    expect(await screen.findByText('Eligible creator')).toBeVisible();
  });
});

describe('Earnings', () => {
  beforeEach(() => {
    mockStudio({ earnings });
  });

  it('shows the available, pending and paid amounts', async () => {
    await renderScreen(['Studio']);

    expect(await screen.findByText('$184.10')).toBeVisible();
    expect(screen.getByText('$42.70 pending · $310.00 paid out')).toBeVisible();
  });

  it('summarizes the chart for screen readers', async () => {
    await renderScreen(['Studio']);

    expect(
      await screen.findByLabelText(/earned \$240\.00.*December 2026, with \$150\.00/),
    ).toBeVisible();
  });

  it("shows a month's amount when its bar is pressed", async () => {
    await renderScreen(['Studio']);

    await userEvent.press(await screen.findByRole('radio', { name: 'November 2026: $90.00' }));

    expect(screen.getByText('$90.00')).toBeVisible();
    expect(screen.queryByText('$150.00')).toBeNull();
  });

  it('shows the total of each source', async () => {
    await renderScreen(['Earnings']);

    expect(await screen.findByText('$500.00')).toBeVisible();
    expect(screen.getByText('$36.80')).toBeVisible();
  });

  it('says when a pending earning becomes available', async () => {
    mockSuccess('get', '/studio/earnings', { items: [buildEarning()] });

    await renderScreen(['Earnings']);

    expect(await screen.findByText(/Pending until 15 Mar 2020/)).toBeVisible();
  });
});

describe('payouts', () => {
  it('requests all available Earnings and then refuses a second request', async () => {
    const payout = buildPayout({ amountMinor: earnings.availableMinor });
    mockStudio({ earnings });
    const requests = mockSuccess('post', '/studio/payouts', payout);
    await renderScreen(['Studio']);
    await pressButton('Get paid');
    mockStudio({ earnings, latestPayout: payout });

    await pressDialogButton('Request payout');

    expect(await screen.findByText('Your payout of $184.10 is in progress.')).toBeVisible();
    expect(await findButton('Get paid')).toBeDisabled();
    expect(requests).toHaveLength(1);
  });

  it('disables Get paid one cent below the minimum', async () => {
    mockStudio({ earnings: { ...earnings, availableMinor: 2499 } });

    await renderScreen(['Studio']);

    expect(await findButton('Get paid')).toBeDisabled();
    expect(screen.getByText('You can get paid once $25.00 is available.')).toBeVisible();
  });

  it('enables Get paid for a suspended creator', async () => {
    mockStudio({ earnings, eligibility: buildEligibility({ creatorStatus: 'suspended' }) });

    await renderScreen(['Studio']);

    expect(await findButton('Get paid')).toBeEnabled();
  });

  it('shows why a payout failed', async () => {
    mockStudio({ earnings });
    const payout = buildPayout({ state: 'failed', reference: 'The account is closed' });
    mockSuccess('get', '/studio/payouts', { items: [payout] });

    await renderScreen(['Payouts']);

    expect(
      await screen.findByText(/Returned to your Earnings · The account is closed/),
    ).toBeVisible();
  });
});

describe('locked content', () => {
  const preview = 'Most quotes oversize by a third.';
  const contribution = buildContribution({
    author: viewer,
    access: 'coins',
    coinPrice: 5,
    preview,
  });

  async function openAccessForm() {
    mockSuccess('get', '/studio/contributions', { items: [contribution] });
    const account = buildAccount({ isCreator: true, creatorStatus: 'eligible' });
    await renderScreen(['LockedContent'], { account });
    await pressButton(/^Edit price and access/);
    await screen.findByLabelText('Price in Coins');
  }

  it('shows an edited price in the list', async () => {
    const updatedContribution = { ...contribution, coinPrice: 8 };
    const requests = mockSuccess('patch', '/contributions/:id', updatedContribution);
    await openAccessForm();
    mockSuccess('get', '/studio/contributions', { items: [updatedContribution] });

    fillField('Price in Coins', '8');
    await pressButton('Save');

    expect(await screen.findByText('8 Coins')).toBeVisible();
    expect(requests[0]?.body).toEqual({ access: 'coins', coinPrice: 8, preview });
  });

  it('requires a preview for paid access', async () => {
    await openAccessForm();

    fillField('Free preview', ' ');
    await pressButton('Save');

    expect(await screen.findByText('Fill this in to continue.')).toBeOnTheScreen();
  });

  it('asks before discarding an edited preview', async () => {
    await openAccessForm();
    fillField('Free preview', 'Check your quote in minutes.');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('sends no price when an item becomes free', async () => {
    const requests = mockSuccess('patch', '/contributions/:id', buildContribution());
    await openAccessForm();

    await pressText('Free');
    await pressButton('Save');

    await screen.findByText("It's free to read now");
    expect(requests[0]?.body).toEqual({ access: 'free' });
  });

  it('moves an item to a tier', async () => {
    const tier = buildTier();
    mockSuccess('get', '/users/:id/tiers', { items: [tier] });
    const requests = mockSuccess('patch', '/contributions/:id', { ...contribution, tier });
    await openAccessForm();

    await pressText('Members');
    await userEvent.press(await screen.findByRole('radio', { name: /Workshop Circle/ }));
    await pressButton('Save');

    await screen.findByText('Changes saved');
    expect(requests[0]?.body).toEqual({ access: 'tier', tierId: tier.id, preview });
  });
});
