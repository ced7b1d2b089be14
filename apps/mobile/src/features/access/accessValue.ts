import * as z from 'zod';

import type { Access, Contribution, ContributionInput } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { createFieldIssue, createIntegerTextSchema, createTextSchema } from '../../forms/schemas';

/** The form value of AccessField. It keeps the input of every choice; `access` says which applies. */
export interface AccessValue {
  access: Access;
  coinPrice: string;
  /** Empty until a tier is chosen. */
  tierId: string;
  preview: string;
}

export const DEFAULT_ACCESS_VALUE: AccessValue = {
  access: 'free',
  coinPrice: '',
  tierId: '',
  preview: '',
};

const freeSchema = z.object({
  access: z.literal('free'),
  coinPrice: z.string(),
  tierId: z.string(),
  preview: z.string(),
});
const previewSchema = createTextSchema({ ...limits.Preview, minLength: 1 });

export const accessSchema: z.ZodType<AccessValue, AccessValue> = z.discriminatedUnion('access', [
  freeSchema,
  freeSchema.extend({
    access: z.literal('coins'),
    coinPrice: createIntegerTextSchema(limits.CoinPrice),
    preview: previewSchema,
  }),
  freeSchema.extend({
    access: z.literal('tier'),
    tierId: z.string().min(1, createFieldIssue('required')),
    preview: previewSchema,
  }),
]);

export function toAccessValue({ access, coinPrice, tier, preview }: Contribution): AccessValue {
  return {
    access,
    coinPrice: coinPrice?.toString() ?? '',
    tierId: tier?.id ?? '',
    preview: preview ?? '',
  };
}

/** Returns only the fields of the chosen access, because the server refuses the others. */
export function toAccessFields({
  access,
  coinPrice,
  tierId,
  preview,
}: AccessValue): Pick<ContributionInput, keyof AccessValue> {
  switch (access) {
    case 'free':
      return { access };
    case 'coins':
      return { access, coinPrice: Number(coinPrice), preview };
    case 'tier':
      return { access, tierId, preview };
  }
}
