import type * as Api from '@weftwatch/domain/contracts/types';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { findLoom } from '../looms/listLooms';
import { loadEntries, presentEntries } from './presentEntries';

/** A loom's counts, the last to arrive first, voided ones included. */
export const listEntries = async (context: Context, { loomId, cursor }: Api.LoomRecordsQuery) => {
  const loom = await findLoom(context, loomId);
  const entries = await loadEntries({
    where: { loomId, position: { [Op.lt]: readCursor(cursor).value } },
    order: [['position', 'DESC']],
    limit: PAGE_LIMIT,
  });
  const { items, nextCursor } = toPage(entries, (entry) => Number(entry.position));
  return { items: await presentEntries(context, loom, items), nextCursor };
};
