import type { DayOff, Shift } from '@weftwatch/domain/contracts/shifts';
import { DataTypes, type Sequelize } from 'sequelize';

import { flag, position, uuidKey, type Row } from './columns';

const { ARRAY, BOOLEAN, DATE, DATEONLY, SMALLINT, TEXT, UUID } = DataTypes;

export type ShiftRow = Row<Shift & { factoryId: string }, 'id' | 'retired'>;

type DayOffRow = Row<DayOff & { factoryId: string }, 'id'>;

interface RunFields {
  id: number;
  factoryId: string;
  shiftId: string;
  date: string;
  startAt: Date;
  endAt: Date;
  dayOff: boolean;
}
export type RunRow = Row<RunFields, 'id'>;

interface AssignmentFields {
  id: string;
  shiftId: string;
  loomId: string;
  operatorId: string | null;
  date: string;
  lastDate: string;
  repeats: boolean;
  fromAt: Date | null;
}
type AssignmentRow = Row<AssignmentFields, 'id'>;

export const defineScheduleModels = (sequelize: Sequelize) => ({
  Shift: sequelize.define<ShiftRow>('shifts', {
    id: uuidKey(),
    factoryId: UUID,
    name: TEXT,
    start: TEXT,
    end: TEXT,
    weekdays: ARRAY(SMALLINT),
    retired: flag(false),
  }),
  DayOff: sequelize.define<DayOffRow>('days_off', {
    id: uuidKey(),
    factoryId: UUID,
    date: DATEONLY,
    label: TEXT,
  }),
  Run: sequelize.define<RunRow>('runs', {
    id: { ...position(), primaryKey: true },
    factoryId: UUID,
    shiftId: UUID,
    date: DATEONLY,
    startAt: DATE,
    endAt: DATE,
    dayOff: BOOLEAN,
  }),
  Assignment: sequelize.define<AssignmentRow>('assignments', {
    id: uuidKey(),
    shiftId: UUID,
    loomId: UUID,
    operatorId: UUID,
    date: DATEONLY,
    lastDate: DATEONLY,
    repeats: BOOLEAN,
    fromAt: DATE,
  }),
});
