import type { Member } from '@weftwatch/domain/contracts/members';
import type { NewCount } from '@weftwatch/domain/contracts/production';
import { dialStepOf, mostPicksIn } from '@weftwatch/domain/counts';
import { picksFromMetres } from '@weftwatch/domain/efficiency';
import { rateAt } from '@weftwatch/domain/figures/records';
import { canCountRun, canSupervise } from '@weftwatch/domain/permissions';
import { fieldRefusal, Refusal } from '@weftwatch/domain/refusal';
import { lengthOf } from '@weftwatch/domain/spans';
import { countLoom, refuseIfRetired } from '@weftwatch/domain/status/manualMoves';
import { clamp } from 'es-toolkit';

import { holdingsOfLoom } from '../assignments/loadHoldings';
import { lockLoom } from '../db/locks';
import type { LoomFields } from '../db/models/looms';
import type { Scope } from '../db/scope';
import { standInForGateway } from '../gateways/standInForGateway';
import { moveLooms } from '../history/saveHistories';
import { markEntryStale } from '../figures/markStale';
import { announce } from '../live/announce';
import { loadRates } from '../looms/loadRates';
import { runAt, runNamed, type StoredRun } from '../runs/storedRuns';
import type { Services } from '../services';
import { checkShiftsExist } from '../shifts/listShifts';
import { checkWriteTime, floorWrite } from '../writes/floorWrite';
import { notAhead } from '../writes/lockOwnLoom';
import { joinSeries } from './dialReadings';
import { presentEntry } from './presentEntries';

/** A count belongs to the run that contains its time, unless it names another. */
const countedRun = async (scope: Scope, { shiftId, date }: NewCount, at: number) => {
  if (shiftId) await checkShiftsExist(scope, [shiftId]);
  const run = shiftId && date ? await runNamed(scope, { shiftId, date }) : await runAt(scope, at);
  if (!run) throw new Refusal('no_shift_running');
  return run;
};

const amountOf = (input: NewCount, loom: LoomFields, run: StoredRun, picksPerMetre: number) => {
  const { reading } = input;
  const counterMultiplier = dialStepOf(loom);
  if (counterMultiplier) {
    if (reading === undefined) throw new Refusal('reading_required');
    // Its picks are worked out once it has its place among the other readings.
    return { reading, counterMultiplier, counterSeries: loom.counterSeries, picks: 0, metres: 0 };
  }
  if (reading !== undefined) throw new Refusal('reading_not_taken');

  const picks = input.picks ?? picksFromMetres(Number(input.metres), picksPerMetre);
  if (picks > mostPicksIn(lengthOf(run))) {
    throw fieldRefusal('count_too_high', input.metres ? 'metres' : 'picks');
  }
  return { picks, metres: input.metres ?? picks / picksPerMetre };
};

export const logProduction = (services: Services, member: Member, input: NewCount) =>
  floorWrite(services, member, { ...input, action: 'logProduction' }, async (scope, madeAt) => {
    const { db, transaction, now } = scope;
    const at = notAhead(scope, madeAt);
    const loom = await lockLoom(scope, input.loomId);
    const run = await countedRun(scope, input, at);
    if (!canCountRun(member, run, await holdingsOfLoom(scope, run, loom.id), at)) {
      throw new Refusal('not_your_loom');
    }

    const countedAt = clamp(at, run.startAt, run.endAt);
    checkWriteTime(scope, member, countedAt, 'date');
    if (loom.gatewayId) await standInForGateway(scope, member, loom, run, countedAt);

    const ratesOf = await loadRates(scope, [loom], countedAt);
    const { picksPerMetre } = rateAt(ratesOf(loom), countedAt);
    const entry = await db.ProductionEntry.create(
      {
        ...amountOf(input, loom, run, picksPerMetre),
        id: input.id,
        loomId: loom.id,
        runId: run.id,
        operatorId: canSupervise(member) ? null : member.userId,
        picksPerMetre,
        at: new Date(madeAt),
        countedAt: new Date(countedAt),
        enteredBy: member.userId,
        receivedAt: new Date(now),
      },
      { transaction },
    );
    if (input.reading !== undefined) {
      await joinSeries(scope, loom, entry, {
        counterReset: input.counterReset,
        runLength: lengthOf(run),
      });
    }

    const elapsed = { startAt: run.startAt, endAt: Math.min(run.endAt, now + 1) };
    await moveLooms(scope, [loom], run.startAt, (history) => {
      // Naming the run is how a retired loom's last picks are counted.
      refuseIfRetired(history, input.shiftId ? run.startAt : countedAt);
      // A baseline counts nothing, so it is no sign that the loom worked.
      return entry.baseline ? history : countLoom(history, elapsed);
    });
    await markEntryStale(scope, entry);
    await announce(scope, 'looms', [loom.id]);
    return presentEntry(scope, entry);
  });
