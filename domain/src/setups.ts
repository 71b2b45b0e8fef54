import { isEqual, uniq } from 'es-toolkit';

import type { Style } from './contracts/styles';
import type { Span } from './spans';

/** What a loom is set up to weave. */
export interface Setup {
  styleId: string | null;
  ratedPicksPerMin: number;
  picksPerMetre: number;
}

/** A loom's timeline of set-ups. */
export interface Setups {
  current: Setup;
  /** Oldest first: what held until each change. */
  past: readonly (Setup & { endAt: number })[];
}

export const setupAt = ({ current, past }: Setups, at: number): Setup =>
  past.find((setup) => at < setup.endAt) ?? current;

/** The instants at which a set-up changed, as edges to cut a span at. */
export const setupChangesOf = ({ past }: Setups): Span[] =>
  past.map(({ endAt }) => ({ startAt: endAt, endAt }));

/** It holds only the fields that it changes. */
export type SetupChange = { [Field in keyof Setup]?: Setup[Field] | null };

export const applySetupChange = (setup: Setup, change: SetupChange): Setup => ({
  styleId: change.styleId ?? setup.styleId,
  ratedPicksPerMin: change.ratedPicksPerMin ?? setup.ratedPicksPerMin,
  picksPerMetre: change.picksPerMetre ?? setup.picksPerMetre,
});

/** It copies the style's values, so that editing the style later changes no figure. */
export const changeToStyle = ({ id, picksPerMetre, ratedPicksPerMin }: Style): SetupChange => ({
  styleId: id,
  picksPerMetre,
  ratedPicksPerMin,
});

/** `changes` are in time order, and the first has the loom's first speed and density. */
export const setupsFrom = (changes: readonly (SetupChange & { at: number })[]): Setups => {
  const past: Setups['past'][number][] = [];
  let current: Setup = { styleId: null, ratedPicksPerMin: 0, picksPerMetre: 0 };
  for (const [index, at] of uniq(changes.map((change) => change.at)).entries()) {
    const next = changes.filter((change) => change.at === at).reduce(applySetupChange, current);
    if (index > 0 && !isEqual(next, current)) past.push({ ...current, endAt: at });
    current = next;
  }
  return { current, past };
};
