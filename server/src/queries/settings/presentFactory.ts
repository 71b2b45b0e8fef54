import type * as Api from '@weftwatch/domain/contracts/types';
import { pick } from 'es-toolkit';
import type { Attributes } from 'sequelize';

import type { Factory } from '../../db/models/Factory';

export const presentFactory = (factory: Attributes<Factory>): Api.Factory => ({
  ...pick(factory, ['id', 'name', 'timeZone', 'targetEfficiencyPct', 'currency']),
  createdAt: factory.createdAt.toISOString(),
});

export const presentAlertRules = (factory: Attributes<Factory>): Api.AlertRules =>
  pick(factory, ['stopMinutes', 'breakdownImmediate', 'offlineMinutes', 'escalateMinutes']);
