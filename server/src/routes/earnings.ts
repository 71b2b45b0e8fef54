import type * as Api from '@weftwatch/domain/contracts/types';
import type { earningsEndpoints } from '@weftwatch/domain/endpoints/earnings';
import { exportName } from '@weftwatch/domain/exportName';
import { whoseEarnings } from '@weftwatch/domain/permissions';

import { closePeriod } from '../commands/earnings/closePeriod';
import { addPayAdjustment, voidPayAdjustment } from '../commands/earnings/savePayAdjustment';
import { removePieceRate, setPieceRate } from '../commands/earnings/savePieceRate';
import { fillFigures } from '../commands/figures/fillFigures';
import { inTransaction, type MemberContext } from '../db/context';
import { sendWorkbook } from '../http/downloads';
import { earningsTables } from '../queries/earnings/earningsTables';
import {
  listPayAdjustments,
  listPayPeriods,
  presentPayPeriod,
} from '../queries/earnings/payRecords';
import { readEarnings } from '../queries/earnings/readEarnings';
import { listPieceRates } from '../queries/settings/listPieceRates';
import { command, inFactory, type Handlers, type Respond } from './handlers';

const freshEarnings = async (context: MemberContext, query: Api.EarningsQuery) => {
  const operatorId = whoseEarnings(context.member, query.operatorId);
  // Earlier dates too, since a closed period may have changed.
  await fillFigures(context, { to: query.to });
  return readEarnings(context, { ...query, operatorId });
};

export const earningsRoutes: Handlers<typeof earningsEndpoints> = {
  'GET /piece-rates': inFactory(listPieceRates),
  'POST /piece-rates': command((context, { input }) => setPieceRate(context, input)),
  'DELETE /piece-rates/:id': command((context, { id }) => removePieceRate(context, id)),

  'GET /pay-adjustments': inFactory((context, { input }) => listPayAdjustments(context, input)),
  'POST /pay-adjustments': command((context, { input }) => addPayAdjustment(context, input)),
  'POST /pay-adjustments/:id/void': command((context, { id, input }) =>
    voidPayAdjustment(context, id, input.note),
  ),

  'GET /earnings': inFactory((context, { input }) => freshEarnings(context, input)),
  'GET /earnings/export.xlsx': inFactory(async (context, { input }): Promise<Respond> => {
    const earnings = await freshEarnings(context, input);
    const fileName = exportName(input, 'earnings', input.operatorId && earnings.operators[0]?.name);
    return (response) => sendWorkbook(response, fileName, earningsTables(earnings));
  }),

  'GET /pay-periods': inFactory(async (context) =>
    (await listPayPeriods(context)).map(presentPayPeriod),
  ),
  'POST /pay-periods': inFactory(async (context, { input }) => {
    await fillFigures(context, { to: input.to });
    return inTransaction(context, (inner) => closePeriod(inner, input));
  }),
};
