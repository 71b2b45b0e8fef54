import type * as Api from '@weftwatch/domain/contracts/types';

import { within, type Context } from '../../db/context';
import { DefectType } from '../../db/models/DefectType';

export const listDefectTypes = (context: Context) =>
  DefectType.findAll({ ...within(context), order: ['position'], raw: true });

export const presentDefectType = ({ id, label, active }: Api.DefectType): Api.DefectType => ({
  id,
  label,
  active,
});
