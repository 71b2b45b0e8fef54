import {
  DataTypes,
  type ForeignKey,
  type InferAttributes,
  type InferCreationAttributes,
  Model,
  type Sequelize,
} from 'sequelize';

import type { Run } from './Run';
import { runSumAttributes } from './runSumAttributes';

/** All of a run's `RunFigure`s summed, for a report with no filter on looms, styles or operators. */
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
        ...runSumAttributes(),
      },
      { sequelize, tableName: 'run_totals' },
    );
  }
}
