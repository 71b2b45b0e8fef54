import { Readable } from 'node:stream';

import type { ReportQuery } from '@weftwatch/domain/contracts/reports';
import type { Totals } from '@weftwatch/domain/figures/runFigures';
import { summarise } from '@weftwatch/domain/figures/summary';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { stringify } from 'csv-stringify/sync';

import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { currentFigures, ENDED_FIGURES, type Selection } from '../figures/selectFigures';
import { TOTALS } from '../figures/sums';
import type { StoredRun } from '../runs/storedRuns';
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
};

// A name that starts with "=" must stay a name in a spreadsheet.
const format = {
  columns,
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
};

/** The run under way has no cached rows, so its figures are handed to the same query. */
const CALCULATED_FIGURES = `json_to_recordset($rows) AS figures (
  loom_id uuid, operator_id uuid, beam_id uuid, picks float8, metres float8, capacity float8,
  downtime_ms integer, idle_ms integer, stoppage_count integer)`;

const calculatedRows = async (scope: Scope, selection: Selection) =>
  JSON.stringify(
    (await currentFigures(scope, selection)).map((row) => ({
      loom_id: row.loomId,
      operator_id: row.operatorId,
      beam_id: row.beamId,
      picks: row.picks,
      metres: row.metres,
      capacity: row.capacity,
      downtime_ms: row.downtimeMs,
      idle_ms: row.idleMs,
      stoppage_count: row.stoppageCount,
    })),
  );

const rowsOfRun = async (scope: Scope, selection: Selection, run: StoredRun) => {
  const isEnded = run !== selection.currentRun;
  const rows = await sql<Totals & { code: string }>(
    scope,
    `SELECT code, hall, coalesce(members.name, $noOperator) AS operator, email,
            coalesce(style, '') AS style, ${TOTALS}
     FROM ${isEnded ? ENDED_FIGURES : CALCULATED_FIGURES}
     JOIN looms ON looms.id = figures.loom_id
     LEFT JOIN members ON members.factory_id = looms.factory_id AND user_id = operator_id
     LEFT JOIN beams ON beams.id = beam_id
     GROUP BY code, hall, members.name, email, coalesce(style, '')
     ORDER BY operator, style`,
    {
      ...selection,
      endedRunIds: [run.id],
      rows: isEnded ? null : await calculatedRows(scope, selection),
      noOperator: NO_OPERATOR,
    },
  );
  return sortByCode(rows).map((row) => ({
    date: run.date,
    shiftName: run.shiftName,
    ...row,
    ...summarise([row]),
  }));
};

/** One row per date, shift, loom, operator and style, read a run at a time to keep memory level. */
export const exportCsv = async (scope: Scope, query: ReportQuery) => {
  const { runs, selection } = await selectReport(scope, query);
  async function* chunks() {
    // Without the byte order mark, Excel garbles names that are not in Latin letters.
    yield stringify([], { ...format, header: true, bom: true });
    for (const run of runs) yield stringify(await rowsOfRun(scope, selection, run), format);
  }
  return Readable.from(chunks(), { objectMode: false });
};
