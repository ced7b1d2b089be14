import { useCallback, useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useAppDispatch } from '../../store/hooks';
import type { ContributionValues } from './contributionValues';
import { saveDraft } from './draftsSlice';

const SAVE_INTERVAL_MS = 400;

/** Saves the form's changes at most once per interval, and when the form unmounts. */
export function useDraftAutosave(
  id: string,
  { getValues, subscribe }: UseFormReturn<ContributionValues>,
) {
  const dispatch = useAppDispatch();
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isStopped = useRef(false);

  const flushChanges = useCallback(() => {
    if (timeout.current === undefined) return;
    clearTimeout(timeout.current);
    timeout.current = undefined;
    if (isStopped.current) return;
    // The store freezes what it receives, and react-hook-form mutates its values.
    const values = structuredClone(getValues());
    dispatch(saveDraft({ id, values, updatedAt: new Date().toISOString() }));
  }, [dispatch, getValues, id]);

  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => {
        timeout.current ??= setTimeout(flushChanges, SAVE_INTERVAL_MS);
      },
    });
    return () => {
      unsubscribe();
      flushChanges();
    };
  }, [subscribe, flushChanges]);

  /** Keeps a late change, such as an upload's result, from restoring a published draft. */
  function stopSaving() {
    isStopped.current = true;
  }

  return { flushChanges, stopSaving };
}
