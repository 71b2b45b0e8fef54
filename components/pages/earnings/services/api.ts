import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';

const outdatesEarnings = { invalidatesTags: ['Earnings' as const] };
// Wages are not kept in the store once their screen has closed.
const ofEarnings = { providesTags: ['Earnings' as const], keepUnusedDataFor: 0 };

export const {
  usePieceRatesQuery,
  useSetPieceRateMutation,
  useRemovePieceRateMutation,
  useEarningsQuery,
  useLazyEarningsQuery,
  usePayPeriodsQuery,
  useClosePeriodMutation,
  usePayAdjustmentsQuery,
  useAddPayAdjustmentMutation,
  useVoidPayAdjustmentMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    pieceRates: build.query({ ...call('GET /piece-rates'), ...ofEarnings }),
    setPieceRate: build.mutation({ ...call('POST /piece-rates'), ...outdatesEarnings }),
    removePieceRate: build.mutation({ ...call('DELETE /piece-rates/:id'), ...outdatesEarnings }),
    earnings: build.query({ ...call('GET /earnings'), ...ofEarnings }),
    payPeriods: build.query({ ...call('GET /pay-periods'), ...ofEarnings }),
    closePeriod: build.mutation({ ...call('POST /pay-periods'), ...outdatesEarnings }),
    payAdjustments: build.query({ ...call('GET /pay-adjustments'), ...ofEarnings }),
    addPayAdjustment: build.mutation({ ...call('POST /pay-adjustments'), ...outdatesEarnings }),
    voidPayAdjustment: build.mutation({
      ...call('POST /pay-adjustments/:id/void'),
      ...outdatesEarnings,
    }),
  }),
});
