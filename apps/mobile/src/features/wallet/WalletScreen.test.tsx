import { act, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import type { CoinLedgerEntry, PurchaseInput } from '../../api/generated';
import { deviceBilling } from '../../services/billing';
import { endSession } from '../../store/session';
import type { AppStore } from '../../store/types';
import { buildUser } from '../../testing/factories/user';
import { pressButton } from '../../testing/interactions';
import {
  mockError,
  mockNetworkError,
  mockPending,
  mockRoute,
  mockSuccess,
} from '../../testing/mockApi';
import { createMockServices } from '../../testing/mockServices';
import { closeApp, renderScreen, waitForScreenClose } from '../../testing/renderScreen';
import { readStorage, waitForStoredText } from '../../testing/storage';
import { addPendingPurchase } from './pendingPurchasesSlice';

const RECEIPT: PurchaseInput = { store: 'app_store', receipt: 'coins_20:1' };
const PACK_LABEL = 'Buy 20 Coins for $2.99';
const PENDING_NOTICE = 'Your Coins are on their way';

beforeEach(() => {
  mockSuccess('get', '/coins/balance', { balance: 2 });
  mockSuccess('get', '/coins/ledger', { items: [] });
  mockSuccess('get', '/coins/packs', {
    items: [20, 100, 500].map((coins) => ({ productId: `coins_${coins}`, coins })),
  });
});

/** Accepts any receipt and raises the balance to 22. */
function mockCredit() {
  return mockRoute('post', '/coins/purchase', () => {
    mockSuccess('get', '/coins/balance', { balance: 22 });
    return HttpResponse.json({ balance: 22 });
  });
}

function addPendingReceipt(store: AppStore) {
  store.dispatch(addPendingPurchase(RECEIPT));
}

describe('balance and history', () => {
  it('shows the balance', async () => {
    await renderScreen(['Wallet']);

    expect(await screen.findByLabelText('You have 2 Coins')).toBeVisible();
  });

  it.each<[RegExp, Partial<CoinLedgerEntry>]>([
    [/Coffee for Tomas Keller.*Gift · Today.*−5/, { reason: 'gift', giftName: 'coffee' }],
    [/Workshop Circle.*Membership · Today.*−5/, { reason: 'tier', tierName: 'Workshop Circle' }],
    [/No longer available.*Refund · Today.*\+5/, { reason: 'refund', delta: 5 }],
  ])('describes a transaction as %s', async (expectedText, fields) => {
    const entry = { id: '1', delta: -5, creator: buildUser(), createdAt: new Date().toISOString() };
    mockSuccess('get', '/coins/ledger', { items: [{ ...entry, ...fields }] });

    await renderScreen(['Wallet']);

    expect(await screen.findByRole('button', { name: /Today/ })).toHaveTextContent(expectedText);
  });

  it('keeps the packs available when the history fails to load', async () => {
    mockError('get', '/coins/ledger', 500, 'internal_error');

    await renderScreen(['Wallet']);

    expect(await screen.findByText("This didn't load")).toBeVisible();
    expect(await screen.findByRole('button', { name: PACK_LABEL })).toBeEnabled();
  });
});

describe('packs', () => {
  it('omits a pack that the store does not sell', async () => {
    await renderScreen(['Wallet']);

    expect(await screen.findAllByRole('button', { name: /^Buy / })).toHaveLength(2);
  });

  it('says that packs are unavailable with the production Billing', async () => {
    const services = createMockServices();
    services.billing.listProducts.mockImplementation(() => deviceBilling.listProducts());

    await renderScreen(['Wallet'], { services });

    expect(await screen.findByText('Coin packs are unavailable')).toBeVisible();
  });

  it('loads the packs on Retry after the store fails', async () => {
    const services = createMockServices();
    services.billing.listProducts.mockRejectedValueOnce(new Error('Store unavailable'));
    await renderScreen(['Wallet'], { services });

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: PACK_LABEL })).toBeVisible();
  });

  it('disables the packs and says why while offline', async () => {
    const { setOffline } = await renderScreen(['Wallet']);
    await screen.findByRole('button', { name: PACK_LABEL });

    setOffline(true);

    expect(screen.getByRole('button', { name: PACK_LABEL })).toBeDisabled();
    expect(screen.getByText('Buying needs a connection')).toBeVisible();
  });
});

describe('purchase', () => {
  it("credits the store's receipt", async () => {
    const requests = mockCredit();
    await renderScreen(['Wallet']);

    await pressButton(PACK_LABEL);

    expect(await screen.findByLabelText('You have 22 Coins')).toBeVisible();
    expect(requests[0]?.body).toEqual(RECEIPT);
  });

  it('sends no request when the user cancels', async () => {
    const requests = mockCredit();
    const { services } = await renderScreen(['Wallet']);
    services.billing.purchase.mockResolvedValue(null);

    await pressButton(PACK_LABEL);

    expect(await screen.findByText(/Purchase cancelled/)).toBeOnTheScreen();
    expect(requests).toHaveLength(0);
  });

  it('reports a store failure', async () => {
    const { services } = await renderScreen(['Wallet']);
    services.billing.purchase.mockRejectedValue(new Error('Payment declined'));

    await pressButton(PACK_LABEL);

    expect(await screen.findByText(/couldn't complete the purchase/)).toBeOnTheScreen();
  });

  it('ignores a second press during a purchase', async () => {
    mockPending('post', '/coins/purchase');
    const { services } = await renderScreen(['Wallet']);

    await pressButton(PACK_LABEL);
    await pressButton(PACK_LABEL);

    expect(services.billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('closes once the balance meets requiredCoins', async () => {
    mockCredit();
    await renderScreen(['Wallet', { requiredCoins: 5 }]);
    await screen.findByText('You need 3 more Coins');

    await pressButton(PACK_LABEL);

    expect(await waitForScreenClose()).toBeVisible();
  });

  it('stays open while the balance is below requiredCoins', async () => {
    mockCredit();
    await renderScreen(['Wallet', { requiredCoins: 60 }]);

    await pressButton(PACK_LABEL);

    expect(await screen.findByText('You need 38 more Coins')).toBeVisible();
  });
});

describe('pending receipts', () => {
  it('credits a lost request after a restart', async () => {
    mockNetworkError('post', '/coins/purchase');
    await renderScreen(['Wallet']);
    await pressButton(PACK_LABEL);
    await screen.findByText(PENDING_NOTICE);
    await waitForStoredText(RECEIPT.receipt);
    await closeApp();
    mockCredit();

    await renderScreen(['Wallet']);

    expect(await screen.findByLabelText('You have 22 Coins')).toBeVisible();
  });

  it('retries after a server failure', async () => {
    mockError('post', '/coins/purchase', 503, 'purchases_unavailable');
    await renderScreen(['Wallet']);
    await pressButton(PACK_LABEL);
    await screen.findByText(PENDING_NOTICE);

    mockCredit();

    expect(await screen.findByLabelText('You have 22 Coins')).toBeVisible();
    expect(screen.queryByText(PENDING_NOTICE)).toBeNull();
  });

  it("credits the store's receipts on Restore", async () => {
    mockCredit();
    const { services } = await renderScreen(['Wallet']);
    services.billing.restore.mockResolvedValue([RECEIPT]);

    await pressButton('Restore purchases');

    expect(await screen.findByText('Your purchases are up to date')).toBeOnTheScreen();
    expect(await screen.findByLabelText('You have 22 Coins')).toBeVisible();
  });

  it('discards a receipt that the server refuses', async () => {
    mockError('post', '/coins/purchase', 409, 'receipt_used');
    const { store } = await renderScreen(['Wallet']);

    await pressButton(PACK_LABEL);

    expect(await screen.findByText('That purchase belongs to another account.')).toBeOnTheScreen();
    expect(store.getState().pendingPurchases.purchases).toEqual([]);
  });
});

describe('sign-out with a pending receipt', () => {
  it('says that the Coins are still due', async () => {
    await renderScreen(['Settings'], { prepareStore: addPendingReceipt });

    await pressButton('Sign out');

    expect(await screen.findByText(/Coins you bought haven't arrived yet/)).toBeOnTheScreen();
  });

  it('deletes the receipt from the device', async () => {
    const { store } = await renderScreen(['Wallet'], { prepareStore: addPendingReceipt });
    await waitForStoredText(RECEIPT.receipt);

    await act(() => store.dispatch(endSession()));

    await waitFor(async () => expect(await readStorage()).not.toContain(RECEIPT.receipt));
  });

  it('does not store a receipt that arrives afterwards', async () => {
    const { store, services } = await renderScreen(['Wallet']);
    services.billing.purchase.mockImplementation(async () => {
      await store.dispatch(endSession());
      return RECEIPT;
    });

    await pressButton(PACK_LABEL);

    await waitFor(async () => expect(await services.tokenStore.readToken()).toBeNull());
    expect(store.getState().pendingPurchases.purchases).toEqual([]);
  });

  it("credits the store's copy at the next sign-in", async () => {
    mockCredit();
    const services = createMockServices();
    services.billing.restore.mockResolvedValue([RECEIPT]);

    await renderScreen(['Wallet'], { services });

    expect(await screen.findByLabelText('You have 22 Coins')).toBeVisible();
  });
});
