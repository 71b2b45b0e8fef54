import type * as Api from '@weftwatch/domain/contracts/types';
import { Refusal } from '@weftwatch/domain/refusal';

import { within, type Context } from '../../db/context';
import { lockFactory, lockLooms } from '../../db/locks';
import { Gateway } from '../../db/models/Gateway';
import { refuseIfFull } from '../../db/refuseIfFull';
import { readGateway } from '../../queries/gateways/listGateways';
import { hashSecret, newSecret } from '../../secrets';
import { publishResync } from '../notices/publish';
import { linkLooms } from './linkLooms';

export const addGateway = async (context: Context, name: string): Promise<Api.CreatedGateway> => {
  const { factory, now, transaction } = context;
  await refuseIfFull(context, 'gateways');
  // The prefix keeps a leading dash from being read as an option in a shell.
  const credential = `wwg_${newSecret()}`;
  const { id } = await Gateway.create(
    { factoryId: factory.id, name, secretHash: hashSecret(credential), createdAt: new Date(now) },
    { transaction },
  );
  await publishResync(context);
  return { ...(await readGateway(context, id)), credential };
};

export const editGateway = async (context: Context, id: string, change: Api.GatewayChange) => {
  await lockFactory(context, context.factory.id);
  const gateway = await readGateway(context, id);
  const { name, revoked, loomIds } = { ...gateway, ...change };
  // A credential is revoked because it may have leaked, so it never comes back.
  if (gateway.revoked && !revoked) throw new Refusal('gateway_revoked');

  const wanted = new Set(revoked ? [] : loomIds);
  const looms = await lockLooms(context, [...gateway.loomIds, ...wanted]);
  const leaving = looms.filter((loom) => !wanted.has(loom.id));
  const joining = looms.filter((loom) => loom.gatewayId !== id);
  await linkLooms(context, leaving, null);
  await linkLooms(context, joining, id);
  await Gateway.update({ name, revoked }, within(context, { id }));
  await publishResync(context);
  return readGateway(context, id);
};
