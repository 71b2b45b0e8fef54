import type { Member } from '@weftwatch/domain/contracts/members';
import type { NewStopReason, StopReasonChange } from '@weftwatch/domain/contracts/stopReasons';
import { MAX_STOP_REASONS } from '@weftwatch/domain/limits';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';

import type { StopReasonRow } from '../db/models/lists';
import { within, type Scope } from '../db/scope';
import { changeSettings } from '../factory/changeSettings';
import type { Services } from '../services';
import { retiredAtOf } from '../writes/choices';

const save = ({ now, transaction }: Scope, reason: StopReasonRow) =>
  reason
    .set({ code: reason.code || null, retiredAt: retiredAtOf(reason, now) })
    .save({ transaction });

export const addStopReason = (services: Services, member: Member, input: NewStopReason) =>
  changeSettings(services, member, async (scope) => {
    const { StopReason } = scope.db;
    if ((await StopReason.count(within(scope))) >= MAX_STOP_REASONS) {
      throw new Refusal('too_many_reasons');
    }
    return save(scope, StopReason.build({ ...input, factoryId: member.factoryId }));
  });

export const editStopReason = (
  services: Services,
  member: Member,
  id: string,
  change: StopReasonChange,
) =>
  changeSettings(services, member, async (scope) => {
    const reason = orNotFound(await scope.db.StopReason.findOne(within(scope, { id })));
    return save(scope, reason.set(change));
  });
