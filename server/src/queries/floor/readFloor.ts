import type * as Api from '@weftwatch/domain/contracts/types';
import { efficiencyPct, sumOutput } from '@weftwatch/domain/efficiency';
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
    efficiencyPct: efficiencyPct(sumOutput(tiles)),
    looms,
    retired: sumOutput(retired),
  };
};
