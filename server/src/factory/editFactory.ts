import type { AlertRules } from '@weftwatch/domain/contracts/alerts';
import type { FactoryChange } from '@weftwatch/domain/contracts/factory';
import type { Member } from '@weftwatch/domain/contracts/members';

import { lockFactory } from '../db/locks';
import type { Services } from '../services';
import { changeSettings } from './changeSettings';

export const editFactory = (
  services: Services,
  member: Member,
  change: FactoryChange | Partial<AlertRules>,
) =>
  changeSettings(services, member, async (scope) => {
    const factory = await lockFactory(scope, member.factoryId);
    await factory.update(change, { transaction: scope.transaction });
    return factory.get();
  });
