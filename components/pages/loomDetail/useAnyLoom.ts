import { skipToken } from '@reduxjs/toolkit/query';

import { useLoom } from '@/services/floor/hooks';
import type { LoomView } from '@/services/floor/selectors';

import { useLoomDetailQuery } from './services/api';

/** A loom from the floor or, if it is retired, from the server. */
export const useAnyLoom = (id: string | null): LoomView | undefined => {
  const onFloor = useLoom(id ?? '');
  const { currentData: detail } = useLoomDetailQuery(id && !onFloor ? { id } : skipToken);
  return onFloor ?? (detail && { ...detail, isWaiting: false });
};
