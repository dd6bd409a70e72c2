import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 30_000;

/** Epoch milliseconds, refreshed often enough for relative times in minutes. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return nowMs;
}
