import type * as Api from '@weftwatch/domain/contracts/types';
import type { reportEndpoints } from '@weftwatch/domain/endpoints/reports';

import { fillFigures, fillLatestFigures } from '../commands/figures/fillFigures';
import { confirmCheck } from '../commands/looms/confirmCheck';
import type { Context } from '../db/context';
import { findStaleRunIds } from '../db/sql/read/searches';
import { sendCsv, sendWorkbook } from '../http/downloads';
import { compareStyles } from '../queries/reports/compareStyles';
import { countToDo } from '../queries/reports/countToDo';
import { reportRows, reportTables } from '../queries/reports/exportTables';
import { listChecks } from '../queries/reports/listChecks';
import { listChoices } from '../queries/reports/listChoices';
import { listMissingCounts } from '../queries/reports/missingCounts';
import { rankLooms } from '../queries/reports/rankLooms';
import { readBrief, selectBrief } from '../queries/reports/readBrief';
import { readRepairs } from '../queries/reports/readRepairs';
import { readReport } from '../queries/reports/readReport';
import { selectReport, type SelectedReport } from '../queries/reports/selectReport';
import { command, inFactory, type Handlers, type MemberCall, type Respond } from './handlers';

/** A report reads cached figures, so those that it selects are brought up to date first. */
const withFreshFigures = <Result>(
  read: (context: Context, report: SelectedReport) => Promise<Result>,
) =>
  inFactory(async (context, { input }: MemberCall & { input: Api.ReportQuery }) => {
    const [report, staleRunIds] = await Promise.all([
      selectReport(context, input),
      findStaleRunIds(context, input),
    ]);
    if (staleRunIds.length > 0)
      await fillFigures(context, { ...input, loomIds: report.selection.loomIds ?? undefined });
    return read(context, report);
  });

export const reportRoutes: Handlers<typeof reportEndpoints> = {
  'GET /reports': withFreshFigures(readReport),
  'GET /reports/looms': withFreshFigures(rankLooms),
  'GET /reports/missing-counts': withFreshFigures(listMissingCounts),
  'GET /reports/styles': withFreshFigures(compareStyles),
  'GET /reports/export.csv': withFreshFigures(
    async (context, report): Promise<Respond> =>
      (response) =>
        sendCsv(response, report.fileName, reportRows(context, report)),
  ),
  'GET /reports/export.xlsx': withFreshFigures(async (context, report): Promise<Respond> => {
    const tables = await reportTables(context, report);
    return (response) => sendWorkbook(response, report.fileName, tables);
  }),
  'GET /reports/choices': inFactory((context, { input }) => listChoices(context, input)),

  'GET /reports/repairs': inFactory(async (context, { input }) =>
    readRepairs(context, await selectReport(context, input)),
  ),

  'GET /brief': inFactory(async (context, { input }) => {
    const { run, earlier } = await selectBrief(context, input);
    await fillFigures(context, {
      from: (earlier[0] ?? run).date,
      to: run.date,
      shiftId: run.shiftId,
    });
    await fillLatestFigures(context);
    return readBrief(context, { run, earlier });
  }),
  'GET /to-do': inFactory(async (context) => {
    await fillLatestFigures(context);
    return countToDo(context);
  }),

  'GET /checks': inFactory(async (context, { input }) => {
    await (input.to ? fillFigures(context, input) : fillLatestFigures(context));
    return listChecks(context, input);
  }),
  'POST /checks/confirm': command((context, { input }) => confirmCheck(context, input)),
};
