import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes, and calls the `callback` of the latest render. */
export const useStableCallback = (callback: () => void) => {
  const latest = useRef(callback);

  useLayoutEffect(() => {
    latest.current = callback;
  });

  return useCallback(() => latest.current(), []);
};
