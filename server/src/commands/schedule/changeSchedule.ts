import type { Context } from '../../db/context';
import { lockLoomsWhere } from '../../db/locks';
import { Factory } from '../../db/models/Factory';
import { storeDueRuns } from './storeDueRuns';

/** Comes before a change to shifts or days off. It stores the old schedule's runs, and halts writes. */
export const lockSchedule = async (context: Context) => {
  await storeDueRuns(context);
  await lockLoomsWhere(context);
};

/** Comes after it. Planning from now picks up a shift that is already under way, and none before. */
export const planAgain = async (context: Context) => {
  const { factory, now, transaction } = context;
  await Factory.update({ nextRunAt: new Date(now) }, { where: { id: factory.id }, transaction });
  await storeDueRuns(context);
};
