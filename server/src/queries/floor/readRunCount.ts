import type * as Api from '@weftwatch/domain/contracts/types';
import { runFigures } from '@weftwatch/domain/figures/runFigures';
import { orNotFound } from '@weftwatch/domain/refusal';
import { setupAt } from '@weftwatch/domain/setups';
import { presentSpan, spanAt } from '@weftwatch/domain/spans';
import { runningTimeIn } from '@weftwatch/domain/status/history';
import { clamp } from 'es-toolkit';

import type { Context } from '../../db/context';
import { findDialReadings } from '../../db/sql/read/searches';
import { loadNames, presentPerson } from '../accounts/loadNames';
import { loadLoomRun } from '../figures/loadRunRecords';
import { findLoom } from '../looms/listLooms';
import { loadCountings } from '../looms/loadCountings';
import { runNamed } from '../schedule/storedRuns';
import { findGatewayGap } from './findGatewayGap';
import { presentDialReading, presentRunCount } from './presentRunCount';

/** What a loom has on record in any run, so that a count for it can be checked before saving. */
export const readRunCount = async (
  context: Context,
  loomId: string,
  { at, ...name }: Api.RunName & { at?: string },
): Promise<Api.CountSetting> => {
  const loom = await findLoom(context, loomId);
  const run = orNotFound(await runNamed(context, name));
  const records = await loadLoomRun(context, run, loom);
  const figures = runFigures({ ...run, previousEndAt: null }, records, context.now);
  const names = await loadNames(
    context,
    records.operatorPeriods.map(({ operatorId }) => operatorId),
  );

  const madeAt = at ? Date.parse(at) : context.now;
  const countedAt = clamp(madeAt, run.startAt, run.endAt);
  const counting = orNotFound(spanAt(await loadCountings(context, loom), countedAt));
  const readings = await findDialReadings(context, counting.multiplier ? [counting] : [], run);
  const gap = counting.gatewayId
    ? await findGatewayGap(context, loom, run, { madeAt, countedAt })
    : null;

  return {
    ...presentRunCount(figures, records.counts),
    run: presentSpan(run),
    picksPerMetre: setupAt(records.setups, countedAt - 1).picksPerMetre,
    counterMultiplier: counting.multiplier,
    dialReadings: readings.map(presentDialReading),
    gatewayGap: gap && presentSpan(gap),
    running: runningTimeIn(records.history, run).map(presentSpan),
    operators: records.operatorPeriods.map((period) => ({
      ...presentSpan(period),
      operatorId: period.operatorId,
      operatorName: presentPerson(names, period.operatorId).name,
    })),
  };
};
