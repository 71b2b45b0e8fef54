import type { Member } from '@weftwatch/domain/contracts/members';
import type { DefectTypeChange, NewDefectType } from '@weftwatch/domain/contracts/quality';
import { orNotFound } from '@weftwatch/domain/refusal';

import type { DefectTypeRow } from '../db/models/lists';
import { within, type Scope } from '../db/scope';
import { changeSettings } from '../factory/changeSettings';
import type { Services } from '../services';
import { retiredAtOf } from '../writes/choices';

const save = ({ now, transaction }: Scope, type: DefectTypeRow) =>
  type.set({ retiredAt: retiredAtOf(type, now) }).save({ transaction });

export const addDefectType = (services: Services, member: Member, input: NewDefectType) =>
  changeSettings(services, member, (scope) =>
    save(scope, scope.db.DefectType.build({ ...input, factoryId: member.factoryId })),
  );

export const editDefectType = (
  services: Services,
  member: Member,
  id: string,
  change: DefectTypeChange,
) =>
  changeSettings(services, member, async (scope) => {
    const type = orNotFound(await scope.db.DefectType.findOne(within(scope, { id })));
    return save(scope, type.set(change));
  });
