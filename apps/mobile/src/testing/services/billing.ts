import type { PurchaseInput } from '../../api/generated';
import type { Billing } from '../../services/billing';

export function createMockBilling() {
  return {
    listProducts: jest.fn(() =>
      Promise.resolve([
        { productId: 'coins_20', displayPrice: '$2.99' },
        { productId: 'coins_100', displayPrice: '$13.99' },
      ]),
    ),
    purchase: jest.fn((productId: string) =>
      Promise.resolve<PurchaseInput | null>({ store: 'app_store', receipt: `${productId}:1` }),
    ),
    restore: jest.fn(() => Promise.resolve<PurchaseInput[]>([])),
  } satisfies Billing;
}
