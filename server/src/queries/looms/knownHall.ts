import { col, fn, Op, where } from 'sequelize';

import { within, type Context } from '../../db/context';
import { Loom } from '../../db/models/Loom';

/** "hall a" means the "Hall A" that other looms are already in. */
export const knownHall = async (context: Context, typed: string) => {
  const neighbour = await Loom.findOne(
    within(context, {
      [Op.and]: where(fn('lower', col('hall')), fn('lower', typed)),
    }),
  );
  return neighbour?.hall ?? typed;
};
