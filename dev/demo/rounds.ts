import type { Alert } from '@weftwatch/domain/contracts/alerts';
import { orNotFound } from '@weftwatch/domain/refusal';
import type { Span } from '@weftwatch/domain/spans';
import { HOUR, MINUTE } from '@weftwatch/domain/time';

import { moveAlert } from '../../server/src/commands/alerts/moveAlert';
import { writeHandoverNote } from '../../server/src/commands/looms/writeHandoverNote';
import { raiseQualityIssue } from '../../server/src/commands/quality/raiseQualityIssue';
import { changeReason } from '../../server/src/commands/stoppages/changeReason';
import { listAlerts } from '../../server/src/queries/alerts/listAlerts';
import { listStoppages } from '../../server/src/queries/records/listStoppages';
import type { StoredRun } from '../../server/src/queries/schedule/storedRuns';
import { seededRandom } from '../simulator/random';
import { ticksIn } from '../simulator/ticks';
import { doChores, type Chore } from './chores';
import { defects } from './layout';
import { unlessRefused } from './mill';
import type { StaffedMill } from './roster';

// The crew is slow on purpose: it leaves things for whoever is trying the app.
export const EXPLAIN_AFTER = 4 * HOUR;
const ACKNOWLEDGE_AFTER = 30 * MINUTE;
const SETTLE_DEFECT_AFTER = 9 * HOUR;

const DEFECT_EVERY = 7 * HOUR;

const HANDOVER_NOTES = [
  'Lot 2291 keeps breaking. Watch A03 and B07.',
  'Humidity was low in Hall B after the break.',
  'Weft for the satin looms is at the store door.',
];

const leaveNote = (mill: StaffedMill, { shiftId, date }: StoredRun, at: number) => {
  const text = orNotFound(seededRandom('note', at).pick(HANDOVER_NOTES));
  return mill.write(
    mill.supervisor,
    at,
    { id: mill.idOf('note', at), shiftId, date, text },
    writeHandoverNote,
  );
};

const reportDefect = async (mill: StaffedMill, at: number) => {
  const random = seededRandom('defect', at);
  const loom = orNotFound(random.pick(mill.looms));
  const type = orNotFound(random.pick(mill.defectTypes));
  const issue = {
    id: mill.idOf('defect', at),
    loomId: loom.id,
    defectTypeId: type.id,
    metres: Math.round(random.between(2, 30)),
    note: defects.find(({ label }) => label === type.label)?.note,
  };
  await mill.write(mill.whoMinds(loom, at), at, issue, raiseQualityIssue);
};

const handleAlerts = async (mill: StaffedMill, now: number) => {
  const moveIfDue = async (alert: Alert, state: Alert['state'], after: number) => {
    const at = Date.parse(alert.createdAt) + after;
    if (at <= now)
      await mill.command(mill.supervisor, at, (context) => moveAlert(context, alert.id, state));
  };
  const { items } = await listAlerts({ ...mill.context, member: mill.supervisor }, {});
  for (const alert of items) {
    if (alert.state === 'open') await moveIfDue(alert, 'acknowledged', ACKNOWLEDGE_AFTER);
    if (alert.type === 'quality') await moveIfDue(alert, 'resolved', SETTLE_DEFECT_AFTER);
  }
};

const giveReasons = async (mill: StaffedMill, now: number) => {
  const { supervisor } = mill;
  const { items } = await listStoppages(
    { ...mill.context, member: supervisor },
    { unassigned: true },
  );
  for (const { id, loomId, startAt } of items) {
    const stop = mill.looms.find((loom) => loom.id === loomId)?.stateAt(Date.parse(startAt)).stop;
    if (!stop || stop.startAt > now - EXPLAIN_AFTER) continue;
    const reasonId = mill.reasonWithCode(stop.code).id;
    const change = { id: mill.idOf('reason', id), reasonId };
    await unlessRefused(
      mill.write(supervisor, now, change, (context) => changeReason(context, id, change)),
    );
  }
};

/** Operators find the odd defect. Once a minute the supervisor sees to what has waited long. */
export const doRounds = async (mill: StaffedMill, span: Span) => {
  const perform = (at: number) => reportDefect(mill, at);
  await doChores(span, [
    ...ticksIn(span, DEFECT_EVERY, 17 * MINUTE).map((at) => ({ at, perform })),
    ...mill.runs.map((run): Chore => ({
      at: run.endAt,
      perform: (at) => leaveNote(mill, run, at),
    })),
  ]);

  if (ticksIn(span, MINUTE).length === 0) return;
  await unlessRefused(handleAlerts(mill, span.endAt));
  await unlessRefused(giveReasons(mill, span.endAt));
};
