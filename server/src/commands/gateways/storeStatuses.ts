import { randomUUID } from 'node:crypto';

import { applyStatuses } from '@weftwatch/domain/gateway/applyReadings';
import { applyChanges, combine, hasChanges } from '@weftwatch/domain/status/changes';
import { endFutureRecords, endPeriod } from '@weftwatch/domain/status/steps';

import type { Context } from '../../db/context';
import { selectFullHistories } from '../../db/sql/read/selectFullHistories';
import { historyOf } from '../../queries/looms/loadHistories';
import { updateAlerts } from '../alerts/updateAlerts';
import { saveChanges, type LoomChanges } from '../history/saveChanges';
import { publishLooms } from '../notices/publish';
import type { LoomReadings } from './lockReportingLooms';

/** Most readings say that a running loom still runs, and its history need not be loaded for that. */
const isStillRunning = ({ loom, at, readings }: LoomReadings) =>
  loom.status === 'running' &&
  loom.statusSince <= at &&
  loom.state.status === 'running' &&
  readings.every(({ status }) => status === 'running');

const decideChanges = (
  { loom: { id, status, statusSince, wokeAt, state }, at, readings }: LoomReadings,
  histories: Awaited<ReturnType<typeof selectFullHistories>>,
  now: number,
): LoomChanges => {
  const history = historyOf({ id, wokeAt: wokeAt === null ? null : new Date(wokeAt) }, histories);
  const mended = endFutureRecords(history, now);
  const present = applyChanges(history, mended);
  const changes = combine([
    mended,
    applyStatuses(present, readings, randomUUID, state),
    endPeriod(present, 'offline', now),
  ]);
  return { loom: { id, status, statusSince: new Date(statusSince) }, history, at, changes };
};

/** Starts and ends the stoppages that the readings report, and brings their looms back online. */
export const storeStatuses = async (context: Context, byLoom: LoomReadings[]) => {
  const mayChange = byLoom.filter((ofLoom) => !isStillRunning(ofLoom));
  if (mayChange.length === 0) return;
  // From the last "running" on, so that a stop which earlier readings began is included.
  const histories = await selectFullHistories(
    context,
    mayChange.map(({ loom, at }) => ({ loomId: loom.id, from: loom.state.runningAt ?? at })),
  );

  const updates = mayChange
    .map((ofLoom) => decideChanges(ofLoom, histories, context.now))
    .filter(({ changes }) => hasChanges(changes));

  await saveChanges(context, updates);
  await updateAlerts(context, updates);
  await publishLooms(
    context,
    updates.map(({ loom }) => loom.id),
  );
};
