import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound } from '@weftwatch/domain/refusal';

import { within, type Context } from '../../db/context';
import { lock } from '../../db/locks';
import { DefectType } from '../../db/models/DefectType';
import { refuseIfFull } from '../../db/refuseIfFull';
import { presentDefectType } from '../../queries/settings/listDefectTypes';
import { publishResync } from '../notices/publish';
import { retiredAtOf } from '../writes/choices';

const save = async (context: Context, type: DefectType) => {
  type.set({ retiredAt: retiredAtOf(type, context.now) });
  await type.save({ transaction: context.transaction });
  await publishResync(context);
  return presentDefectType(type);
};

export const addDefectType = async (context: Context, input: Api.NewDefectType) => {
  await refuseIfFull(context, 'defectTypes');
  return save(context, DefectType.build({ ...input, factoryId: context.factory.id }));
};

export const editDefectType = async (
  context: Context,
  id: string,
  change: Api.DefectTypeChange,
) => {
  const type = orNotFound(await DefectType.findOne({ ...within(context, { id }), lock }));
  return save(context, type.set(change));
};
