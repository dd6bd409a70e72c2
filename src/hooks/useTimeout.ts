import { useEffect, useRef } from 'react';

interface Timeout {
  /** Does nothing while a timeout is pending. */
  startTimeout: (callback: () => void) => void;
  cancelTimeout: () => void;
}

/** A single timeout that is cancelled on unmount. */
export function useTimeout(delayMs: number): Timeout {
  const timeoutIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);

  return {
    startTimeout: (callback) => {
      if (timeoutIdRef.current !== undefined) return;
      timeoutIdRef.current = setTimeout(() => {
        timeoutIdRef.current = undefined;
        callback();
      }, delayMs);
    },
    cancelTimeout: () => {
      clearTimeout(timeoutIdRef.current);
      timeoutIdRef.current = undefined;
    },
  };
}
