import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';

export const { useDevicesQuery, useEditDeviceMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    devices: build.query({ ...call('GET /devices'), providesTags: ['Devices'] }),
    editDevice: build.mutation({ ...call('PATCH /devices/:id'), invalidatesTags: ['Devices'] }),
  }),
});
