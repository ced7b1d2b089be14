import { getBackoffDelayMs } from '../../api/backoff';
import {
  hasErrorCode,
  isServerError,
  NETWORK_ERROR,
  type RequestError,
  toRequestError,
} from '../../api/errors';
import type { Media, MediaKind } from '../../api/generated';
import { expireSession, selectToken } from '../../store/sessionSlice';
import type { AppThunk } from '../../store/types';

const MAX_RETRY_COUNT = 3;

interface MediaFile {
  id: string;
  kind: MediaKind;
  fileName: string;
  posterMediaId?: string;
  signal: AbortSignal;
  onProgress?: (fraction: number) => void;
}

type AttemptResult = { media: Media } | { error: RequestError };

function parseResponse({ status, body }: { status: number; body: string }): AttemptResult {
  // A proxy with a lower size limit answers 413 with a page of its own.
  if (status === 413) return { error: { status, code: 'payload_too_large', message: 'HTTP 413' } };
  const json: unknown = JSON.parse(body);
  // The contract defines the body of a 201 response.
  return status === 201 ? { media: json as Media } : { error: toRequestError(status, json) };
}

function attemptUpload(file: MediaFile): AppThunk<Promise<AttemptResult>> {
  return async (dispatch, getState, { apiUrl, files }) => {
    const { id, kind, fileName, posterMediaId, signal } = file;
    if ((await files.getFileUri(fileName)) === null) {
      const message = `file ${fileName} does not exist`;
      return { error: { status: 422, code: 'corrupt_media', message } };
    }
    const token = selectToken(getState());
    if (!token || !getState().connectivity.isNetworkConnected) return { error: NETWORK_ERROR };

    const query = new URLSearchParams(posterMediaId ? { id, posterMediaId } : { id });
    const result = await files
      .uploadFile({
        fileName,
        url: `${apiUrl}/media?${query.toString()}`,
        headers: { Authorization: `Bearer ${token}` },
        continuesInBackground: kind === 'video',
        signal,
        onProgress: (fraction) => file.onProgress?.(fraction),
      })
      .then(parseResponse)
      // Either no response arrived, or a proxy sent one that is not JSON.
      .catch(() => ({ error: NETWORK_ERROR }));

    const isUnauthorized = 'error' in result && hasErrorCode(result.error, 'unauthorized');
    if (isUnauthorized && token === selectToken(getState())) dispatch(expireSession());
    return result;
  };
}

/** Sends one file to POST /media. Network errors and 5xx responses are retried; a 4xx is not. */
export function uploadMediaFile(file: MediaFile): AppThunk<Promise<Media>> {
  return async (dispatch) => {
    for (let retryCount = 0; !file.signal.aborted; retryCount++) {
      const result = await dispatch(attemptUpload(file));
      if ('media' in result) return result.media;

      const isRefused = isServerError(result.error) && result.error.status < 500;
      if (isRefused || retryCount === MAX_RETRY_COUNT) {
        throw Object.assign(new Error(`upload of media ${file.id} failed`), result.error);
      }
      await new Promise((resolve) => setTimeout(resolve, getBackoffDelayMs(retryCount)));
    }
    throw new Error(`upload of media ${file.id} was cancelled`);
  };
}
