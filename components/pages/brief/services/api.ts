import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';

export const { useBriefQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    brief: build.query({ ...call('GET /brief'), providesTags: ['Reports'] }),
  }),
});
