import type * as Api from '@weftwatch/domain/contracts/types';
import { PAGE_SIZE } from '@weftwatch/domain/limits';
import { canSupervise } from '@weftwatch/domain/permissions';
import { Refusal } from '@weftwatch/domain/refusal';

import { within, type MemberContext } from '../../db/context';
import { AccessGrant } from '../../db/models/AccessGrant';
import { findMember } from '../accounts/listMembers';
import { loadNames, presentPerson } from '../accounts/loadNames';

/** The latest, newest first. */
export const listAccessGrants = async (context: MemberContext, userId: string) => {
  const { member } = context;
  await findMember(context, userId);
  if (!canSupervise(member) && userId !== member.userId) throw new Refusal('not_allowed');

  const grants = await AccessGrant.findAll({
    ...within(context, { userId }),
    order: [['at', 'DESC']],
    limit: PAGE_SIZE,
  });
  const names = await loadNames(
    context,
    grants.map(({ grantedBy }) => grantedBy),
  );
  return grants.map(({ id, kind, grantedBy, at }): Api.AccessGrant => ({
    id,
    kind,
    by: presentPerson(names, grantedBy),
    at: at.toISOString(),
  }));
};
