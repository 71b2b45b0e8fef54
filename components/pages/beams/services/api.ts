import type { Beam } from '@weftwatch/domain/contracts/beams';

import { api } from '@/services/api/api';

export const { useBeamsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    beams: build.query<Beam[], void>({ query: () => ({ url: '/beams' }) }),
  }),
});
