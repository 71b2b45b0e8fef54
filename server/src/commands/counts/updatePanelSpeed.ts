import { Op } from 'sequelize';
import { within, type Context } from '../../db/context';
import { Loom } from '../../db/models/Loom';
import { ProductionEntry } from '../../db/models/ProductionEntry';

/** Call it when a locked loom's panel counts have changed. Its next one is offered the latest's speed. */
export const updatePanelSpeed = async (context: Context, loomId: string) => {
  const latest = await ProductionEntry.findOne({
    where: { loomId, voidedAt: null, picksPerMin: { [Op.gt]: 0 } },
    order: [
      ['countedAt', 'DESC'],
      ['position', 'DESC'],
    ],
    transaction: context.transaction,
  });
  await Loom.update({ panelSpeed: latest?.picksPerMin ?? null }, within(context, { id: loomId }));
};
