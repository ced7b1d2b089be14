// TODO
export type Passkeys = object;

export const devicePasskeys: Passkeys = {};
