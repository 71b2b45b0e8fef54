import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';

export const {
  useGatewaysQuery,
  useGatewayLoomsQuery,
  useAddGatewayMutation,
  useEditGatewayMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    gateways: build.query({ ...call('GET /gateways'), providesTags: ['Gateways'] }),
    gatewayLooms: build.query({ ...call('GET /gateways/:id/looms'), providesTags: ['Gateways'] }),
    addGateway: build.mutation({ ...call('POST /gateways'), invalidatesTags: ['Gateways'] }),
    editGateway: build.mutation({
      ...call('PATCH /gateways/:id'),
      invalidatesTags: ['Gateways'],
    }),
  }),
});
