import { createContext, useContext } from 'react';

import type { Runtime } from './Runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useRuntime = () => {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeContext above it');
  return runtime;
};

export const useFetchFloor = () => {
  const runtime = useRuntime();
  return async () => runtime.memberRuntime?.sync.fetch();
};
