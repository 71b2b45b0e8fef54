import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';

export const { useBeamsQuery } = api.injectEndpoints({
  endpoints: (build) => ({ beams: build.query(call('GET /beams')) }),
});
