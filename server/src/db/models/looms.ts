import type { Loom } from '@weftwatch/domain/contracts/looms';
import { DataTypes, type Sequelize } from 'sequelize';

import { flag, uuidKey, type Row } from './columns';

const { DATE, DOUBLE, INTEGER, TEXT, UUID } = DataTypes;

export interface LoomFields extends Omit<Loom, 'statusSince'> {
  counterSeries: number;
  lastReading: number | null;
  wokeAt: Date | null;
  statusSince: Date;
  createdAt: Date;
}
type LoomRow = Row<LoomFields, 'id' | 'hall' | 'retired' | 'counterSeries'>;

interface PastRateFields {
  loomId: string;
  endAt: Date;
  ratedPicksPerMin: number;
  picksPerMetre: number;
}

interface BeamFields {
  id: string;
  loomId: string;
  style: string;
  lengthMetres: number | null;
  startAt: Date;
  endAt: Date | null;
  enteredBy: string;
}
export type BeamRow = Row<BeamFields>;

export const defineLoomModels = (sequelize: Sequelize) => ({
  Loom: sequelize.define<LoomRow>('looms', {
    id: uuidKey(),
    factoryId: UUID,
    code: TEXT,
    hall: { type: TEXT, defaultValue: '' },
    ratedPicksPerMin: INTEGER,
    picksPerMetre: DOUBLE,
    counterMultiplier: INTEGER,
    counterSeries: { type: INTEGER, defaultValue: 0 },
    lastReading: DOUBLE,
    gatewayId: UUID,
    retired: flag(false),
    wokeAt: DATE,
    status: TEXT,
    statusSince: DATE,
    createdAt: DATE,
  }),
  PastRate: sequelize.define<Row<PastRateFields>>('past_rates', {
    loomId: { type: UUID, primaryKey: true },
    endAt: { type: DATE, primaryKey: true },
    ratedPicksPerMin: INTEGER,
    picksPerMetre: DOUBLE,
  }),
  Beam: sequelize.define<BeamRow>('beams', {
    id: uuidKey(),
    loomId: UUID,
    style: TEXT,
    lengthMetres: DOUBLE,
    startAt: DATE,
    endAt: DATE,
    enteredBy: UUID,
  }),
});
