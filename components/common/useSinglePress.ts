import { useRef, useState } from 'react';

/** It may return a promise, for which the control then waits. */
export type PressHandler = () => unknown;

const isThenable = (value: unknown) =>
  typeof value === 'object' && value !== null && 'then' in value;

/** Ignores presses until the work of the last one has settled, so a double tap acts once. */
export const useSinglePress = <Args extends unknown[]>(onPress: (...args: Args) => unknown) => {
  // The second tap can land before the render that disables the control, so state is not enough.
  const working = useRef(false);
  const [busy, setBusy] = useState(false);

  const press = (...args: Args) => {
    if (working.current) return;
    const work = onPress(...args);
    if (!isThenable(work)) return;

    working.current = true;
    setBusy(true);
    void Promise.resolve(work).finally(() => {
      working.current = false;
      setBusy(false);
    });
  };

  return { press, busy };
};
