import type { VoidRequest } from '@weftwatch/domain/contracts/corrections';
import type { Member } from '@weftwatch/domain/contracts/members';
import { canSupervise, canVoidCount } from '@weftwatch/domain/permissions';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';

import { holdingsOfLoom } from '../assignments/loadHoldings';
import { lockLoom } from '../db/locks';
import type { ProductionEntryRow } from '../db/models/records';
import type { Scope } from '../db/scope';
import { markEntryStale } from '../figures/markStale';
import { announce } from '../live/announce';
import { runById } from '../runs/storedRuns';
import type { Services } from '../services';
import { floorWrite } from '../writes/floorWrite';
import { voidFields } from '../writes/trail';
import { leaveSeries } from './dialReadings';
import { presentEntry } from './presentEntries';

const mayVoid = async (scope: Scope, member: Member, entry: ProductionEntryRow, at: number) => {
  const run = await runById(scope, entry.runId);
  if (!run) return canSupervise(member);
  const holdings = await holdingsOfLoom(scope, run, entry.loomId);
  return canVoidCount(member, { enteredBy: entry.enteredBy, run }, holdings, at);
};

/** Voiding one that is already void succeeds, and the first note stands. */
export const voidCount = (services: Services, member: Member, id: string, input: VoidRequest) =>
  floorWrite(services, member, { ...input, action: 'voidCount' }, async (scope, at) => {
    const { db, transaction } = scope;
    const entry = orNotFound(await db.ProductionEntry.findByPk(id, { transaction }));
    // This also refuses another factory's entry.
    const loom = await lockLoom(scope, entry.loomId);
    if (!(await mayVoid(scope, member, entry, at))) throw new Refusal('not_your_count');

    await entry.reload({ transaction });
    if (!entry.voidedAt) {
      await entry.update(voidFields(member, input, at), { transaction });
      if (entry.reading !== null) await leaveSeries(scope, loom, entry);
      await markEntryStale(scope, entry);
      await announce(scope, 'looms', [loom.id]);
    }
    return presentEntry(scope, entry);
  });
