import type { DefectType } from '@weftwatch/domain/contracts/quality';
import type { StopReason } from '@weftwatch/domain/contracts/stopReasons';
import { DataTypes, type Sequelize } from 'sequelize';

import { flag, position, uuidKey, type Row } from './columns';

const { DATE, TEXT, UUID } = DataTypes;

interface Listed {
  factoryId: string;
  position: number;
  retiredAt: Date | null;
}
export type StopReasonRow = Row<StopReason & Listed, 'id' | 'position' | 'active' | 'kind'>;
export type DefectTypeRow = Row<DefectType & Listed, 'id' | 'position' | 'active'>;

const listColumns = () => ({
  id: uuidKey(),
  factoryId: UUID,
  position: position(),
  label: TEXT,
  active: flag(true),
  retiredAt: DATE,
});

export const defineListModels = (sequelize: Sequelize) => ({
  StopReason: sequelize.define<StopReasonRow>('stop_reasons', {
    ...listColumns(),
    kind: { type: TEXT, defaultValue: 'stop' },
    code: TEXT,
  }),
  DefectType: sequelize.define<DefectTypeRow>('defect_types', listColumns()),
});
