import { useDeferredValue } from 'react';

/** False on the first render, then true in a low-priority render that input can interrupt. */
export function useHasSettled(): boolean {
  return useDeferredValue(true, false);
}
