import type * as Api from '@weftwatch/domain/contracts/types';
import { canExplain, canSupervise } from '@weftwatch/domain/permissions';
import { MINUTE } from '@weftwatch/domain/time';
import { sortBy } from 'es-toolkit';
import { Op } from 'sequelize';

import type { Context, MemberContext } from '../../db/context';
import type { Stoppage } from '../../db/models/Stoppage';
import { pageByTime, readCursor, toPage, type Position } from '../../db/paging';
import { groupByLoom, idsOf } from '../../db/rows';
import { findLongestWithoutReason } from '../../db/sql/read/searches';
import { findLoom } from '../looms/listLooms';
import { loadRecentPeriods } from '../schedule/loadOperatorPeriods';
import { loadStoppages, presentStoppageList } from './presentStoppages';

const newestFirst = async (
  context: Context,
  loomIds: string[] | null,
  after: Position,
  { kind }: Api.StoppagesQuery,
) => {
  // Naming the factory beside its looms can draw in its far larger index.
  const where = loomIds ? { loomId: loomIds } : { factoryId: context.factory.id };
  const stoppages = await loadStoppages(
    pageByTime('startAt', { ...where, ...(kind && { breakdownAt: { [Op.ne]: null } }) }, after),
  );
  return toPage(stoppages, (stoppage) => stoppage.startAt.getTime());
};

const longestWithoutReason = async (
  context: Context,
  loomIds: string[] | null,
  after: Position,
  { minMinutes }: Api.StoppagesQuery,
) => {
  const longest = await findLongestWithoutReason(context, loomIds, after);
  const page = toPage(
    longest.filter(({ value }) => !minMinutes || value >= minMinutes * MINUTE),
    ({ value }) => value,
  );
  const ids = idsOf(page.items);
  const stoppages = await loadStoppages({ where: { id: ids } });
  return { ...page, items: sortBy(stoppages, [({ id }) => ids.indexOf(id)]) };
};

const readPage = async (context: Context, loomIds: string[] | null, query: Api.StoppagesQuery) => {
  const after = readCursor(query.cursor);
  if (query.unassigned) return longestWithoutReason(context, loomIds, after, query);
  const value = query.before ? Math.min(after.value, Date.parse(query.before) - 1) : after.value;
  return newestFirst(context, loomIds, { ...after, value }, query);
};

/** An operator's looms are those that they have now, or had within the hour. */
const readOwnPage = async (context: MemberContext, query: Api.StoppagesQuery) => {
  const { member, now } = context;
  const periods = groupByLoom(await loadRecentPeriods(context, member.userId, now));
  const page = await readPage(context, [...periods.keys()], query);
  const isTheirs = ({ loomId, startAt }: Stoppage) =>
    canExplain(member, startAt.getTime(), periods.get(loomId) ?? [], now);
  return { ...page, items: page.items.filter(isTheirs) };
};

export const listStoppages = async (context: MemberContext, query: Api.StoppagesQuery) => {
  const loomIds = query.loomId ? [(await findLoom(context, query.loomId)).id] : null;
  const { items, nextCursor } =
    loomIds || canSupervise(context.member)
      ? await readPage(context, loomIds, query)
      : await readOwnPage(context, query);
  return { items: await presentStoppageList(context, items), nextCursor };
};
