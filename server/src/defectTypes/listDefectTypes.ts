import type { DefectType } from '@weftwatch/domain/contracts/quality';

import { within, type Scope } from '../db/scope';

export const listDefectTypes = (scope: Scope) =>
  scope.db.DefectType.findAll({ ...within(scope), order: ['position'], raw: true });

export const presentDefectType = ({ id, label, active }: DefectType): DefectType => ({
  id,
  label,
  active,
});
