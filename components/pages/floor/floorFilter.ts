import type { LoomStatus } from '@weftwatch/domain/contracts/looms';
import { countedEfficiencyPct } from '@weftwatch/domain/efficiency';
import { sortBy } from 'es-toolkit';

import { selectLooms, type LoomView } from '@/services/floor/selectors';
import type { AppState } from '@/services/redux/store';

/** `null` lets everything through. */
export interface FloorFilter {
  status: LoomStatus | null;
  hall: string | null;
  order: 'code' | 'attention';
}

export interface FilterProps {
  filter: FloorFilter;
  onChange: (filter: FloorFilter) => void;
}

export const EVERYTHING: FloorFilter = { status: null, hall: null, order: 'code' };

const BY_URGENCY = ['breakdown', 'stopped', 'offline', 'belowTarget', 'running', 'idle'];

/** The gravest first and, of those that stand, whichever has stood longest. */
const byAttention = (looms: LoomView[], target: number) => {
  const needOf = (loom: LoomView) =>
    loom.status === 'running' && (countedEfficiencyPct(loom) ?? target) < target
      ? 'belowTarget'
      : loom.status;
  return sortBy(looms, [
    (loom) => BY_URGENCY.indexOf(needOf(loom)),
    (loom) => (loom.status === 'running' ? '' : loom.statusSince),
  ]);
};

export const selectHallLooms = (state: AppState, hall: string | null) =>
  selectLooms(state).filter((loom) => hall === null || loom.hall === hall);

export const selectShownLooms = (state: AppState, { status, hall, order }: FloorFilter) => {
  const looms = selectHallLooms(state, hall).filter(
    (loom) => status === null || loom.status === status,
  );
  return order === 'code'
    ? looms
    : byAttention(looms, state.snapshot.plan?.factory.targetEfficiencyPct ?? 0);
};
