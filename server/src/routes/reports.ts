import { pipeline } from 'node:stream/promises';

import type * as Api from '@weftwatch/domain/contracts/types';
import type { reportEndpoints } from '@weftwatch/domain/endpoints/reports';
import { MAX_RANGE_DAYS } from '@weftwatch/domain/limits';
import { dateAt } from '@weftwatch/domain/schedule/zones';
import { addToDate } from '@weftwatch/domain/time';

import { fillFigures } from '../commands/figures/fillFigures';
import { confirmCheck } from '../commands/looms/confirmCheck';
import type { Context } from '../db/context';
import { exportCsv } from '../queries/reports/exportCsv';
import { listChecks } from '../queries/reports/listChecks';
import { listChoices } from '../queries/reports/listChoices';
import { listMissingCounts } from '../queries/reports/missingCounts';
import { rankLooms } from '../queries/reports/rankLooms';
import { readReport } from '../queries/reports/readReport';
import { command, inFactory, type Handlers, type MemberCall, type Respond } from './handlers';

/** A report reads cached figures, so those of its dates are brought up to date first. */
const withFreshFigures = <Result>(
  read: (context: Context, query: Api.ReportQuery) => Promise<Result>,
) =>
  inFactory(async (context, { input }: MemberCall & { input: Api.ReportQuery }) => {
    await fillFigures(context, input);
    return read(context, input);
  });

const downloadCsv = async (context: Context, query: Api.ReportQuery): Promise<Respond> => {
  const csv = await exportCsv(context, query);
  return (response) =>
    pipeline(csv, response.attachment(`weftwatch-${query.from}-${query.to}.csv`));
};

export const reportRoutes: Handlers<typeof reportEndpoints> = {
  'GET /reports': withFreshFigures(readReport),
  'GET /reports/looms': withFreshFigures(rankLooms),
  'GET /reports/missing-counts': withFreshFigures(listMissingCounts),
  'GET /reports/export.csv': withFreshFigures(downloadCsv),
  'GET /reports/choices': inFactory((context, { input }) => listChoices(context, input)),

  'GET /checks': inFactory(async (context, { input }) => {
    const today = dateAt(context.factory.timeZone, context.now);
    await fillFigures(context, { from: addToDate(today, -MAX_RANGE_DAYS - 1), to: today });
    return listChecks(context, input.cursor);
  }),
  'POST /checks/confirm': command((context, { input }) => confirmCheck(context, input)),
};
