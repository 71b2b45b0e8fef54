import type * as Api from '@weftwatch/domain/contracts/types';
import { sortBy } from 'es-toolkit';
import { Op } from 'sequelize';

import type { Context, MemberContext } from '../../db/context';
import { PAGE_LIMIT, readCursor, toPage, type Position } from '../../db/paging';
import { idsOf } from '../../db/rows';
import { findLongestWithoutReason } from '../../db/sql/read/searches';
import { findLoom } from '../looms/listLooms';
import { visibleLoomIds } from '../schedule/visibleLooms';
import { loadStoppages, presentStoppages } from './presentStoppages';

const newestFirst = async (context: Context, loomIds: string[] | null, after: Position) => {
  const startAt = new Date(after.value);
  const stoppages = await loadStoppages({
    where: {
      // Naming the factory beside its looms can draw in its far larger index.
      ...(loomIds ? { loomId: loomIds } : { factoryId: context.factory.id }),
      startAt: { [Op.lte]: startAt },
      [Op.or]: [{ startAt: { [Op.lt]: startAt } }, { id: { [Op.lt]: after.id } }],
    },
    order: [
      ['startAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit: PAGE_LIMIT,
  });
  return toPage(stoppages, (stoppage) => stoppage.startAt.getTime());
};

const longestWithoutReason = async (
  context: Context,
  loomIds: string[] | null,
  after: Position,
) => {
  const page = toPage(
    await findLongestWithoutReason(context, loomIds, after),
    ({ value }) => value,
  );
  const ids = idsOf(page.items);
  const stoppages = await loadStoppages({ where: { id: ids } });
  return { ...page, items: sortBy(stoppages, [({ id }) => ids.indexOf(id)]) };
};

export const listStoppages = async (context: MemberContext, query: Api.StoppagesQuery) => {
  const loomIds = query.loomId
    ? [(await findLoom(context, query.loomId)).id]
    : await visibleLoomIds(context);
  const readPage = query.unassigned ? longestWithoutReason : newestFirst;
  const { items, nextCursor } = await readPage(context, loomIds, readCursor(query.cursor));
  return { items: await presentStoppages(context, items), nextCursor };
};
