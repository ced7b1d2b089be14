import { useCallback, useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

import { useAppDispatch } from '../../store/hooks';
import type { ContributionValues } from './contributionValues';
import { saveDraft } from './draftsSlice';

const SAVE_INTERVAL_MS = 400;

/** Saves the form's changes at most once per interval, and when the user leaves the form or the app. */
export function useDraftAutosave(
  id: string,
  { getValues, subscribe }: UseFormReturn<ContributionValues>,
) {
  const dispatch = useAppDispatch();
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isStopped = useRef(false);

  const saveForm = useCallback(() => {
    clearTimeout(timeout.current);
    timeout.current = undefined;
    if (isStopped.current) return;
    // The store freezes what it receives, and react-hook-form mutates its values.
    const values = structuredClone(getValues());
    dispatch(saveDraft({ id, values, updatedAt: new Date().toISOString() }));
  }, [dispatch, getValues, id]);

  useEffect(() => {
    function flushChanges() {
      if (timeout.current !== undefined) saveForm();
    }
    // Timers stop in the background, where the system can end the process.
    const appStateSubscription = AppState.addEventListener('change', flushChanges);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => {
        timeout.current ??= setTimeout(saveForm, SAVE_INTERVAL_MS);
      },
    });
    return () => {
      appStateSubscription.remove();
      unsubscribe();
      flushChanges();
    };
  }, [subscribe, saveForm]);

  /** Keeps a late change, such as an upload's result, from restoring a published draft. */
  function stopSaving() {
    isStopped.current = true;
  }

  return { saveForm, stopSaving };
}
