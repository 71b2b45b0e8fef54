import type { Tile } from '@weftwatch/domain/contracts/floor';
import type { FloorStop } from '@weftwatch/domain/contracts/floorStops';
import { difference } from 'es-toolkit';

import type { QueuedWrite } from '../outbox/writes';

export type OpenFloorStop = Pick<FloorStop, 'id' | 'hall' | 'reasonId' | 'startAt' | 'openLoomIds'>;

const idsOf = (tiles: Tile[]) => tiles.map(({ id }) => id);

/** The open floor stops after a write, given the tiles as it left them. */
export const floorStopsAfter = (stops: OpenFloorStop[], write: QueuedWrite, written: Tile[]) => {
  if (write.kind === 'stopFloor' && !write.body.endAt) {
    const { id, at: startAt, body } = write;
    const { hall = null, reasonId } = body;
    if (stops.some((stop) => stop.id === id)) return stops;
    return [...stops, { id, hall, reasonId, startAt, openLoomIds: idsOf(written) }];
  }

  const freed = written.filter(({ baseStatus }) => ['running', 'idle'].includes(baseStatus));
  return stops
    .map((stop) => ({ ...stop, openLoomIds: difference(stop.openLoomIds, idsOf(freed)) }))
    .filter((stop) => stop.openLoomIds.length > 0);
};
