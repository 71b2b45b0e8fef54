import type { AlertRules } from '@weftwatch/domain/contracts/alerts';
import type { Factory } from '@weftwatch/domain/contracts/factory';
import { pick } from 'es-toolkit';

import type { FactoryFields } from '../db/models/accounts';

export const presentFactory = (factory: FactoryFields): Factory => ({
  ...pick(factory, ['id', 'name', 'timeZone', 'targetEfficiencyPct']),
  createdAt: factory.createdAt.toISOString(),
});

export const presentAlertRules = (factory: FactoryFields): AlertRules =>
  pick(factory, ['stopMinutes', 'breakdownImmediate', 'offlineMinutes']);
