import type { LoomChange } from '@weftwatch/domain/contracts/looms';
import type { Member } from '@weftwatch/domain/contracts/members';
import { bringBackLoom, retireLoom } from '@weftwatch/domain/status/manualMoves';

import { lockFactory, lockLoom } from '../db/locks';
import type { LoomFields } from '../db/models/looms';
import { within, type Scope } from '../db/scope';
import { linkLooms } from '../gateways/linkLooms';
import { restartSignals } from '../gateways/signals';
import { moveLooms } from '../history/saveHistories';
import { announce } from '../live/announce';
import { startNewSeries } from '../production/dialReadings';
import { inFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { knownHall } from './knownHall';
import { findLoom } from './listLooms';

/** A change applies from this moment, so the time before it keeps the old rate. */
const keepPastRate = ({ db, transaction, now }: Scope, loom: LoomFields) => {
  const { id: loomId, ratedPicksPerMin, picksPerMetre } = loom;
  return db.PastRate.bulkCreate(
    [{ loomId, endAt: new Date(now), ratedPicksPerMin, picksPerMetre }],
    { transaction, ignoreDuplicates: true },
  );
};

export const editLoom = (services: Services, member: Member, id: string, change: LoomChange) =>
  inFactory(services, member, async (scope) => {
    const { now } = scope;
    await lockFactory(scope, member.factoryId);
    const loom = await lockLoom(scope, id);
    const next = { ...loom, ...change };
    const changes = (field: keyof LoomChange) => next[field] !== loom[field];

    if (changes('ratedPicksPerMin') || changes('picksPerMetre')) await keepPastRate(scope, loom);
    if (changes('counterMultiplier')) await startNewSeries(scope, [id]);
    if (changes('gatewayId')) await linkLooms(scope, [loom], next.gatewayId);
    if (changes('retired')) {
      const move = next.retired ? retireLoom : bringBackLoom;
      await moveLooms(scope, [loom], now, (history) => move(history, now));
      if (next.gatewayId) await restartSignals(scope, [id]);
    }

    const hall = await knownHall(scope, next.hall, id);
    await scope.db.Loom.update({ ...change, hall }, within(scope, { id }));
    await announce(scope, 'looms', [id]);
    return findLoom(scope, id);
  });
