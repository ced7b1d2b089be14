import type { Billing } from '../src/services/billing';

export const fakeBilling: Billing = {}; // TODO

export function FakeBillingPrompt() {
  return null;
}
