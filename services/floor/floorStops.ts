import type { Tile } from '@weftwatch/domain/contracts/floor';
import type { FloorStop } from '@weftwatch/domain/contracts/floorStops';

import type { QueuedWrite } from '../outbox/writes';

export type OpenFloorStop = Omit<FloorStop, 'reasonLabel' | 'endAt'>;

/** The server's open floor stops, and those still waiting on this phone. */
export const floorStopsWith = (
  stored: readonly FloorStop[],
  waiting: readonly QueuedWrite[],
  tiles: Record<string, Tile>,
): OpenFloorStop[] => [
  ...stored,
  ...waiting.flatMap((write) => {
    if (write.kind !== 'stopFloor' || write.body.endAt) return [];
    if (stored.some(({ id }) => id === write.id)) return [];
    const { hall = null, reasonId } = write.body;
    const stopped = Object.values(tiles).filter(
      (tile) => tile.baseStatus === 'running' && (hall === null || tile.hall === hall),
    );
    return {
      id: write.id,
      hall,
      reasonId,
      startAt: write.at,
      openLoomIds: stopped.map(({ id }) => id),
    };
  }),
];
