import { useEffect, useState } from 'react';

/** Returns the time in epoch milliseconds, re-rendering the caller every `refreshIntervalMs`. */
export function useCurrentTime(refreshIntervalMs = 10_000) {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setCurrentTime(Date.now()), refreshIntervalMs);
    return () => clearInterval(interval);
  }, [refreshIntervalMs]);
  return currentTime;
}
