import type { StopReason } from '@weftwatch/domain/contracts/stopReasons';

import { within, type Scope } from '../db/scope';
import { checkOffered } from '../writes/choices';

export const listStopReasons = (scope: Scope) =>
  scope.db.StopReason.findAll({ ...within(scope), order: ['position'], raw: true });

export const findOfferedReason = async (scope: Scope, id: string, at: number) =>
  checkOffered(await scope.db.StopReason.findOne(within(scope, { id })), at, 'reasonId');

export const presentStopReason = ({ id, label, kind, code, active }: StopReason): StopReason => ({
  id,
  label,
  kind,
  code,
  active,
});
