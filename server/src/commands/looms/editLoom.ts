import { randomUUID } from 'node:crypto';

import type * as Api from '@weftwatch/domain/contracts/types';
import { pick } from 'es-toolkit';

import { within, type Context, type MemberContext } from '../../db/context';
import { lockFactory, lockLoom } from '../../db/locks';
import { Loom, type LoomRow } from '../../db/models/Loom';
import { knownHall } from '../../queries/looms/knownHall';
import { findLoom, presentLoom } from '../../queries/looms/listLooms';
import { startNewSeries } from '../counts/dialReadings';
import { linkLooms, restartGatewayStates } from '../gateways/linkLooms';
import { publishLooms } from '../notices/publish';
import { addSetups } from '../styles/storeSetups';
import { renameHall } from './renameHall';
import { setRetired } from './retireLooms';

/** Halls ignore letter case, so mending the case on one loom mends it for its whole hall. */
const respellHall = async (context: Context, { hall }: LoomRow, name: string) => {
  if (name !== hall && (await knownHall(context, name)) === hall)
    await renameHall(context, { hall, name });
};

export const editLoom = async (context: MemberContext, id: string, change: Api.LoomChange) => {
  await lockFactory(context, context.factory.id);
  if (change.hall) await respellHall(context, await findLoom(context, id), change.hall);
  const loom = await lockLoom(context, id);
  const next = { ...loom, ...change };
  const changes = (field: keyof Api.LoomChange) => next[field] !== loom[field];

  const setupFields = (['ratedPicksPerMin', 'picksPerMetre'] as const).filter(changes);
  if (setupFields.length > 0) {
    await addSetups(context, [loom], {
      id: randomUUID(),
      source: 'loomEdit',
      at: context.now,
      ...pick(next, setupFields),
    });
  }
  if (changes('counterMultiplier')) await startNewSeries(context, [id]);
  if (changes('gatewayId')) await linkLooms(context, [loom], next.gatewayId);
  if (changes('retired')) {
    await setRetired(context, [loom], next.retired);
    if (next.gatewayId) await restartGatewayStates(context, [id]);
  }

  const hall = await knownHall(context, next.hall);
  await Loom.update({ ...change, hall }, within(context, { id }));
  await publishLooms(context, [id]);
  return presentLoom(await findLoom(context, id));
};
