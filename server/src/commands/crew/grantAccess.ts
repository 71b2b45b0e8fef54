import { worksLooms } from '@weftwatch/domain/permissions';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';

import { within, type MemberContext } from '../../db/context';
import { lock } from '../../db/locks';
import { AccessGrant } from '../../db/models/AccessGrant';
import { Member } from '../../db/models/Member';

/** Locks the operator who is to get a join code or a PIN, and notes who gave it. */
export const grantAccess = async (
  context: MemberContext,
  userId: string,
  kind: AccessGrant['kind'],
) => {
  const { factory, member, now, transaction } = context;
  const operator = orNotFound(await Member.findOne({ ...within(context, { userId }), lock }));
  if (!worksLooms(operator)) throw new Refusal('only_operators');
  await AccessGrant.create(
    { factoryId: factory.id, userId, kind, grantedBy: member.userId, at: new Date(now) },
    { transaction },
  );
  return operator;
};
