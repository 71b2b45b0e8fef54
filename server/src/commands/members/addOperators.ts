import { randomUUID } from 'node:crypto';

import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound } from '@weftwatch/domain/refusal';
import { compact, keyBy } from 'es-toolkit';

import { within, type Context } from '../../db/context';
import { lockFactory } from '../../db/locks';
import { Member } from '../../db/models/Member';
import { User } from '../../db/models/User';
import { refuseIfFull } from '../../db/refuseIfFull';
import { idsOf } from '../../db/rows';
import { presentMember } from '../../queries/accounts/listMembers';
import { publishResync } from '../notices/publish';
import { freeStaffNumbers, tellNamesakesApart } from './staffNumbers';

/** One whose id is already a member's is returned as they are. */
export const addOperators = async (context: Context, input: Api.NewOperator[]) => {
  const { factory, now, transaction } = context;
  await lockFactory(context, factory.id);
  const operators = input.map((operator) => ({ ...operator, id: operator.id ?? randomUUID() }));
  const findAll = () => Member.findAll(within(context, { userId: idsOf(operators) }));
  const known = await findAll();
  const added = operators.filter(({ id }) => !known.some(({ userId }) => userId === id));
  await refuseIfFull(context, 'members', added.length);
  const nextNumber = await freeStaffNumbers(
    context,
    compact(added.map(({ staffNumber }) => staffNumber)),
  );

  await User.bulkCreate(
    added.map(({ id, name }) => ({ id, name, createdAt: new Date(now) })),
    { transaction },
  );
  await Member.bulkCreate(
    added.map(({ id, name, language, staffNumber = nextNumber() }) => ({
      factoryId: factory.id,
      userId: id,
      name,
      shownName: name,
      staffNumber,
      language,
      role: 'operator',
    })),
    { transaction },
  );
  await tellNamesakesApart(context);
  await publishResync(context);

  const members = keyBy(await findAll(), ({ userId }) => userId);
  return operators.map(({ id }) => presentMember(orNotFound(members[id])));
};

export const addOperator = async (context: Context, input: Api.NewOperator) =>
  orNotFound((await addOperators(context, [input])).at(0));
