import type { CreatedGateway, GatewayChange } from '@weftwatch/domain/contracts/gateways';
import type { Member } from '@weftwatch/domain/contracts/members';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';

import { lockLooms } from '../db/locks';
import { within, type Scope } from '../db/scope';
import { changeSettings } from '../factory/changeSettings';
import { hashSecret, newSecret } from '../secrets';
import type { Services } from '../services';
import { linkLooms } from './linkLooms';
import { listGateways } from './listGateways';

const readGateway = async (scope: Scope, id: string) =>
  orNotFound((await listGateways(scope, { id })).at(0));

export const addGateway = (services: Services, member: Member, name: string) =>
  changeSettings<CreatedGateway>(services, member, async (scope) => {
    // The prefix keeps a leading dash from being read as an option in a shell.
    const credential = `wwg_${newSecret()}`;
    const { id } = await scope.db.Gateway.create(
      {
        factoryId: member.factoryId,
        name,
        secretHash: hashSecret(credential),
        createdAt: new Date(scope.now),
      },
      { transaction: scope.transaction },
    );
    return { ...(await readGateway(scope, id)), credential };
  });

export const editGateway = (
  services: Services,
  member: Member,
  id: string,
  change: GatewayChange,
) =>
  changeSettings(services, member, async (scope) => {
    const gateway = await readGateway(scope, id);
    const { name, revoked, loomIds } = { ...gateway, ...change };
    // A credential is revoked because it may have leaked, so it never comes back.
    if (gateway.revoked && !revoked) throw new Refusal('gateway_revoked');

    const wanted = new Set(revoked ? [] : loomIds);
    const looms = await lockLooms(scope, [...gateway.loomIds, ...wanted]);
    await linkLooms(
      scope,
      looms.filter((loom) => !wanted.has(loom.id)),
      null,
    );
    await linkLooms(
      scope,
      looms.filter((loom) => loom.gatewayId !== id),
      id,
    );
    await scope.db.Gateway.update({ name, revoked }, within(scope, { id }));
    return readGateway(scope, id);
  });
