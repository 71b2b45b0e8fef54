import type { Alert } from '@weftwatch/domain/contracts/alerts';
import { DataTypes, type Sequelize } from 'sequelize';

import { uuidKey, type Row } from './columns';

const { DATE, DATEONLY, DOUBLE, TEXT, UUID } = DataTypes;

interface QualityIssueFields {
  id: string;
  factoryId: string;
  loomId: string;
  defectTypeId: string;
  metres: number;
  note: string;
  at: Date;
  date: string;
  shiftId: string | null;
  operatorId: string | null;
  enteredBy: string;
  receivedAt: Date;
}

interface AlertFields extends Pick<Alert, 'id' | 'loomId' | 'type' | 'state' | 'ackBy'> {
  factoryId: string;
  qualityIssueId: string | null;
  createdAt: Date;
  ackAt: Date | null;
  resolvedBy: string | null;
  resolvedAt: Date | null;
}

export const defineAlertModels = (sequelize: Sequelize) => ({
  QualityIssue: sequelize.define<Row<QualityIssueFields>>('quality_issues', {
    id: uuidKey(),
    factoryId: UUID,
    loomId: UUID,
    defectTypeId: UUID,
    metres: DOUBLE,
    note: TEXT,
    at: DATE,
    date: DATEONLY,
    shiftId: UUID,
    operatorId: UUID,
    enteredBy: UUID,
    receivedAt: DATE,
  }),
  Alert: sequelize.define<Row<AlertFields, 'id'>>('alerts', {
    id: uuidKey(),
    factoryId: UUID,
    loomId: UUID,
    type: TEXT,
    state: TEXT,
    qualityIssueId: UUID,
    createdAt: DATE,
    ackBy: UUID,
    ackAt: DATE,
    resolvedBy: UUID,
    resolvedAt: DATE,
  }),
});
