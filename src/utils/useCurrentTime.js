import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 10_000;

/** Returns the time in epoch milliseconds, re-rendering the caller as it advances. */
export function useCurrentTime() {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setCurrentTime(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return currentTime;
}
