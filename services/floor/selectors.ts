import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import type { Tile } from '@weftwatch/domain/contracts/floor';
import { countedEfficiencyPct, efficiencyPct, sumOutput } from '@weftwatch/domain/efficiency';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { contains } from '@weftwatch/domain/spans';
import { mapValues, uniq } from 'es-toolkit';
import { shallowEqual } from 'react-redux';

import { currentLanguage } from '../language';
import { sortQueue } from '../outbox/sortQueue';
import type { AppState } from '../redux/store';
import { advanceTile } from './advanceTile';
import { predictFloor } from './predictFloor';
import { runsAt, toFloorRun, type FloorRun } from './runs';

/** A loom as screens show it: the server's last word, plus what is waiting, brought up to now. */
export interface LoomView extends Tile {
  isWaiting: boolean;
}

const selectTiles = (state: AppState) => state.snapshot.tiles;
const selectPlan = (state: AppState) => state.snapshot.plan;
export const selectStyles = (state: AppState) => state.snapshot.plan?.styles;
const selectClock = (state: AppState) => state.clock;

// A starter shift's name follows the language.
export const selectRuns = createSelector(
  [selectPlan, currentLanguage],
  (plan) => plan?.runs.map(toFloorRun) ?? [],
);

export const selectCurrentRun = (state: AppState) =>
  runsAt(selectRuns(state), state.clock.now).current;
export const selectEndedRun = (state: AppState) => runsAt(selectRuns(state), state.clock.now).ended;

export const selectNextRun = (state: AppState) =>
  selectRuns(state).find((run) => run.startAt > state.clock.now);

export const selectWholeQueue = createSelector([(state: AppState) => state.outbox], sortQueue);

/** The writes of whoever is using the phone. */
export const selectQueue = createSelector(
  [selectWholeQueue, (state: AppState) => state.account.member?.userId],
  (queue, userId) =>
    mapValues(queue, (writes) => writes.filter(({ author }) => author.userId === userId)),
);

const selectKnownStops = (state: AppState) => state.snapshot.floorStops;

/** The floor as the waiting writes will leave it. */
export const selectPrediction = createSelector(
  [
    selectTiles,
    selectKnownStops,
    (state: AppState) => selectWholeQueue(state).waiting,
    selectRuns,
    selectStyles,
  ],
  predictFloor,
);

export const selectFloorStops = (state: AppState) => selectPrediction(state).floorStops;

// Remembered per tile, so that news of one loom leaves every other view the same object.
const viewOf = weakMapMemoize(
  (tile: Tile, runs: FloorRun[], clock: { now: number }, isWaiting: boolean): LoomView => {
    const current = advanceTile(tile, runs, clock.now);
    return { ...current, efficiencyPct: efficiencyPct(current), isWaiting };
  },
);

const selectViews = createSelector(
  [selectTiles, selectPrediction, selectRuns, selectClock],
  (known, { tiles: predicted }, runs, clock) =>
    mapValues(known, (tile, id) => viewOf(predicted[id] ?? tile, runs, clock, id in predicted)),
);

export const selectLoom = (state: AppState, id: string): LoomView | undefined =>
  selectViews(state)[id];

// Sorted again only when a code changes, not for every piece of news.
const orderOf = lruMemoize(
  (codes: Record<string, string>) =>
    sortByCode(Object.entries(codes).map(([id, code]) => ({ id, code }))),
  shallowEqual,
);

/** The looms on the floor, in the natural order of their codes. */
export const selectLooms = createSelector([selectViews], (views) =>
  orderOf(mapValues(views, ({ code }) => code))
    .flatMap(({ id }) => views[id] ?? [])
    .filter((loom) => !loom.retired),
);

export const selectHalls = createSelector([selectLooms], (looms) => {
  const halls = uniq(looms.map(({ hall }) => hall)).map((code) => ({ code }));
  return sortByCode(halls).map(({ code }) => code);
});

export const selectFloorEfficiency = createSelector(
  [selectViews, selectCurrentRun, (state: AppState) => state.snapshot.retired],
  (views, run, retired) =>
    countedEfficiencyPct(
      sumOutput([
        ...Object.values(views),
        ...(run && contains(run, retired.asOf) ? [retired] : []),
      ]),
    ),
);
