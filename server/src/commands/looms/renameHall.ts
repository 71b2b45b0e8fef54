import type * as Api from '@weftwatch/domain/contracts/types';
import { fieldRefusal } from '@weftwatch/domain/refusal';

import { within, type Context } from '../../db/context';
import { lockFactory, lockLoomsWhere } from '../../db/locks';
import { FloorStop } from '../../db/models/FloorStop';
import { Loom } from '../../db/models/Loom';
import { idsOf } from '../../db/rows';
import { knownHall } from '../../queries/looms/knownHall';
import { publishLooms, publishResync } from '../notices/publish';

/** Given the name of another hall, the two become one. */
export const renameHall = async (context: Context, change: Api.HallChange) => {
  await lockFactory(context, context.factory.id);
  const hall = [await knownHall(context, change.hall), await knownHall(context, change.name)];
  await FloorStop.update({ hall: change.name }, within(context, { hall }));

  const looms = await lockLoomsWhere(context, { hall });
  if (!looms.some((loom) => loom.hall === hall[0])) throw fieldRefusal('not_found', 'hall');

  await Loom.update({ hall: change.name }, within(context, { hall }));
  await publishLooms(context, idsOf(looms));
  await publishResync(context);
};
