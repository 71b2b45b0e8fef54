import type { NewLooms } from '@weftwatch/domain/contracts/looms';
import type { Member } from '@weftwatch/domain/contracts/members';
import { retireLoom } from '@weftwatch/domain/status/manualMoves';

import { idsOf } from '../db/byLoom';
import { linkLooms } from '../gateways/linkLooms';
import { moveLooms } from '../history/saveHistories';
import { announce } from '../live/announce';
import { lockFactory } from '../db/locks';
import { inFactory } from '../runs/inFactory';
import type { Services } from '../services';
import { knownHall } from './knownHall';
import { listLooms } from './listLooms';

export const addLooms = (services: Services, member: Member, input: NewLooms) =>
  inFactory(services, member, async (scope) => {
    const { db, transaction, now } = scope;
    const { codes, gatewayId, ...settings } = input;
    await lockFactory(scope, member.factoryId);
    const shared = {
      ...settings,
      factoryId: member.factoryId,
      hall: await knownHall(scope, input.hall ?? ''),
      statusSince: new Date(now),
      createdAt: new Date(now),
    };
    const looms = await db.Loom.bulkCreate(
      codes.map((code) => ({ ...shared, code, status: 'idle' })),
      { transaction },
    );

    if (gatewayId) await linkLooms(scope, looms, gatewayId);
    if (input.retired) await moveLooms(scope, looms, now, (history) => retireLoom(history, now));
    await announce(scope, 'looms', idsOf(looms));
    return listLooms(scope, { id: idsOf(looms) });
  });
