import type { Span } from '@weftwatch/domain/spans';
import { NEVER } from '@weftwatch/domain/status/history';

import { Op } from 'sequelize';
import type { Context } from '../../db/context';
import { GatewayBucket } from '../../db/models/GatewayBucket';
import type { LoomRow } from '../../db/models/Loom';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { Stoppage } from '../../db/models/Stoppage';
import { runAt } from '../schedule/storedRuns';

/** A manual loom's first count covers its whole run. A gateway knows nothing of the time before. */
export const wakeTimeOf = (loom: LoomRow, run: Span | undefined, at: number) =>
  run && !loom.gatewayId ? run.startAt : at;

/** From when a loom has capacity, if some of its counts or stoppages no longer count. */
export const findWokeAtWithout = async (context: Context, loom: LoomRow, recordIds: string[]) => {
  const { transaction } = context;
  const standing = { loomId: loom.id, voidedAt: null, id: { [Op.notIn]: recordIds } };
  const count = await ProductionEntry.findOne({
    where: { ...standing, baseline: false },
    include: 'run',
    order: ['countedAt', ['run', 'startAt', 'ASC']],
    transaction,
  });
  const stoppage = await Stoppage.findOne({
    where: { ...standing, floorStopId: null },
    order: ['startAt'],
    transaction,
  });
  const stoppedAt = stoppage?.startAt.getTime();
  const bucket = await GatewayBucket.findOne({
    where: { loomId: loom.id },
    order: ['bucketAt'],
    transaction,
  });

  const earliest = Math.min(
    loom.startedAt?.getTime() ?? NEVER,
    (count?.coversFrom ?? count?.run?.startAt)?.getTime() ?? NEVER,
    stoppedAt === undefined ? NEVER : wakeTimeOf(loom, await runAt(context, stoppedAt), stoppedAt),
    bucket?.startAt.getTime() ?? NEVER,
  );
  // A void takes capacity away, and never adds any.
  return Math.max(earliest, loom.wokeAt?.getTime() ?? NEVER);
};
