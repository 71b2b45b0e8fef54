import type { ProductionQuery } from '@weftwatch/domain/contracts/production';
import { Op } from 'sequelize';

import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import type { Scope } from '../db/scope';
import { findLoom } from '../looms/listLooms';
import { presentEntries } from './presentEntries';

/** A loom's counts, the last to arrive first, voided ones included. */
export const listEntries = async (scope: Scope, { loomId, cursor }: ProductionQuery) => {
  await findLoom(scope, loomId);
  const entries = await scope.db.ProductionEntry.findAll({
    where: { loomId, position: { [Op.lt]: readCursor(cursor).value } },
    order: [['position', 'DESC']],
    limit: PAGE_LIMIT,
  });
  const { items, nextCursor } = toPage(entries, (entry) => Number(entry.position));
  return { items: await presentEntries(scope, items), nextCursor };
};
