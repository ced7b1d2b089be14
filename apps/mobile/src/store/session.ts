import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../api/api';
import type { SessionGrant } from '../api/generated';
import { clearUserData, expireSession, setSession, updateAccount } from './sessionSlice';
import type { AppThunk, StartListening } from './types';

/** Signs in. Drafts and queued messages survive only if they belong to the same user. */
export function startSession(grant: SessionGrant): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    const previousAccount = getState().session.account;
    if (previousAccount && previousAccount.id !== grant.account.id) dispatch(clearUserData());
    await tokenStore.writeToken(grant.token);
    dispatch(setSession(grant));
  };
}

/** Removes the token and all of the user's data from the device. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    dispatch(clearUserData());
    await tokenStore.deleteToken();
  };
}

export function registerSessionListeners(startListening: StartListening) {
  const { getAccount, updateProfile, updateNotificationSettings, changeEmail } = api.endpoints;
  const isAccountResponse = isAnyOf(
    getAccount.matchFulfilled,
    updateProfile.matchFulfilled,
    updateNotificationSettings.matchFulfilled,
    changeEmail.matchFulfilled,
  );
  startListening({
    predicate: isAccountResponse,
    effect: (action, { dispatch }) => {
      dispatch(updateAccount(action.payload));
    },
  });
  startListening({
    matcher: isAnyOf(expireSession, clearUserData, setSession),
    effect: (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
    },
  });
  startListening({
    actionCreator: expireSession,
    effect: (_action, { extra }) => extra.tokenStore.deleteToken(),
  });
}
