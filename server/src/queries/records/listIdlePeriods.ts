import type * as Api from '@weftwatch/domain/contracts/types';

import type { Context } from '../../db/context';
import { StatusPeriod } from '../../db/models/StatusPeriod';
import { pageByTime, readCursor, toPage } from '../../db/paging';
import { findLoom } from '../looms/listLooms';
import { loadAuditNames, presentAudit } from './presentAudit';

export const presentIdlePeriods = async (context: Context, periods: StatusPeriod[]) => {
  const names = await loadAuditNames(context, periods);
  return periods.map((period): Api.IdlePeriod => {
    const { id, loomId, startAt, endAt, receivedAt } = period;
    return {
      id,
      loomId,
      startAt: startAt.toISOString(),
      endAt: endAt?.toISOString() ?? null,
      ...presentAudit({ ...period.get(), receivedAt: receivedAt ?? startAt }, startAt, names),
    };
  });
};

/** Newest first, voided ones included. */
export const listIdlePeriods = async (
  context: Context,
  { loomId, cursor }: Api.LoomRecordsQuery,
) => {
  await findLoom(context, loomId);
  const periods = await StatusPeriod.findAll(
    pageByTime('startAt', { loomId, kind: 'idle' }, readCursor(cursor)),
  );
  const { items, nextCursor } = toPage(periods, ({ startAt }) => startAt.getTime());
  return { items: await presentIdlePeriods(context, items), nextCursor };
};
