import type { Context } from '../../db/context';
import { listStopReasons } from '../settings/listStopReasons';

export interface ReasonSlot {
  reasonId: string | null;
  label: string;
}

/** The reason that each place in a cached row's arrays stands for. New ones only join the end. */
export const loadReasonSlots = async (context: Context): Promise<ReasonSlot[]> => [
  { reasonId: null, label: 'Unassigned' },
  ...(await listStopReasons(context)).map(({ id, label }) => ({ reasonId: id, label })),
];
