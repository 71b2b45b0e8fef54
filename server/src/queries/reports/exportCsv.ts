import { Readable } from 'node:stream';

import type * as Api from '@weftwatch/domain/contracts/types';
import { summarise } from '@weftwatch/domain/figures/summary';
import type { Totals } from '@weftwatch/domain/figures/totals';
import { stringify } from 'csv-stringify/sync';
import { sortBy, uniqBy } from 'es-toolkit';
import type { Attributes } from 'sequelize';

import type { Context } from '../../db/context';
import { Beam } from '../../db/models/Beam';
import type { Member } from '../../db/models/Member';
import { RunFigure } from '../../db/models/RunFigure';
import { groupByLoom, idsOf } from '../../db/rows';
import { listMembers } from '../accounts/listMembers';
import type { FigureRow } from '../figures/calculateRows';
import { currentFigures, type Selection } from '../figures/selectFigures';
import { listLooms } from '../looms/listLooms';
import type { StoredRun } from '../schedule/storedRuns';
import { NO_OPERATOR } from './readReport';
import { selectReport } from './selectReport';

const columns = {
  date: 'Date',
  shiftName: 'Shift',
  code: 'Loom',
  hall: 'Hall',
  operator: 'Operator',
  email: 'E-mail',
  style: 'Style',
  picks: 'Picks',
  metres: 'Metres',
  efficiencyPct: 'Efficiency %',
  downtimeMinutes: 'Downtime minutes',
  idleMinutes: 'Idle minutes',
  stoppageCount: 'Stoppages',
  staffNumber: 'Staff number',
};

// A name that starts with "=" must stay a name in a spreadsheet.
const format = {
  columns,
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
};

type CsvFigures = Totals & Pick<FigureRow, 'loomId' | 'operatorId' | 'beamId'>;

const figuresOfRun = (context: Context, selection: Selection, run: StoredRun) => {
  if (run === selection.currentRun) return currentFigures(context, selection);
  const { operatorId } = selection;
  return RunFigure.findAll({
    where: { runId: run.id, ...(operatorId && { operatorId }) },
    attributes: { exclude: ['reasonMs', 'reasonCounts', 'reasonLostPicks'] },
    raw: true,
  });
};

/** What the ids in a row of figures stand for. */
const loadLabels = async (context: Context) => {
  const looms = await listLooms(context);
  const beams = await Beam.findAll({
    where: { loomId: idsOf(looms) },
    attributes: ['id', 'style'],
    raw: true,
  });
  const members = await listMembers(context);
  return {
    looms,
    styles: new Map<string | null, string>(beams.map(({ id, style }) => [id, style])),
    members: new Map<string | null, Attributes<Member>>(
      members.map((member) => [member.userId, member]),
    ),
  };
};

const rowsOfRun = (
  run: StoredRun,
  figures: CsvFigures[],
  { looms, styles, members }: Awaited<ReturnType<typeof loadLabels>>,
) => {
  const figuresByLoom = groupByLoom(figures);
  return looms.flatMap(({ id, code, hall }) => {
    const ofLoom = figuresByLoom.get(id) ?? [];
    const keyOf = ({ operatorId, beamId }: CsvFigures) =>
      `${operatorId} ${styles.get(beamId) ?? ''}`;
    const rows = uniqBy(ofLoom, keyOf).map((first) => ({
      date: run.date,
      shiftName: run.shiftName,
      code,
      hall,
      operator: members.get(first.operatorId)?.name ?? NO_OPERATOR,
      email: members.get(first.operatorId)?.email,
      staffNumber: members.get(first.operatorId)?.staffNumber,
      style: styles.get(first.beamId) ?? '',
      ...summarise(ofLoom.filter((row) => keyOf(row) === keyOf(first))),
    }));
    return sortBy(rows, ['operator', 'style']);
  });
};

/** One row per date, shift, loom, operator and style, read a run at a time to keep memory level. */
export const exportCsv = async (context: Context, query: Api.ReportQuery) => {
  const { runs, selection } = await selectReport(context, query);
  const labels = await loadLabels(context);
  async function* chunks() {
    // Without the byte order mark, Excel garbles names that are not in Latin letters.
    yield stringify([], { ...format, header: true, bom: true });
    for (const run of runs) {
      const figures = await figuresOfRun(context, selection, run);
      yield stringify(rowsOfRun(run, figures, labels), format);
    }
  }
  return Readable.from(chunks(), { objectMode: false });
};
