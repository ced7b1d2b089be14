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

const baseQuery: BaseQueryFn<string | FetchArgs, unknown, RequestError> = async (
  request,
  queryApi,
) => {
  // RTK Query types the state and the thunk's extra argument as unknown.
  const getState = () =>
    queryApi.getState() as { session: SessionState; connectivity: ConnectivityState };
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
  if (token && token === getState().session.token && hasErrorCode(error, 'unauthorized')) {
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
