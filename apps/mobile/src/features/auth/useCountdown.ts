import { useEffect, useState } from 'react';

const MS_PER_SECOND = 1000;
/** Shorter than a second, so that timer drift skips no value. */
const TICK_INTERVAL_MS = 250;

/** Counts toward a deadline, so that it stays correct while the user is in the mail app. */
export function useCountdown(initialSeconds: number) {
  const [deadline, setDeadline] = useState(() => Date.now() + initialSeconds * MS_PER_SECOND);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((deadline - Date.now()) / MS_PER_SECOND))),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [deadline, isRunning]);

  function startCountdown(seconds: number) {
    setDeadline(Date.now() + seconds * MS_PER_SECOND);
    setRemainingSeconds(seconds);
  }

  return { remainingSeconds, isRunning, startCountdown };
}
