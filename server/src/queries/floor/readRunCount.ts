import type * as Api from '@weftwatch/domain/contracts/types';
import { runFigures } from '@weftwatch/domain/figures/runFigures';
import { orNotFound } from '@weftwatch/domain/refusal';
import { setupAt } from '@weftwatch/domain/setups';
import { contains, presentSpan, spanAt, type Span } from '@weftwatch/domain/spans';
import { runningTimeIn } from '@weftwatch/domain/status/history';
import { toIsoOrNull } from '@weftwatch/domain/time';
import { clamp } from 'es-toolkit';

import type { Context } from '../../db/context';
import { GatewayState } from '../../db/models/GatewayState';
import type { LoomRow } from '../../db/models/Loom';
import { findDialReadings } from '../../db/sql/read/searches';
import { loadNames, presentPerson } from '../accounts/loadNames';
import { loadLoomRun } from '../figures/loadRunRecords';
import { isSilentSince } from '../gateways/loadGatewayStates';
import { findLoom } from '../looms/listLooms';
import { loadCountings } from '../looms/loadCountings';
import { runNamed } from '../schedule/storedRuns';
import { presentDialReading, presentRunCount } from './presentRunCount';

const findSilentSince = async (context: Context, loom: LoomRow, run: Span) => {
  const state = loom.gatewayId ? await GatewayState.findByPk(loom.id) : null;
  if (!state || !isSilentSince(context, state.heardAt)) return null;
  const lastPickAt = state.counter.good?.at ?? run.startAt;
  return contains(run, lastPickAt) ? lastPickAt : null;
};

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

  const countedAt = clamp(at ? Date.parse(at) : context.now, run.startAt, run.endAt);
  const counting = orNotFound(spanAt(await loadCountings(context, loom), countedAt));
  const readings = await findDialReadings(context, counting.multiplier ? [counting] : [], run);

  return {
    ...presentRunCount(figures, records.counts),
    run: presentSpan(run),
    picksPerMetre: setupAt(records.setups, countedAt - 1).picksPerMetre,
    counterMultiplier: counting.multiplier,
    dialReadings: readings.map(presentDialReading),
    silentSince: toIsoOrNull(await findSilentSince(context, loom, run)),
    running: runningTimeIn(records.history, run).map(presentSpan),
    operators: records.operatorPeriods.map((period) => ({
      ...presentSpan(period),
      operatorId: period.operatorId,
      operatorName: presentPerson(names, period.operatorId).name,
    })),
  };
};
