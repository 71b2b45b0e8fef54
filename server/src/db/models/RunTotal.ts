import {
  DataTypes,
  Model,
  type ForeignKey,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

import type { Run } from './Run';

/** A run's `RunFigure`s summed, for a report on the whole floor. */
export class RunTotal extends Model<InferAttributes<RunTotal>, InferCreationAttributes<RunTotal>> {
  declare runId: ForeignKey<Run['id']>;
  declare picks: number;
  declare metres: number;
  declare capacity: number;
  declare capacityMetres: number;
  declare downtimeMs: number;
  declare idleMs: number;
  declare stoppageCount: number;
  declare reasonMs: number[];
  declare reasonCounts: number[];
  declare reasonLostPicks: number[];

  static bindTo(sequelize: Sequelize) {
    RunTotal.init(
      {
        runId: { type: DataTypes.INTEGER, allowNull: false, primaryKey: true },
        picks: { type: DataTypes.DOUBLE, allowNull: false },
        metres: { type: DataTypes.DOUBLE, allowNull: false },
        capacity: { type: DataTypes.DOUBLE, allowNull: false },
        capacityMetres: { type: DataTypes.DOUBLE, allowNull: false },
        downtimeMs: { type: DataTypes.DOUBLE, allowNull: false },
        idleMs: { type: DataTypes.DOUBLE, allowNull: false },
        stoppageCount: { type: DataTypes.DOUBLE, allowNull: false },
        reasonMs: { type: DataTypes.ARRAY(DataTypes.DOUBLE), allowNull: false },
        reasonCounts: { type: DataTypes.ARRAY(DataTypes.DOUBLE), allowNull: false },
        reasonLostPicks: { type: DataTypes.ARRAY(DataTypes.DOUBLE), allowNull: false },
      },
      { sequelize, tableName: 'run_totals' },
    );
  }
}
