import { api } from '../../api/api';
import { NETWORK_ERROR } from '../../api/errors';
import type { CoinPack } from '../../api/generated';
import type { BillingProduct } from '../../services/billing';
import type { Services } from '../../services/services';

export type PricedCoinPack = CoinPack & BillingProduct;

const billingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getBillingProducts: build.query<BillingProduct[], undefined>({
      queryFn(_argument, { extra }) {
        // RTK Query types the thunk's extra argument as unknown.
        const { billing } = extra as Services;
        return billing.listProducts().then(
          (products) => ({ data: products }),
          () => ({ error: NETWORK_ERROR }),
        );
      },
    }),
  }),
});

/** Returns the packs that the server credits and the store sells. `packs` is undefined until both answer. */
export function useCoinPacks() {
  const packsQuery = api.useGetCoinPacksQuery();
  const productsQuery = billingApi.useGetBillingProductsQuery(undefined);
  const products = productsQuery.data;

  const packs: PricedCoinPack[] | undefined =
    products &&
    packsQuery.data?.items.flatMap((pack) => {
      const product = products.find(({ productId }) => productId === pack.productId);
      return product ? [{ ...pack, ...product }] : [];
    });

  return {
    packs,
    hasFailed: packsQuery.isError || productsQuery.isError,
    refetchPacks: () => Promise.all([packsQuery.refetch(), productsQuery.refetch()]),
  };
}
