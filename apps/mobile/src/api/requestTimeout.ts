/** A request with no response after this long counts as a network error. */
export const REQUEST_TIMEOUT_MS = 20_000;
