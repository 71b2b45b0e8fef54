import { summarise } from '@weftwatch/domain/figures/summary';
import type { Totals } from '@weftwatch/domain/figures/totals';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { Refusal } from '@weftwatch/domain/refusal';
import { compact, sortBy, uniqBy } from 'es-toolkit';
import type { Attributes } from 'sequelize';

import type { Context } from '../../db/context';
import type { Member } from '../../db/models/Member';
import { RunFigure } from '../../db/models/RunFigure';
import { groupByLoom } from '../../db/rows';
import type { Credit } from '../../db/sql/read/figureSums';
import type { Table } from '../../http/downloads';
import { listMembers } from '../accounts/listMembers';
import { currentFigures, type Selection } from '../figures/selectFigures';
import { listLooms } from '../looms/listLooms';
import type { StoredRun } from '../schedule/storedRuns';
import { loadStyleNames } from '../settings/listStyles';
import { rankLooms } from './rankLooms';
import { NO_OPERATOR, readReport } from './readReport';
import type { SelectedReport } from './selectReport';

const summaryColumns = {
  picks: 'Picks',
  metres: 'Metres',
  efficiencyPct: 'Efficiency %',
  downtimeMinutes: 'Downtime minutes',
  idleMinutes: 'Idle minutes',
  stoppageCount: 'Stoppages',
};

// People's spreadsheets refer to these by their place, so a new one goes at the end.
const rowColumns = {
  date: 'Date',
  shiftName: 'Shift',
  code: 'Loom',
  hall: 'Hall',
  operator: 'Operator',
  email: 'E-mail',
  style: 'Style',
  ...summaryColumns,
  staffNumber: 'Staff number',
};

const numbers = {
  picks: '0',
  metres: '0.0',
  lostMetres: '0.0',
  efficiencyPct: '0.0',
  downtimeMinutes: '0.0',
  idleMinutes: '0.0',
  minutes: '0.0',
  stoppageCount: '0',
  count: '0',
};

const MOST_WORKBOOK_ROWS = 250_000;

type RowFigures = Totals & Credit & { loomId: string };

const cachedRowsOf = ({ operatorId, styleId, loomIds }: Selection, runId: number | number[]) => ({
  runId,
  ...(operatorId && { operatorId }),
  ...(styleId && { styleId }),
  ...(loomIds && { loomId: loomIds }),
});

const figuresOfRun = (
  context: Context,
  selection: Selection,
  run: StoredRun,
): Promise<RowFigures[]> =>
  run === selection.currentRun
    ? currentFigures(context, selection)
    : RunFigure.findAll({
        where: cachedRowsOf(selection, run.id),
        attributes: { exclude: ['reasonMs', 'reasonCounts', 'reasonLostPicks'] },
        raw: true,
      });

async function* rowsByRun(context: Context, { runs, selection }: SelectedReport) {
  const looms = await listLooms(context);
  const styleNames = await loadStyleNames(context);
  const members = new Map<string | null, Attributes<Member>>(
    (await listMembers(context)).map((member) => [member.userId, member]),
  );
  const keyOf = ({ operatorId, styleId }: Credit) => `${operatorId} ${styleId}`;

  for (const run of runs) {
    const figuresByLoom = groupByLoom(await figuresOfRun(context, selection, run));
    yield looms.flatMap(({ id, code, hall }) => {
      const ofLoom = figuresByLoom.get(id) ?? [];
      const rows = uniqBy(ofLoom, keyOf).map((first) => {
        const { name = NO_OPERATOR, email, staffNumber } = members.get(first.operatorId) ?? {};
        return {
          date: run.date,
          shiftName: run.shiftName,
          code,
          hall,
          operator: name,
          email,
          staffNumber,
          style: styleNames.get(first.styleId) ?? '',
          ...summarise(ofLoom.filter((row) => keyOf(row) === keyOf(first))),
        };
      });
      return sortBy(rows, ['operator', 'style']);
    });
  }
}

/** One row per date, shift, loom, operator and style, read a run at a time to keep memory level. */
export const reportRows = (context: Context, report: SelectedReport): Table => ({
  name: 'Rows',
  columns: rowColumns,
  numbers,
  batches: rowsByRun(context, report),
});

export const reportTables = async (
  context: Context,
  selected: SelectedReport,
): Promise<Table[]> => {
  const { selection } = selected;
  if (
    (await RunFigure.count({ where: cachedRowsOf(selection, selection.endedRunIds) })) >
    MOST_WORKBOOK_ROWS
  )
    throw new Refusal('too_many_rows');

  const report = await readReport(context, selected);
  const { looms } = await rankLooms(context, selected);
  const columns = { ...summaryColumns, lostMetres: 'Metres lost' };
  const hasStyles = report.styles.some(({ styleId }) => styleId);
  return compact<Omit<Table, 'numbers'> | false>([
    reportRows(context, selected),
    { name: 'Days', columns: { date: 'Date', ...columns }, batches: [report.days] },
    { name: 'Operators', columns: { name: 'Operator', ...columns }, batches: [report.operators] },
    {
      name: 'Looms',
      columns: { code: 'Loom', hall: 'Hall', ...columns },
      batches: [sortByCode(looms)],
    },
    hasStyles && {
      name: 'Styles',
      columns: { name: 'Style', ...columns },
      batches: [report.styles],
    },
    {
      name: 'Reasons',
      columns: { label: 'Reason', minutes: 'Downtime minutes', count: 'Stoppages' },
      batches: [report.reasons],
    },
  ]).map((table) => ({ ...table, numbers }));
};
