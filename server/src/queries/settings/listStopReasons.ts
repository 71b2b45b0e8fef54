import type * as Api from '@weftwatch/domain/contracts/types';
import { pick } from 'es-toolkit';

import { within, type Context } from '../../db/context';
import { StopReason } from '../../db/models/StopReason';

export const listStopReasons = (context: Context) =>
  StopReason.findAll({ ...within(context), order: ['position'], raw: true });

export const presentStopReason = (reason: Api.StopReason): Api.StopReason =>
  pick(reason, ['id', 'label', 'kind', 'code', 'stopMinutes', 'active']);
