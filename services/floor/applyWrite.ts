import type { Tile } from '@weftwatch/domain/contracts/floor';
import type { StoppageKind } from '@weftwatch/domain/contracts/stopReasons';
import type { Style } from '@weftwatch/domain/contracts/styles';
import { canSupervise } from '@weftwatch/domain/permissions';
import { applySetupChange, changeToStyle } from '@weftwatch/domain/setups';

import type { QueuedWrite, WriteOf } from '../outbox/writes';
import { advanceTile } from './advanceTile';
import { withCount, withoutCount } from './predictCounts';
import { stopTile, wakeTile, withStatus } from './predictStatus';
import { runsAt, type FloorRun } from './runs';

/** A later change of status is not undone by an earlier write, whether or not the server has it. */
const hasChangedSince = (tile: Tile, write: QueuedWrite) =>
  tile.status !== 'offline' && !tile.isNew && Date.parse(tile.statusSince) > Date.parse(write.at);

/** A gateway's breakdown stays one, whatever a person says. */
const withKind = (tile: Tile, kind: StoppageKind | undefined) => {
  if (kind === 'breakdown') return withStatus(tile, kind, tile.statusSince);
  return kind && tile.byHand ? withStatus(tile, 'stopped', tile.statusSince) : tile;
};

const withReason = (tile: Tile, { reasonId, kind }: WriteOf<'reason'>['body']): Tile => ({
  ...withKind(tile, kind),
  openStoppageId: tile.openStoppageId,
  openStoppageBy: tile.openStoppageBy,
  openReasonId: reasonId ?? null,
});

const withStyle = (
  tile: Tile,
  { body, author: { role } }: QueuedWrite,
  styles: readonly Style[],
): Tile => {
  const style = styles.find(({ id }) => 'styleId' in body && id === body.styleId);
  // A correction may be of a beam that has long left the loom.
  if (!style || ('replaces' in body && body.replaces)) return tile;
  return {
    ...tile,
    ...applySetupChange(
      tile,
      role && canSupervise({ role }) ? changeToStyle(style) : { styleId: style.id },
    ),
  };
};

const change = (tile: Tile, write: QueuedWrite, runs: ReturnType<typeof runsAt>): Tile => {
  if (write.kind === 'count') return withCount(tile, write, runs);
  if (write.kind === 'voidCount') return withoutCount(tile, write.targetId);
  if (write.kind === 'startStoppage' && write.body.replaces === tile.openStoppageId) {
    return stopTile(withStatus(tile, 'running', write.body.endAt ?? write.at), write);
  }
  if (hasChangedSince(tile, write)) return tile;
  const isOnOpenStoppage = write.targetId === tile.openStoppageId;

  switch (write.kind) {
    case 'status':
      if (write.body.endAt) return tile;
      if (write.body.status === 'idle')
        return { ...withStatus(tile, 'idle', write.at), isNew: false };
      return tile.baseStatus === 'idle'
        ? withStatus(wakeTile(tile, runs.current, write.at), 'running', write.at)
        : tile;
    case 'startStoppage':
      return stopTile(wakeTile(tile, runs.current, write.at), write);
    case 'stopFloor':
      return stopTile(tile, write);
    case 'take':
      return isOnOpenStoppage
        ? { ...tile, fitterName: tile.fitterName ?? write.author.shownName ?? null }
        : tile;
    case 'repair':
    case 'endStoppage':
    case 'voidStoppage':
      return isOnOpenStoppage ? withStatus(tile, 'running', write.at) : tile;
    case 'resumeFloor':
    case 'voidFloorStop':
      return tile.baseStatus === 'idle' ? tile : withStatus(tile, 'running', write.at);
    case 'reason':
      return isOnOpenStoppage ? withReason(tile, write.body) : tile;
    default:
      return tile;
  }
};

/** What a tile will show once the server has a write. */
export const applyWrite = (
  known: Tile,
  write: QueuedWrite,
  allRuns: readonly FloorRun[],
  styles: readonly Style[],
): Tile => {
  const before = withStyle(advanceTile(known, allRuns, Date.parse(write.at)), write, styles);
  const tile = change(before, write, runsAt(allRuns, Date.parse(before.asOf)));
  return tile.byHand && tile.status === 'running'
    ? { ...tile, picksPerMin: tile.byHand.picksPerMin }
    : tile;
};
