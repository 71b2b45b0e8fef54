import { OPEN } from '@weftwatch/domain/spans';
import {
  LATEST,
  latestStatusSince,
  statusAt,
  type History,
} from '@weftwatch/domain/status/history';
import { difference, partition, xor } from 'es-toolkit';

import { followHistories } from '../alerts/followHistories';
import type { LoomFields } from '../db/models/looms';
import type { Scope } from '../db/scope';
import { writeRows } from '../db/sql';
import { markStale } from '../figures/markStale';
import { announce } from '../live/announce';
import { loadHistories, onwards, type LoomSpan } from './loadHistories';

export type MovedLoom = Pick<LoomFields, 'id' | 'wokeAt' | 'status' | 'statusSince'>;

/** What the status machine made of one locked loom's history from `at` on. */
export interface Move {
  loom: MovedLoom;
  at: number;
  before: History;
  after: History;
}

const saveStoppages = async (scope: Scope, moves: Move[]) => {
  const touched = moves.flatMap(({ loom, before, after }) =>
    difference(after.stoppages, before.stoppages).map((stoppage) => ({
      ...stoppage,
      ...stoppage.entry,
      loomId: loom.id,
      isNew: Boolean(stoppage.entry) || !before.stoppages.some(({ id }) => id === stoppage.id),
    })),
  );
  const [added, changed] = partition(touched, (stoppage) => stoppage.isNew);

  // Ends go first, since the database allows a loom one open stoppage.
  await writeRows(
    scope,
    `UPDATE stoppages
     SET end_at = from_ms("endAt"), breakdown_at = from_ms("breakdownAt"), reason_id = "reasonId"
     FROM json_to_recordset($rows)
       AS changed (id uuid, "endAt" float8, "breakdownAt" float8, "reasonId" uuid)
     WHERE stoppages.id = changed.id`,
    changed,
  );
  await writeRows(
    scope,
    `INSERT INTO stoppages (id, factory_id, loom_id, start_at, end_at, breakdown_at, reason_id,
                            note, floor_stop_id, entered_by, received_at)
     SELECT id, $factoryId, "loomId", from_ms("startAt"), from_ms("endAt"), from_ms("breakdownAt"),
            "reasonId", coalesce(note, ''), "floorStopId", "enteredBy", from_ms($now)
     FROM json_to_recordset($rows) AS added (
       id uuid, "loomId" uuid, "startAt" float8, "endAt" float8, "breakdownAt" float8,
       "reasonId" uuid, note text, "floorStopId" uuid, "enteredBy" uuid)`,
    added,
    { factoryId: scope.factory.id, now: scope.now },
  );
};

const saveSpells = (scope: Scope, moves: Move[]) =>
  writeRows(
    scope,
    `INSERT INTO spells (loom_id, kind, start_at, end_at)
     SELECT "loomId", kind, from_ms("startAt"), from_ms("endAt")
     FROM json_to_recordset($rows)
       AS spell ("loomId" uuid, kind text, "startAt" float8, "endAt" float8)
     ON CONFLICT (loom_id, kind, start_at) DO UPDATE SET end_at = excluded.end_at`,
    moves.flatMap(({ loom, before, after }) =>
      difference(after.spells, before.spells).map((spell) => ({ ...spell, loomId: loom.id })),
    ),
  );

const saveStatuses = (scope: Scope, moves: Move[]) =>
  writeRows(
    scope,
    `UPDATE looms
     SET status = moved.status, status_since = from_ms(since), woke_at = from_ms("wokeAt")
     FROM json_to_recordset($rows) AS moved (id uuid, status text, since float8, "wokeAt" float8)
     WHERE looms.id = moved.id`,
    moves.map(({ loom, at, before, after }) => {
      const status = statusAt(after, LATEST);
      // A batch may wake a new loom later than its first reading.
      const movedAt = after.wokeAt < before.wokeAt ? Math.max(at, after.wokeAt) : at;
      const otherwise = status === loom.status ? loom.statusSince.getTime() : movedAt;
      return {
        id: loom.id,
        status,
        since: latestStatusSince(after) ?? otherwise,
        wokeAt: after.wokeAt,
      };
    }),
  );

/** The time that a move reaches into. */
const reachOf = ({ loom, before, after }: Move): LoomSpan => {
  const spans = [
    ...xor(before.stoppages, after.stoppages),
    ...xor(before.spells, after.spells),
    ...(after.wokeAt < before.wokeAt ? [{ startAt: after.wokeAt, endAt: OPEN }] : []),
  ];
  return {
    loomId: loom.id,
    startAt: Math.min(...spans.map((span) => span.startAt)),
    endAt: Math.max(...spans.map((span) => span.endAt)),
  };
};

/** Stores moves, and has the cached figures, the alerts and the live tiles follow them. */
export const saveHistories = async (scope: Scope, allMoves: Move[]) => {
  const moves = allMoves.filter(({ before, after }) => before !== after);
  if (moves.length === 0) return;

  await saveStoppages(scope, moves);
  await saveSpells(scope, moves);
  await saveStatuses(scope, moves);
  await markStale(scope, moves.map(reachOf));
  await followHistories(scope, moves);
  await announce(
    scope,
    'looms',
    moves.map(({ loom }) => loom.id),
  );
};

/** Makes one move of the status machine on each of some locked looms. */
export const moveLooms = async <Loom extends MovedLoom>(
  scope: Scope,
  looms: readonly Loom[],
  at: number,
  move: (history: History, loom: Loom) => History,
) => {
  const historyOf = await loadHistories(
    scope,
    looms.map((loom) => onwards(loom, at)),
  );
  await saveHistories(
    scope,
    looms.map((loom) => {
      const before = historyOf(loom);
      return { loom, at, before, after: move(before, loom) };
    }),
  );
};
