import { useCallback, useSyncExternalStore } from 'react';

import type { Contribution } from '../../api/generated';

const MINUTE_MS = 60_000;

/**
 * Returns the minutes until `endsAt`, rounded up, and renders again when that changes. It is 0 for a
 * contribution that has closed or has no `endsAt`.
 */
export function useRemainingMinutes({ endsAt, state }: Contribution): number {
  const endTime = endsAt !== undefined && state === 'published' ? Date.parse(endsAt) : 0;

  const subscribeToClock = useCallback(
    (onChange: () => void) => {
      let timeout: ReturnType<typeof setTimeout> | undefined;
      function handleTick() {
        const remainingMs = endTime - Date.now();
        if (remainingMs > 0) timeout = setTimeout(handleTick, remainingMs % MINUTE_MS || MINUTE_MS);
        onChange();
      }
      handleTick();
      return () => clearTimeout(timeout);
    },
    [endTime],
  );

  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((endTime - Date.now()) / MINUTE_MS)),
  );
}
