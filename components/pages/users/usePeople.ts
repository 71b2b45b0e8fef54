import type { Invite } from '@weftwatch/domain/contracts/accounts';
import type { Member } from '@weftwatch/domain/contracts/members';

import type { Query } from '@/components/layout/Fetched';

import { useInvitesQuery, useMembersQuery } from './services/api';

export type MemberOrInvite = (Member & { id: string }) | Invite;

export const isMember = (person: MemberOrInvite) => 'staffNumber' in person;

/** Pending invites, then members, as one list. */
export const usePeople = (): Query<MemberOrInvite[]> => {
  const members = useMembersQuery();
  const invites = useInvitesQuery();
  return {
    currentData: members.data &&
      invites.data && [
        ...invites.data,
        ...members.data.map((member) => ({ ...member, id: member.userId })),
      ],
    error: members.error ?? invites.error,
    fulfilledTimeStamp: members.fulfilledTimeStamp,
    isFetching: members.isFetching || invites.isFetching,
    refetch: () => Promise.all([members.refetch(), invites.refetch()]),
  };
};
