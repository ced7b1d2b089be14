import { isServerError } from '../../api/errors';
import { i18n } from '../../i18n/i18n';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

/** Returns the Retry-After value of a 429 response, or 0 for any other error. */
export function getRetryDelaySeconds(error: unknown): number {
  return isServerError(error) && error.status === 429 ? (error.retryAfterSeconds ?? 0) : 0;
}

/** Rounds up, so that an attempt after the stated delay is accepted. */
export function describeRetryDelay(seconds: number): string {
  return seconds > SECONDS_PER_HOUR
    ? i18n.t('auth.rateLimit.hours', { count: Math.ceil(seconds / SECONDS_PER_HOUR) })
    : i18n.t('auth.rateLimit.minutes', { count: Math.ceil(seconds / SECONDS_PER_MINUTE) });
}

/** "0:27" */
export function formatCountdown(seconds: number): string {
  const secondsText = String(seconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${Math.floor(seconds / SECONDS_PER_MINUTE)}:${secondsText}`;
}
