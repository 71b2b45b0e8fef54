import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound } from '@weftwatch/domain/refusal';

import type { Context } from '../../db/context';
import { lockFactory } from '../../db/locks';
import { Loom } from '../../db/models/Loom';
import { idsOf } from '../../db/rows';
import { knownHall } from '../../queries/looms/knownHall';
import { listLooms, presentLoom } from '../../queries/looms/listLooms';
import { linkLooms } from '../gateways/linkLooms';
import { publishLooms } from '../notices/publish';
import { setRetired } from './retireLooms';

export const addLooms = async (context: Context, input: Api.NewLooms) => {
  const { factory, now, transaction } = context;
  const { codes, gatewayId, ...settings } = input;
  await lockFactory(context, factory.id);
  const shared = {
    ...settings,
    factoryId: factory.id,
    hall: await knownHall(context, input.hall ?? ''),
    statusSince: new Date(now),
    createdAt: new Date(now),
  };
  const looms = await Loom.bulkCreate(
    codes.map((code) => ({ ...shared, code, status: 'idle' })),
    { transaction },
  );

  if (gatewayId) await linkLooms(context, looms, gatewayId);
  if (input.retired) await setRetired(context, looms, true);
  await publishLooms(context, idsOf(looms));
  return (await listLooms(context, { id: idsOf(looms) })).map(presentLoom);
};

export const addLoom = async (context: Context, { code, ...settings }: Api.NewLoom) =>
  orNotFound((await addLooms(context, { ...settings, codes: [code] })).at(0));
