import {
  type BaseQueryFn,
  createApi,
  type FetchArgs,
  fetchBaseQuery,
} from '@reduxjs/toolkit/query/react';

import { type ConnectivityState, setServerReachable } from '../store/connectivitySlice';
import { expireSession, type SessionState } from '../store/sessionSlice';
import {
  hasErrorCode,
  isNetworkError,
  isServerError,
  NETWORK_ERROR,
  type RequestError,
  toRequestError,
} from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

const SESSION_ENDING_ENDPOINTS = ['signOut', 'deleteAccount'];

interface RequestState {
  session: SessionState;
  connectivity: ConnectivityState;
  api: { mutations: Record<string, { endpointName: string; status: string }> };
}

/** While the user ends the session, a 401 is expected, and expiry would abort their request. */
function isEndingSession({ api }: RequestState): boolean {
  return Object.values(api.mutations).some(
    ({ endpointName, status }) =>
      status === 'pending' && SESSION_ENDING_ENDPOINTS.includes(endpointName),
  );
}

const baseQuery: BaseQueryFn<string | FetchArgs, unknown, RequestError> = async (
  request,
  queryApi,
) => {
  // RTK Query types the state and the thunk's extra argument as unknown.
  const getState = () => queryApi.getState() as RequestState;
  const { apiUrl } = queryApi.extra as { apiUrl: string };

  const { token } = getState().session;
  const sendRequest = fetchBaseQuery({
    baseUrl: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  const { data, error: failure, meta } = await sendRequest(request, queryApi, {});
  const error =
    failure &&
    (typeof failure.status === 'number'
      ? toRequestError(failure.status, failure.data)
      : NETWORK_ERROR);

  const isReachable = !isNetworkError(error);
  if (!queryApi.signal.aborted && isReachable !== getState().connectivity.isServerReachable) {
    queryApi.dispatch(setServerReachable(isReachable));
  }
  const isCurrentTokenRefused =
    token !== null && token === getState().session.token && hasErrorCode(error, 'unauthorized');
  if (isCurrentTokenRefused && !isEndingSession(getState())) {
    queryApi.dispatch(expireSession());
  }

  if (!error) return { data };
  const retryAfter = meta?.response?.headers.get('Retry-After');
  return {
    error:
      retryAfter && isServerError(error)
        ? { ...error, retryAfterSeconds: Number(retryAfter) }
        : error,
  };
};

export const baseApi = createApi({
  baseQuery,
  refetchOnMountOrArgChange: true,
  // The default delays every invalidation until no request at all is pending.
  invalidationBehavior: 'immediately',
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
