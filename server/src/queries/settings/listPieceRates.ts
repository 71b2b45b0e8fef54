import type * as Api from '@weftwatch/domain/contracts/types';

import { within, type Context } from '../../db/context';
import { PieceRate } from '../../db/models/PieceRate';

export const listPieceRates = (context: Context): Promise<Api.PieceRate[]> =>
  PieceRate.findAll({
    ...within(context),
    attributes: { exclude: ['factoryId'] },
    order: [['from', 'DESC'], 'styleId'],
    raw: true,
  });
