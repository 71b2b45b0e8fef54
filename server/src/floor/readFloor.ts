import type { Floor } from '@weftwatch/domain/contracts/floor';
import { efficiencyPct, sumOutput } from '@weftwatch/domain/efficiency';
import { toIso } from '@weftwatch/domain/time';
import { partition } from 'es-toolkit';

import type { Scope } from '../db/scope';
import { presentRun } from '../runs/storedRuns';
import { loadTiles } from './loadTiles';

export const readFloor = async (scope: Scope): Promise<Floor> => {
  const { run, tiles } = await loadTiles(scope);
  const [retired, looms] = partition(tiles, (tile) => tile.retired);
  return {
    serverTime: toIso(scope.now),
    shift: run ? presentRun(run) : null,
    efficiencyPct: efficiencyPct(sumOutput(tiles)),
    looms,
    retired: sumOutput(retired),
  };
};
