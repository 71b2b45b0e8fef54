import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';

export const {
  useMembersQuery,
  useEditMemberMutation,
  useInvitesQuery,
  useSendInviteMutation,
  useEditInviteMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    members: build.query({ ...call('GET /members'), providesTags: ['Members'] }),
    editMember: build.mutation({ ...call('PATCH /members/:id'), invalidatesTags: ['Members'] }),
    invites: build.query({ ...call('GET /invites'), providesTags: ['Invites'] }),
    sendInvite: build.mutation({ ...call('POST /invites'), invalidatesTags: ['Invites'] }),
    editInvite: build.mutation({ ...call('PATCH /invites/:id'), invalidatesTags: ['Invites'] }),
  }),
});
