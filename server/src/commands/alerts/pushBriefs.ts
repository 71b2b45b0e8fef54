import { isClosingTime } from '@weftwatch/domain/counts';
import { COUNT_GRACE } from '@weftwatch/domain/limits';
import { HOUR } from '@weftwatch/domain/time';
import { Op } from 'sequelize';

import { inTransaction, within, type Context } from '../../db/context';
import { PendingPush } from '../../db/models/PendingPush';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { Run } from '../../db/models/Run';
import { RunDoubt } from '../../db/models/RunDoubt';
import { RunFigure } from '../../db/models/RunFigure';
import { groupByLoom, idsOf, spanOf } from '../../db/rows';
import { addPushJobs } from '../../db/sql/write/jobQueue';
import { listLooms } from '../../queries/looms/listLooms';
import { fillFigures } from '../figures/fillFigures';
import { findListeners } from './queuePushes';

// After this long a brief is no longer news, as when the server has been down.
const TOO_OLD = 2 * HOUR;

const areCountsIn = async (context: Context, run: Run) => {
  // This includes the time of a silent gateway, whose backlog may still come.
  if (await RunDoubt.findOne({ where: { runId: run.id, kind: 'missing_count' } })) return false;

  const manual = await listLooms(context, { gatewayId: null });
  const ofRun = { runId: run.id, loomId: idsOf(manual) };
  const uncounted = await RunFigure.findAll({
    where: { ...ofRun, gapCapacity: { [Op.gt]: 0 } },
    attributes: ['loomId'],
    raw: true,
  });
  const counts = groupByLoom(
    await ProductionEntry.findAll({
      where: { ...ofRun, voidedAt: null },
      attributes: ['loomId', 'countedAt'],
      raw: true,
    }),
  );
  return uncounted.every(({ loomId }) =>
    counts.get(loomId)?.some(({ countedAt }) => isClosingTime(spanOf(run), countedAt.getTime())),
  );
};

export const awaitingBrief = (now: number) => ({
  briefPushedAt: null,
  dayOff: false,
  endAt: { [Op.between]: [new Date(now - TOO_OLD), new Date(now)] },
});

/** Pushes each ended run's brief once: when its counts are in, or an hour after its bell. */
export const pushBriefs = async (context: Context) => {
  const queuedAt = new Date(context.now);
  for (const run of await Run.findAll(within(context, awaitingBrief(context.now)))) {
    await fillFigures(context, { from: run.date, to: run.date, shiftId: run.shiftId });
    if (context.now < run.endAt.getTime() + COUNT_GRACE && !(await areCountsIn(context, run)))
      continue;

    await inTransaction(context, async (inner) => {
      const [claimed] = await Run.update(
        { briefPushedAt: queuedAt },
        within(inner, { id: run.id, briefPushedAt: null }),
      );
      if (claimed === 0) return;
      const readers = await findListeners(inner, {
        briefPush: true,
        role: ['manager', 'supervisor'],
      });
      const sessionIds = readers.flatMap((reader) => reader.sessionIds);
      await PendingPush.bulkCreate(
        sessionIds.map((sessionId) => ({ sessionId, runId: run.id, queuedAt })),
        { transaction: inner.transaction },
      );
      await addPushJobs(inner, sessionIds);
    });
  }
};
