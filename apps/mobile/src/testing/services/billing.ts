import type { Billing } from '../../services/billing';

export function createMockBilling() {
  return {} satisfies Billing; // TODO
}
