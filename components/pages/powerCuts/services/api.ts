import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';

export const { useFloorStopQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    floorStop: build.query({ ...call('GET /floor-stops/:id'), keepUnusedDataFor: 0 }),
  }),
});
