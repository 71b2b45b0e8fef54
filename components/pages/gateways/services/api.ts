import type { CreatedGateway, Gateway, GatewayChange } from '@weftwatch/domain/contracts/gateways';

import { api, saveTo } from '@/services/api/api';

export const { useGatewaysQuery, useAddGatewayMutation, useEditGatewayMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      gateways: build.query<Gateway[], void>({
        query: () => ({ url: '/gateways' }),
        providesTags: ['Gateways'],
      }),
      addGateway: build.mutation<CreatedGateway, { name: string }>({
        query: (data) => ({ method: 'POST', url: '/gateways', data }),
        invalidatesTags: ['Gateways'],
      }),
      editGateway: build.mutation<Gateway, GatewayChange & { id: string }>({
        query: saveTo('/gateways'),
        invalidatesTags: ['Gateways'],
      }),
    }),
  });
