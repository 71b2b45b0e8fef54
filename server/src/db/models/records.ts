import { DataTypes, type Sequelize } from 'sequelize';

import { flag, position, uuidKey, type Row } from './columns';

const { DATE, DOUBLE, INTEGER, TEXT, UUID } = DataTypes;

interface WriteFields {
  id: string;
  factoryId: string;
  action: string;
  enteredBy: string;
  receivedAt: Date;
  result: unknown;
}

export interface TrailFields {
  enteredBy: string | null;
  receivedAt: Date;
  voidedBy: string | null;
  voidedAt: Date | null;
  voidNote: string | null;
}

export interface StoppageFields extends TrailFields {
  id: string;
  factoryId: string;
  loomId: string;
  startAt: Date;
  endAt: Date | null;
  breakdownAt: Date | null;
  reasonId: string | null;
  note: string;
  floorStopId: string | null;
}
type StoppageRow = Row<StoppageFields>;

interface FloorStopFields {
  id: string;
  factoryId: string;
  hall: string | null;
  reasonId: string;
  startAt: Date;
  endAt: Date | null;
}
export type FloorStopRow = Row<FloorStopFields>;

interface ProductionEntryFields extends TrailFields {
  id: string;
  position: string;
  loomId: string;
  runId: number;
  operatorId: string | null;
  picks: number;
  metres: number;
  picksPerMetre: number;
  reading: number | null;
  counterMultiplier: number | null;
  counterSeries: number | null;
  baseline: boolean;
  at: Date;
  countedAt: Date;
}
export type ProductionEntryRow = Row<ProductionEntryFields, 'position' | 'baseline'>;

const trailColumns = () => ({
  enteredBy: UUID,
  receivedAt: DATE,
  voidedBy: UUID,
  voidedAt: DATE,
  voidNote: TEXT,
});

export const defineRecordModels = (sequelize: Sequelize) => ({
  Write: sequelize.define<Row<WriteFields>>('writes', {
    id: uuidKey(),
    factoryId: UUID,
    action: TEXT,
    enteredBy: UUID,
    receivedAt: DATE,
    result: DataTypes.JSON,
  }),
  Stoppage: sequelize.define<StoppageRow>('stoppages', {
    id: uuidKey(),
    factoryId: UUID,
    loomId: UUID,
    startAt: DATE,
    endAt: DATE,
    breakdownAt: DATE,
    reasonId: UUID,
    note: TEXT,
    floorStopId: UUID,
    ...trailColumns(),
  }),
  FloorStop: sequelize.define<FloorStopRow>('floor_stops', {
    id: uuidKey(),
    factoryId: UUID,
    hall: TEXT,
    reasonId: UUID,
    startAt: DATE,
    endAt: DATE,
  }),
  ProductionEntry: sequelize.define<ProductionEntryRow>('production_entries', {
    id: uuidKey(),
    position: position(),
    loomId: UUID,
    runId: INTEGER,
    operatorId: UUID,
    picks: INTEGER,
    metres: DOUBLE,
    picksPerMetre: DOUBLE,
    reading: DOUBLE,
    counterMultiplier: INTEGER,
    counterSeries: INTEGER,
    baseline: flag(false),
    at: DATE,
    countedAt: DATE,
    ...trailColumns(),
  }),
});
