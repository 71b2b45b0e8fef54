import { randomUUID } from 'node:crypto';

import { applyStatuses } from '@weftwatch/domain/gateway/applyReadings';
import { andThen, combine, hasChanges } from '@weftwatch/domain/status/changes';
import { endFutureRecords, endPeriod } from '@weftwatch/domain/status/steps';

import type { Context } from '../../db/context';
import { selectFullHistories } from '../../db/sql/read/selectFullHistories';
import { historyOf } from '../../queries/looms/loadHistories';
import { updateAlerts } from '../alerts/updateAlerts';
import { saveChanges } from '../history/saveChanges';
import { publishLooms } from '../notices/publish';
import type { LoomReport } from './lockReportingLooms';

/** Most readings say that a running loom still runs, and its history need not be loaded for that. */
const isStillRunning = ({ loom, at, readings }: LoomReport) =>
  loom.status === 'running' &&
  loom.statusSince <= at &&
  loom.state.status === 'running' &&
  readings.every(({ status }) => status === 'running');

/** Starts and ends the stoppages that the readings report, and brings their looms back online. */
export const storeStatuses = async (context: Context, allReports: LoomReport[]) => {
  const reports = allReports.filter((report) => !isStillRunning(report));
  if (reports.length === 0) return;
  // From the last "running" on, so that a stop which earlier readings began is included.
  const histories = await selectFullHistories(
    context,
    reports.map(({ loom, at }) => ({ loomId: loom.id, from: loom.state.runningAt ?? at })),
  );

  const updates = reports
    .map(({ loom: { id, status, statusSince, wokeAt, state }, at, readings }) => {
      const loom = {
        id,
        status,
        statusSince: new Date(statusSince),
        wokeAt: wokeAt === null ? null : new Date(wokeAt),
      };
      const history = historyOf(loom, histories);
      const changes = andThen(history, endFutureRecords(history, context.now), (present) =>
        combine([
          applyStatuses(present, readings, randomUUID, state),
          endPeriod(present, 'offline', context.now),
        ]),
      );
      return { loom, history, at, changes };
    })
    .filter(({ changes }) => hasChanges(changes));

  await saveChanges(context, updates);
  await updateAlerts(context, updates);
  await publishLooms(
    context,
    updates.map(({ loom }) => loom.id),
  );
};
