import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import type { Account, PurchaseInput } from '../src/api/generated';
import { Button } from '../src/components/Button';
import { Dialog } from '../src/components/Dialog';
import { Column } from '../src/components/Layout';
import { Text } from '../src/components/Text';
import type { Billing, BillingProduct } from '../src/services/billing';
import type { TokenStore } from '../src/services/tokenStore';

const PRODUCTS: BillingProduct[] = [
  { productId: 'coins_20', displayPrice: '$2.99' },
  { productId: 'coins_100', displayPrice: '$13.99' },
  { productId: 'coins_500', displayPrice: '$64.99' },
];

type PurchaseOutcome = 'success' | 'cancel' | 'failure';

interface PurchasePrompt {
  product: BillingProduct;
  resolveOutcome: (outcome: PurchaseOutcome) => void;
}

/** Set while FakeBillingPrompt is mounted. */
let showPrompt: ((prompt: PurchasePrompt) => void) | undefined;

function requestOutcome(product: BillingProduct) {
  return new Promise<PurchaseOutcome>((resolveOutcome) => {
    if (!showPrompt) throw new Error('fakeBilling.purchase requires a mounted FakeBillingPrompt');
    showPrompt({ product, resolveOutcome });
  });
}

/**
 * Issues the unsigned receipts that the development server accepts. Like a store, it holds them by
 * account, though only until the app restarts.
 */
export function createFakeBilling(apiUrl: string, tokenStore: TokenStore): Billing {
  const transactions: { accountId: string; purchaseInput: PurchaseInput }[] = [];

  async function fetchAccountId() {
    const headers = { Authorization: `Bearer ${(await tokenStore.readToken()) ?? ''}` };
    const response = await fetch(`${apiUrl}/me`, { headers });
    if (!response.ok) throw new Error(`GET /me returned ${response.status}`);
    // The contract defines the body of a successful response.
    return ((await response.json()) as Account).id;
  }

  return {
    listProducts: () => Promise.resolve(PRODUCTS),
    async purchase(productId) {
      const product = PRODUCTS.find((candidate) => candidate.productId === productId);
      if (!product) throw new Error(`Unknown productId ${productId}`);
      const accountId = await fetchAccountId();
      const outcome = await requestOutcome(product);
      if (outcome === 'failure') throw new Error(`Simulated store failure for ${productId}`);
      if (outcome === 'cancel') return null;
      const purchaseInput: PurchaseInput = {
        store: Platform.OS === 'android' ? 'play_store' : 'app_store',
        receipt: `${productId}:${randomUUID()}`,
      };
      transactions.push({ accountId, purchaseInput });
      return purchaseInput;
    },
    async restore() {
      if (transactions.length === 0) return [];
      const accountId = await fetchAccountId();
      return transactions
        .filter((transaction) => transaction.accountId === accountId)
        .map(({ purchaseInput }) => purchaseInput);
    },
  };
}

/** Replaces the store's payment sheet with a choice of its three outcomes. */
export function FakeBillingPrompt() {
  const [prompt, setPrompt] = useState<PurchasePrompt | null>(null);

  useEffect(() => {
    showPrompt = setPrompt;
    return () => {
      showPrompt = undefined;
    };
  }, []);

  function selectOutcome(outcome: PurchaseOutcome) {
    prompt?.resolveOutcome(outcome);
    setPrompt(null);
  }

  if (!prompt) return null;
  return (
    <Dialog label="Test store" onDismiss={() => selectOutcome('cancel')}>
      <Column gap="md">
        <Text role="heading" variant="title">
          Test store
        </Text>
        <Text color="textSecondary">
          {`${prompt.product.productId} for ${prompt.product.displayPrice}. No money is charged.`}
        </Text>
        <Button label="Complete purchase" onPress={() => selectOutcome('success')} />
        <Button label="Fail purchase" variant="outline" onPress={() => selectOutcome('failure')} />
        <Button label="Cancel" variant="text" onPress={() => selectOutcome('cancel')} />
      </Column>
    </Dialog>
  );
}
