import { i18n } from '../i18n/i18n';
import type { ApiError, ErrorCode, FieldError } from './generated';

/** A refusal or failure that the server reported. */
export interface ServerError extends ApiError {
  status: number;
  retryAfterSeconds?: number;
}

/** No response came from the server. A write may or may not have been applied. */
export const NETWORK_ERROR = { code: 'network_error' } as const;

export type RequestError = ServerError | typeof NETWORK_ERROR;

function hasCode(value: unknown): value is { code: unknown } {
  return typeof value === 'object' && value !== null && 'code' in value;
}

export function isNetworkError(error: unknown): boolean {
  return hasCode(error) && error.code === NETWORK_ERROR.code;
}

export function isServerError(error: unknown): error is ServerError {
  return hasCode(error) && 'status' in error;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return isServerError(error) && error.code === code;
}

/** Whether the item is deleted or the viewer has no access to it. */
export function isAccessError(error: unknown): boolean {
  return isServerError(error) && (error.status === 403 || error.status === 404);
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return (
    isNetworkError(error) || (isServerError(error) && (error.status === 429 || error.status >= 500))
  );
}

/** Converts a failed response. A body that is not an ApiError came from a proxy, not the server. */
export function toRequestError(status: number, body: unknown): RequestError {
  const error = typeof body === 'object' ? { ...body, status } : undefined;
  return isServerError(error) ? error : NETWORK_ERROR;
}

export function describeFieldError({ code, limit }: FieldError): string {
  return i18n.t(`errors.field.${code}`, { count: limit ?? 0 });
}

/** Returns the text to show the user for any error. */
export function describeError(error: unknown): string {
  if (isNetworkError(error)) return i18n.t('errors.offline');
  // A newer server can send a code that this build has no text for.
  if (isServerError(error) && i18n.exists(`errors.code.${error.code}`))
    return i18n.t(`errors.code.${error.code}`);
  return i18n.t('errors.unknown');
}
