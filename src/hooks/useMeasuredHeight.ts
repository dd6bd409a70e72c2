import { useReducer } from 'react';

/** Retains the last non-zero height, because a view on a covered screen can measure 0. */
export function useMeasuredHeight(initialHeight: number): [number, (height: number) => void] {
  return useReducer((height: number, nextHeight: number) => nextHeight || height, initialHeight);
}
