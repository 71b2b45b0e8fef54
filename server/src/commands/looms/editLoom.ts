import type * as Api from '@weftwatch/domain/contracts/types';

import { within, type Context } from '../../db/context';
import { lockFactory, lockLoom } from '../../db/locks';
import { Loom, type LoomRow } from '../../db/models/Loom';
import { PastRate } from '../../db/models/PastRate';
import { knownHall } from '../../queries/looms/knownHall';
import { findLoom, presentLoom } from '../../queries/looms/listLooms';
import { startNewSeries } from '../counts/dialReadings';
import { linkLooms, restartGatewayStates } from '../gateways/linkLooms';
import { publishLooms } from '../notices/publish';
import { renameHall } from './renameHall';
import { setRetired } from './retireLooms';

/** A change applies from this moment, so the time before it keeps the old rate. */
const keepPastRate = ({ transaction, now }: Context, loom: LoomRow) => {
  const { id: loomId, ratedPicksPerMin, picksPerMetre } = loom;
  return PastRate.bulkCreate([{ loomId, endAt: new Date(now), ratedPicksPerMin, picksPerMetre }], {
    transaction,
    ignoreDuplicates: true,
  });
};

export const editLoom = async (context: Context, id: string, change: Api.LoomChange) => {
  await lockFactory(context, context.factory.id);
  const loom = await lockLoom(context, id);
  const next = { ...loom, ...change };
  const changes = (field: keyof Api.LoomChange) => next[field] !== loom[field];

  if (changes('ratedPicksPerMin') || changes('picksPerMetre')) await keepPastRate(context, loom);
  if (changes('counterMultiplier')) await startNewSeries(context, [id]);
  if (changes('gatewayId')) await linkLooms(context, [loom], next.gatewayId);
  if (changes('retired')) {
    await setRetired(context, [loom], next.retired);
    if (next.gatewayId) await restartGatewayStates(context, [id]);
  }

  // Halls ignore letter case, so mending the case on one loom mends it for its whole hall.
  if (changes('hall') && (await knownHall(context, next.hall)) === loom.hall) {
    await renameHall(context, { hall: loom.hall, name: next.hall });
  }
  const hall = await knownHall(context, next.hall);
  await Loom.update({ ...change, hall }, within(context, { id }));
  await publishLooms(context, [id]);
  return presentLoom(await findLoom(context, id));
};
