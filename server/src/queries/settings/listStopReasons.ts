import type * as Api from '@weftwatch/domain/contracts/types';

import { within, type Context } from '../../db/context';
import { StopReason } from '../../db/models/StopReason';

export const listStopReasons = (context: Context) =>
  StopReason.findAll({ ...within(context), order: ['position'], raw: true });

export const presentStopReason = ({
  id,
  label,
  kind,
  code,
  active,
}: Api.StopReason): Api.StopReason => ({
  id,
  label,
  kind,
  code,
  active,
});
