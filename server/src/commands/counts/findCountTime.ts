import type * as Api from '@weftwatch/domain/contracts/types';
import { canSupervise, countTimeIn } from '@weftwatch/domain/permissions';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';
import { contains, spanAt } from '@weftwatch/domain/spans';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { GatewayBucket } from '../../db/models/GatewayBucket';
import type { LoomRow } from '../../db/models/Loom';
import type { ProductionEntry } from '../../db/models/ProductionEntry';
import { findGatewayGap } from '../../queries/floor/findGatewayGap';
import type { CountingMethod } from '../../queries/looms/loadCountings';
import { checkShiftsExist } from '../../queries/schedule/listShifts';
import { loadOperatorPeriods } from '../../queries/schedule/loadOperatorPeriods';
import { runAt, runById, runNamed, type StoredRun } from '../../queries/schedule/storedRuns';
import { madeAtOrNow } from '../writes/lockOwnLoom';
import type { WriteContext } from '../writes/writes';

/** Where a count stands. */
export interface CountTime {
  run: StoredRun;
  at: number;
  countedAt: number;
  coversFrom: number | null;
}

/** A count belongs to the run that contains its time, unless it names another. */
const findRun = async (
  context: WriteContext,
  { shiftId, date, at }: Api.NewCount,
  original: ProductionEntry | null,
) => {
  if (shiftId && date) {
    const named = await runNamed(context, { shiftId, date });
    if (!named) await checkShiftsExist(context, [shiftId]);
    return named;
  }
  const keepsItsTime = original && (!at || context.madeAt === original.at.getTime());
  return keepsItsTime ? runById(context, original.runId) : runAt(context, madeAtOrNow(context));
};

/** After a loom is handed back to people, they count from the gateway's last pick. */
const findLastGatewayPick = async (
  { transaction }: Context,
  run: StoredRun,
  { loomId, startAt }: CountingMethod,
) => {
  if (startAt <= run.startAt) return null;
  const where = { runId: run.id, loomId, startAt: { [Op.lt]: new Date(startAt) } };
  return (
    (
      await GatewayBucket.max<Date | null, GatewayBucket>('endAt', { where, transaction })
    )?.getTime() ?? null
  );
};

export const findCountTime = async (
  context: WriteContext,
  input: Api.NewCount,
  {
    loom,
    countings,
    original,
  }: { loom: LoomRow; countings: CountingMethod[]; original: ProductionEntry | null },
): Promise<CountTime> => {
  const run = await findRun(context, input, original);
  if (!run) throw new Refusal('no_shift_running');

  const at = original?.runId === run.id && !input.at ? original.at.getTime() : context.madeAt;
  if (original?.runId === run.id && original.loomId === loom.id && at === original.at.getTime()) {
    return {
      run,
      at,
      countedAt: original.countedAt.getTime(),
      coversFrom: original.coversFrom?.getTime() ?? null,
    };
  }

  const periods = canSupervise(context.member)
    ? []
    : await loadOperatorPeriods(context, run, [loom.id]);
  const countedAt = countTimeIn(context.member, run, periods, Math.min(at, context.now));
  if (countedAt === null) throw new Refusal('not_your_loom');

  const counting = orNotFound(spanAt(countings, countedAt));
  if (counting.gatewayId) {
    const gap =
      canSupervise(context.member) &&
      (await findGatewayGap(context, loom, run, { madeAt: madeAtOrNow(context), countedAt }));
    if (!gap) throw new Refusal('loom_has_gateway');
    const from = input.from ? Date.parse(input.from) : gap.startAt;
    return { run, at, countedAt: gap.endAt, coversFrom: contains(gap, from) ? from : gap.startAt };
  }
  const lastPickAt = await findLastGatewayPick(context, run, counting);
  return { run, at, countedAt, coversFrom: lastPickAt && Math.min(lastPickAt, countedAt) };
};
