import type { StoppagesQuery } from '@weftwatch/domain/contracts/stoppages';
import type { Actor } from '@weftwatch/domain/permissions';

import { visibleLoomIds } from '../assignments/visibleLooms';
import { idsOf } from '../db/byLoom';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { within, type Scope } from '../db/scope';
import { sql } from '../db/sql';
import { findLoom } from '../looms/listLooms';
import { presentStoppages } from './presentStoppages';

// A loom's factory is checked beforehand. Naming it here too can draw in its far larger index.
const CHOSEN = `(loom_id = $loomId::uuid OR ($loomId IS NULL AND factory_id = $factoryId))
  AND ($ownLoomIds::uuid[] IS NULL OR loom_id = ANY($ownLoomIds))`;

const NEWEST_FIRST = `
  SELECT id, to_ms(start_at) AS value FROM stoppages
  WHERE ${CHOSEN} AND (start_at, id) < (from_ms($value), $id)
  ORDER BY start_at DESC, id DESC LIMIT $limit`;

// Open ones still grow, so they are ranked apart from the ended ones, which have an index.
const LONGEST_WITHOUT_REASON = `
  SELECT id, round(date_part('epoch', length) * 1000) AS value FROM (
    (SELECT id, end_at - start_at AS length FROM stoppages
     WHERE ${CHOSEN} AND reason_id IS NULL AND voided_at IS NULL
       AND (end_at - start_at, id) < ($value * interval '1 millisecond', $id)
     ORDER BY end_at - start_at DESC, id DESC LIMIT $limit)
    UNION ALL
    SELECT id, from_ms($now) - start_at FROM stoppages
    WHERE ${CHOSEN} AND reason_id IS NULL AND end_at IS NULL
  ) AS unexplained
  WHERE (length, id) < ($value * interval '1 millisecond', $id)
  ORDER BY length DESC, id DESC LIMIT $limit`;

export const listStoppages = async (scope: Scope, member: Actor, query: StoppagesQuery) => {
  if (query.loomId) await findLoom(scope, query.loomId);
  const found = await sql<{ id: string; value: number }>(
    scope,
    query.unassigned ? LONGEST_WITHOUT_REASON : NEWEST_FIRST,
    {
      ...readCursor(query.cursor),
      factoryId: scope.factory.id,
      loomId: query.loomId ?? null,
      ownLoomIds: query.loomId ? null : await visibleLoomIds(scope, member),
      now: scope.now,
      limit: PAGE_LIMIT,
    },
  );

  const { items, nextCursor } = toPage(found, ({ value }) => value);
  const ids = idsOf(items);
  const rows = await scope.db.Stoppage.findAll({ ...within(scope, { id: ids }), raw: true });
  rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return { items: await presentStoppages(scope, rows), nextCursor };
};
