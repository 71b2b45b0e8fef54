import type * as Api from '@weftwatch/domain/contracts/types';
import { awaitsFirstCount } from '@weftwatch/domain/counts';
import { countedEfficiencyPct, sumOutput } from '@weftwatch/domain/efficiency';
import { toIso } from '@weftwatch/domain/time';
import { partition } from 'es-toolkit';

import type { Context } from '../../db/context';
import { presentRun } from '../schedule/storedRuns';
import { loadTiles } from './loadTiles';

export const readFloor = async (context: Context): Promise<Api.Floor> => {
  const { run, tiles } = await loadTiles(context);
  const [retired, looms] = partition(tiles, (tile) => tile.retired);
  return {
    serverTime: toIso(context.now),
    shift: run ? presentRun(run) : null,
    efficiencyPct: countedEfficiencyPct(sumOutput(tiles)),
    uncountedLooms: run ? looms.filter(awaitsFirstCount).length : 0,
    looms,
    retired: sumOutput(retired),
  };
};
