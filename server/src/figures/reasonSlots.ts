import type { Scope } from '../db/scope';
import { listStopReasons } from '../stopReasons/listStopReasons';

export interface ReasonSlot {
  reasonId: string | null;
  label: string;
}

/** The reason that each place in a cached row's arrays stands for. New ones only join the end. */
export const loadReasonSlots = async (scope: Scope): Promise<ReasonSlot[]> => [
  { reasonId: null, label: 'Unassigned' },
  ...(await listStopReasons(scope)).map(({ id, label }) => ({ reasonId: id, label })),
];
