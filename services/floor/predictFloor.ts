import type { Tile } from '@weftwatch/domain/contracts/floor';
import type { Style } from '@weftwatch/domain/contracts/styles';
import { compact } from 'es-toolkit';

import type { QueuedWrite } from '../outbox/writes';
import { applyWrite } from './applyWrite';
import { floorStopsAfter, type OpenFloorStop } from './floorStops';
import type { FloorRun } from './runs';

export interface Prediction {
  /** Only those that the writes touch, by id. */
  tiles: Record<string, Tile>;
  floorStops: OpenFloorStop[];
}

/** What the server will say once it has these writes. */
export const predictFloor = (
  known: Record<string, Tile>,
  knownStops: OpenFloorStop[],
  writes: readonly QueuedWrite[],
  runs: readonly FloorRun[],
  styles: readonly Style[] = [],
): Prediction => {
  const tiles: Record<string, Tile> = {};
  let floorStops = knownStops;

  const tilesOf = (ids: string[] = []) => ids.flatMap((id) => tiles[id] ?? known[id] ?? []);

  const touchedBy = ({ kind, loomId, targetId, body }: QueuedWrite) => {
    if (kind === 'resumeFloor' || kind === 'voidFloorStop')
      return tilesOf(floorStops.find(({ id }) => id === targetId)?.openLoomIds);
    if (kind === 'changeStyle') return tilesOf(body.loomIds);
    if (kind !== 'stopFloor') return tilesOf(compact([loomId]));
    return tilesOf(Object.keys(known))
      .filter(({ hall }) => body.hall === undefined || hall === body.hall)
      .filter(({ baseStatus }) => baseStatus === 'running');
  };

  for (const write of writes) {
    const written = touchedBy(write).map((tile) => applyWrite(tile, write, runs, styles));
    for (const tile of written) tiles[tile.id] = tile;
    floorStops = floorStopsAfter(floorStops, write, written);
  }
  return { tiles, floorStops };
};
