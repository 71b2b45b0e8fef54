import { MINUTE } from './time';

/** Half up. The nudge keeps 75.05 from being read as 75.04999…. */
const roundWhole = (value: number) => Math.round(value + Math.abs(value) * 1e-14);

export const roundTenth = (value: number) => roundWhole(value * 10) / 10;

export const toMinutes = (milliseconds: number) => roundTenth(milliseconds / MINUTE);

/** The picks that a loom could weave in that time. */
export const capacityOf = (ratedPicksPerMin: number, milliseconds: number) =>
  (ratedPicksPerMin * milliseconds) / MINUTE;

export interface Output {
  picks: number;
  capacity: number;
}

/** Not capped, for asking "Is this right?" about a count. */
export const impliedPct = ({ picks, capacity }: Output) =>
  capacity > 0 ? roundTenth((picks / capacity) * 100) : null;

export const efficiencyPct = (output: Output) => {
  const percent = impliedPct(output);
  return percent === null ? null : Math.min(100, percent);
};

export interface GroupOutput extends Output {
  /** The part of `capacity`, in a run under way, for which nobody has counted a manual loom yet. */
  uncountedCapacity?: number;
}

/** A group's efficiency comes from its sums, never from an average of percentages. */
export const sumOutput = (outputs: readonly GroupOutput[]) => {
  const total = { picks: 0, capacity: 0, uncountedCapacity: 0 };
  for (const { picks, capacity, uncountedCapacity = 0 } of outputs) {
    total.picks += picks;
    total.capacity += capacity;
    total.uncountedCapacity += uncountedCapacity;
  }
  return total;
};

/** For the floor, a hall or a report. Time that is not counted yet is left out, not taken as zero. */
export const countedEfficiencyPct = ({ picks, capacity, uncountedCapacity = 0 }: GroupOutput) => {
  const isNothingCounted = picks === 0 && uncountedCapacity > 0;
  return isNothingCounted ? null : efficiencyPct({ picks, capacity: capacity - uncountedCapacity });
};

export const picksFromMetres = (metres: number, picksPerMetre: number) =>
  roundWhole(metres * picksPerMetre);
