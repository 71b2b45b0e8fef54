import type { Member } from '@weftwatch/domain/contracts/members';
import type { NewDayOff } from '@weftwatch/domain/contracts/shifts';
import { fieldRefusal, orNotFound } from '@weftwatch/domain/refusal';
import { Op } from 'sequelize';

import { idsOf } from '../db/byLoom';
import { within, type Scope } from '../db/scope';
import { sql } from '../db/sql';
import { forgetRuns, markRunsStale } from '../figures/markStale';
import { changeSchedule } from '../runs/changeSchedule';
import { openRuns } from '../runs/storeDueRuns';
import type { Services } from '../services';

const flagRuns = async (scope: Scope, date: string, dayOff: boolean) => {
  const { Run } = scope.db;
  const [, runs] = await Run.update({ dayOff }, { ...within(scope, { date }), returning: true });

  // A stoppage counts in the first run that it overlaps, which may now be another.
  const next = await Run.findOne({
    ...within(scope, { date: { [Op.gt]: date }, dayOff: false }),
    order: ['startAt'],
  });
  if (next) await markRunsStale(scope, [next.id]);
  return idsOf(runs);
};

const hasPicks = async (scope: Scope, runIds: number[]) => {
  const found = await sql(
    scope,
    `SELECT 1 FROM production_entries
     WHERE run_id = ANY($runIds) AND picks > 0 AND voided_at IS NULL
     UNION ALL SELECT 1 FROM gateway_buckets WHERE run_id = ANY($runIds)
     LIMIT 1`,
    { runIds },
  );
  return found.length > 0;
};

export const markDayOff = (services: Services, member: Member, { date, label }: NewDayOff) =>
  changeSchedule(services, member, async (scope) => {
    const { db, transaction } = scope;
    const runIds = await flagRuns(scope, date, true);
    if (await hasPicks(scope, runIds)) throw fieldRefusal('day_has_counts', 'date');
    await forgetRuns(scope, runIds);

    const known = await db.DayOff.findOne(within(scope, { date }));
    if (known) return known.update({ label }, { transaction });
    return db.DayOff.create({ factoryId: member.factoryId, date, label }, { transaction });
  });

export const undoDayOff = (services: Services, member: Member, id: string) =>
  changeSchedule(services, member, async (scope) => {
    const dayOff = orNotFound(await scope.db.DayOff.findOne(within(scope, { id })));
    await dayOff.destroy({ transaction: scope.transaction });
    await openRuns(scope, await flagRuns(scope, dayOff.date, false));
  });
