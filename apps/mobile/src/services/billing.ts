// TODO
export type Billing = object;

export const deviceBilling: Billing = {};
