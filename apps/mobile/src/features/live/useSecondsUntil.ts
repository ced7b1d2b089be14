import { useEffect, useState } from 'react';

/** Returns the seconds until `instant`, negative once it has passed, and renders every second. */
export function useSecondsUntil(instant: string): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, []);
  return Math.round((Date.parse(instant) - now) / 1000);
}

/** "14:02" or "1:14:02". A negative duration gives "0:00". */
export function formatClock(durationSeconds: number): string {
  const totalSeconds = Math.max(0, durationSeconds);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
