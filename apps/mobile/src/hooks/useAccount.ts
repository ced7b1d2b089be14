import { createContext, use } from 'react';

import type { Account } from '../api/generated';

/** Provided with the navigator, so that member screens unmount in the render that clears it. */
export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in account. Call it only from screens that require a session. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires a session');
  return account;
}
