import type { Account } from '@/services/api/Account';
import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';
import { requestTo } from '@/services/api/requestTo';

export const {
  useMembersQuery,
  useAddOperatorsMutation,
  useAccessGrantsQuery,
  useEditMemberMutation,
  useInvitesQuery,
  useSendInviteMutation,
  useEditInviteMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    members: build.query({ ...call('GET /members'), providesTags: ['Members'] }),
    addOperators: build.mutation({ ...call('POST /members/batch'), invalidatesTags: ['Members'] }),
    accessGrants: build.query({ ...call('GET /members/:id/access'), providesTags: ['Members'] }),
    editMember: build.mutation({ ...call('PATCH /members/:id'), invalidatesTags: ['Members'] }),
    invites: build.query({ ...call('GET /invites'), providesTags: ['Invites'] }),
    sendInvite: build.mutation({ ...call('POST /invites'), invalidatesTags: ['Invites'] }),
    editInvite: build.mutation({ ...call('PATCH /invites/:id'), invalidatesTags: ['Invites'] }),
  }),
});

// These go round the store, so that no code or PIN is ever held in it.

export const makeJoinCode = (account: Account, userId: string) =>
  account.send(requestTo('POST /members/:id/join-code', undefined, userId));

export const setPin = (account: Account, userId: string, pin: string) =>
  account.send(requestTo('PUT /members/:id/pin', { pin }, userId));
