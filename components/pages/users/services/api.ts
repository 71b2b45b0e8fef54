import type { Invite, InviteChange, NewInvite } from '@weftwatch/domain/contracts/accounts';
import type { Member, MemberChange } from '@weftwatch/domain/contracts/members';

import { api, saveTo } from '@/services/api/api';

export const {
  useMembersQuery,
  useEditMemberMutation,
  useInvitesQuery,
  useSendInviteMutation,
  useEditInviteMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    members: build.query<Member[], void>({
      query: () => ({ url: '/members' }),
      providesTags: ['Members'],
    }),
    editMember: build.mutation<Member, MemberChange & { id: string }>({
      query: saveTo('/members'),
      invalidatesTags: ['Members'],
    }),
    invites: build.query<Invite[], void>({
      query: () => ({ url: '/invites' }),
      providesTags: ['Invites'],
    }),
    sendInvite: build.mutation<Invite, NewInvite>({
      query: (data) => ({ method: 'POST', url: '/invites', data }),
      invalidatesTags: ['Invites'],
    }),
    editInvite: build.mutation<Invite, InviteChange & { id: string }>({
      query: saveTo('/invites'),
      invalidatesTags: ['Invites'],
    }),
  }),
});
