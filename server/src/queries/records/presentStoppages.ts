import type * as Api from '@weftwatch/domain/contracts/types';
import { assignedOperatorAt } from '@weftwatch/domain/operatorPeriods';
import { orNotFound } from '@weftwatch/domain/refusal';
import { covers, spanAt } from '@weftwatch/domain/spans';
import { ownTimeOf, type StoppageSpan } from '@weftwatch/domain/status/history';
import { groupBy, uniq } from 'es-toolkit';
import { Op, type Attributes, type FindOptions } from 'sequelize';

import { within, type Context } from '../../db/context';
import type { Repair } from '../../db/models/Repair';
import { Stoppage } from '../../db/models/Stoppage';
import { idsOf, included, spanOf } from '../../db/rows';
import { findCoveringStoppages } from '../../db/sql/read/searches';
import { loadNames, presentPerson, type Names } from '../accounts/loadNames';
import { loadAssignments } from '../schedule/loadAssignments';
import { runsContaining } from '../schedule/storedRuns';
import { presentAudit } from './presentAudit';

/** Stoppages with the associations that are needed to present them. */
export const loadStoppages = (options: FindOptions<Attributes<Stoppage>>) =>
  Stoppage.findAll({
    ...options,
    include: [
      { association: 'loom', attributes: ['code'] },
      { association: 'reason', attributes: ['label'] },
      'repair',
      'repairOfExplanation',
    ],
  });

const presentRepair = (
  { takenBy, takenAt, repairedBy, repairedAt, note, part }: Repair,
  names: Names,
) => {
  const deed = (by: string | null, at: Date | null) =>
    by && at ? { by: presentPerson(names, by), at: at.toISOString() } : null;
  return { taken: deed(takenBy, takenAt), repaired: deed(repairedBy, repairedAt), note, part };
};

/** A gateway's stop is listed for the person's stop inside it, and so shows that one's repair. */
const repairOf = ({ repair, repairOfExplanation }: Stoppage) => repair ?? repairOfExplanation;

const loadCovering = async (context: Context, rows: readonly Stoppage[]) =>
  groupBy(await findCoveringStoppages(context, idsOf(rows)), ({ coveredId }) => coveredId);

type Covering = Awaited<ReturnType<typeof loadCovering>>;

/** A person's stop inside one that a gateway reported is the same stop, and is listed as that one. */
const isListed = (row: Stoppage, covering: Covering) =>
  !covering[row.id]?.some(({ explainedBy }) => explainedBy === row.id);

const isCovered = (row: Stoppage, covering: Covering) => {
  const own = { id: row.id, reasonId: row.reasonId, breakdownAt: null, ...spanOf(row) };
  const isItsTwin = (other: StoppageSpan) => other.id === row.explainedBy && covers(own, other);
  const others = (covering[row.id] ?? []).filter((other) => !isItsTwin(other));
  return !ownTimeOf([own, ...others]).some(({ id }) => id === row.id);
};

/** The shift and operator are those of the stoppage's start, by the schedule as it is now. */
const presentStoppages = async (
  context: Context,
  rows: readonly Stoppage[],
  covering: Covering,
) => {
  const names = await loadNames(
    context,
    rows.flatMap((row) => [
      row.enteredBy,
      row.voidedBy,
      repairOf(row)?.takenBy,
      repairOf(row)?.repairedBy,
    ]),
  );
  const runs = await runsContaining(
    context,
    rows.map((row) => row.startAt.getTime()),
  );
  const assignments = await loadAssignments(context, runs, uniq(rows.map((row) => row.loomId)));

  return rows.map((row): Api.Stoppage => {
    const startAt = row.startAt.getTime();
    const run = spanAt(runs, startAt);
    const repair = repairOf(row);

    return {
      id: row.id,
      loomId: row.loomId,
      loomCode: included(row.loom).code,
      shiftId: run?.shiftId ?? null,
      operatorId: assignedOperatorAt(runs, assignments.get(row.loomId), startAt),
      kind: row.breakdownAt ? 'breakdown' : 'stop',
      reasonId: row.reasonId,
      reasonLabel: row.reason?.label ?? null,
      note: row.note,
      startAt: row.startAt.toISOString(),
      endAt: row.endAt?.toISOString() ?? null,
      source: row.enteredBy ? 'manual' : 'gateway',
      floorStopId: row.floorStopId,
      breakdownAt: row.breakdownAt?.toISOString() ?? null,
      endGuessed: row.endedBy === 'guess',
      covered: isCovered(row, covering),
      repair: repair ? presentRepair(repair, names) : null,
      ...presentAudit(row, row.startAt, names),
    };
  });
};

export const presentStoppageList = async (context: Context, rows: readonly Stoppage[]) => {
  const covering = await loadCovering(context, rows);
  return presentStoppages(
    context,
    rows.filter((row) => isListed(row, covering)),
    covering,
  );
};

export const findStoppage = async (context: Context, id: string) =>
  orNotFound(await Stoppage.findOne(within(context, { id })));

/** A write that waited on a phone may name a stoppage that has been corrected since. */
export const findLatestVersion = async (context: Context, id: string): Promise<Stoppage> => {
  const stoppage = await findStoppage(context, id);
  const replacement =
    stoppage.replacedBy &&
    (await Stoppage.findOne(
      within(context, {
        loomId: stoppage.loomId,
        [Op.or]: [{ id: stoppage.replacedBy }, { floorStopId: stoppage.replacedBy }],
      }),
    ));
  return replacement ? findLatestVersion(context, replacement.id) : stoppage;
};

export const readStoppage = async (context: Context, id: string) => {
  const rows = await loadStoppages(within(context, { id }));
  const [stoppage] = await presentStoppages(context, rows, await loadCovering(context, rows));
  return orNotFound(stoppage);
};
