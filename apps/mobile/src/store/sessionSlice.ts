import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account, SessionGrant } from '../api/generated';

export interface SessionState {
  /** Held in memory; the token store has the only persistent copy. */
  token: string | null;
  /** Outlives an expired session, so that the next sign-in can tell whether the user has changed. */
  account: Account | null;
  hasExpired: boolean;
  /** True from the end of onboarding until the user answers the passkey offer. */
  isPasskeyOfferPending: boolean;
}

const initialState: SessionState = {
  token: null,
  account: null,
  hasExpired: false,
  isPasskeyOfferPending: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSession: (_state, action: PayloadAction<SessionGrant>) => ({
      ...initialState,
      ...action.payload,
    }),
    restoreToken(state, action: PayloadAction<string | null>) {
      // The iOS keychain survives a reinstall; a token without an account is from an earlier install.
      state.token = state.account ? action.payload : null;
    },
    updateAccount(state, action: PayloadAction<Account>) {
      // A response can arrive after its user has signed out.
      if (state.account?.id === action.payload.id) state.account = action.payload;
    },
    setPasskeyOfferPending(state, action: PayloadAction<boolean>) {
      state.isPasskeyOfferPending = action.payload;
    },
    expireSession(state) {
      state.token = null;
      state.hasExpired = true;
    },
    /** Every slice that holds a user's data resets on this action. */
    clearUserData: () => initialState,
  },
  selectors: {
    selectToken: (state) => state.token,
    selectAccount: (state) => (state.token ? state.account : null),
  },
});

export const {
  setSession,
  restoreToken,
  updateAccount,
  setPasskeyOfferPending,
  expireSession,
  clearUserData,
} = sessionSlice.actions;
export const { selectToken, selectAccount } = sessionSlice.selectors;
