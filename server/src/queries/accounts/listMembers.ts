import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound } from '@weftwatch/domain/refusal';
import type { Attributes } from 'sequelize';

import { within, type Context } from '../../db/context';
import { Member } from '../../db/models/Member';

/** Removed members too. */
export const listMembers = (context: Context) =>
  Member.findAll({ ...within(context), order: ['name', 'staffNumber'], raw: true });

export const listOperators = (context: Context) =>
  Member.findAll({
    ...within(context, { role: 'operator', active: true }),
    order: ['name', 'staffNumber'],
    raw: true,
  });

/** It leaves out the PIN. */
export const presentMember = (member: Attributes<Member>): Api.Member => ({
  userId: member.userId,
  factoryId: member.factoryId,
  name: member.name,
  email: member.email,
  staffNumber: member.staffNumber,
  shownName: member.shownName,
  hasPin: !!member.pin,
  role: member.role,
  active: member.active,
  pushEnabled: member.pushEnabled,
  briefPush: member.briefPush,
  ownStopsPush: member.ownStopsPush,
  fitter: member.fitter,
  shiftIds: member.shiftIds,
  language: member.language,
});

export const readMembership = async (userId: string): Promise<Api.Membership> => {
  const member = await Member.findOne({
    where: { userId },
    include: 'factory',
    order: [['active', 'DESC']],
  });
  if (member?.active) return { member: presentMember(member), removedFrom: null };
  return { member: null, removedFrom: member?.factory?.name ?? null };
};

export const findMember = async (context: Context, userId: string) =>
  orNotFound(await Member.findOne(within(context, { userId })));
