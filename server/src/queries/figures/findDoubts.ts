import { doubtsOf } from '@weftwatch/domain/figures/doubts';
import type { RunFigures } from '@weftwatch/domain/figures/runFigures';
import { sumTotals } from '@weftwatch/domain/figures/totals';
import { operatorAt } from '@weftwatch/domain/operatorPeriods';
import { setupAt } from '@weftwatch/domain/setups';
import { col, fn, type Attributes, type WhereOptions } from 'sequelize';

import type { Context } from '../../db/context';
import { Confirmation } from '../../db/models/Confirmation';
import { RunDoubt } from '../../db/models/RunDoubt';
import { groupByLoom } from '../../db/rows';
import type { StoredRun } from '../schedule/storedRuns';
import type { LoomRun } from './loadRunRecords';

export const loadConfirmations = async ({ transaction }: Context, run: StoredRun) =>
  groupByLoom(await Confirmation.findAll({ where: { runId: run.id }, raw: true, transaction }));

/** The doubts about one loom in one run, less those that someone has said are unfounded. */
export const openDoubtsOf = (
  figures: RunFigures,
  records: LoomRun,
  confirmations: Map<string, Confirmation[]>,
  now: number,
): Attributes<RunDoubt>[] => {
  const { run, loomId, operatorPeriods } = records;
  const { picks, capacity } = sumTotals(figures.rows);
  const confirmed = (confirmations.get(loomId) ?? []).filter(
    (confirmation) => confirmation.picks === picks,
  );
  return doubtsOf(run, records, figures, now)
    .filter((doubt) => !confirmed.some(({ kind }) => kind === doubt.kind))
    .map(({ kind, startAt, endAt }) => ({
      runId: run.id,
      loomId,
      kind,
      startAt: new Date(startAt),
      endAt: new Date(endAt),
      operatorId: operatorAt(run, operatorPeriods, endAt),
      styleId: setupAt(records.setups, endAt - 1).styleId,
      picks,
      capacity,
    }));
};

/** Cached doubts with their loom and run: the latest run first, and in it by loom code. */
export const loadRunDoubts = (
  where: WhereOptions<RunDoubt>,
  page: { limit: number; offset?: number },
) =>
  RunDoubt.findAll({
    where,
    include: [
      { association: 'loom', attributes: ['code', 'hall'] },
      { association: 'run', include: ['shift'] },
    ],
    order: [
      ['run', 'endAt', 'DESC'],
      fn('length', col('loom.code')),
      ['loom', 'code', 'ASC'],
      'kind',
    ],
    ...page,
    raw: true,
    nest: true,
  });
