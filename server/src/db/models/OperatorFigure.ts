import {
  DataTypes,
  Model,
  type ForeignKey,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

import type { Run } from './Run';
import type { User } from './User';

/** A run's `RunFigure`s summed for each operator, which leaves a report far fewer to read. */
export class OperatorFigure extends Model<
  InferAttributes<OperatorFigure>,
  InferCreationAttributes<OperatorFigure>
> {
  declare runId: ForeignKey<Run['id']>;
  declare operatorId: ForeignKey<User['id']> | null;
  declare picks: number;
  declare metres: number;
  declare capacity: number;
  declare downtimeMs: number;
  declare idleMs: number;
  declare stoppageCount: number;
  declare capacityMetres: number;

  static bindTo(sequelize: Sequelize) {
    OperatorFigure.init(
      {
        runId: { type: DataTypes.INTEGER, allowNull: false },
        operatorId: { type: DataTypes.UUID, allowNull: true },
        picks: { type: DataTypes.DOUBLE, allowNull: false },
        metres: { type: DataTypes.DOUBLE, allowNull: false },
        capacity: { type: DataTypes.DOUBLE, allowNull: false },
        downtimeMs: { type: DataTypes.DOUBLE, allowNull: false },
        idleMs: { type: DataTypes.DOUBLE, allowNull: false },
        stoppageCount: { type: DataTypes.INTEGER, allowNull: false },
        capacityMetres: { type: DataTypes.DOUBLE, allowNull: false },
      },
      { sequelize, tableName: 'operator_figures' },
    );
    // The table has no key, and Sequelize would add one.
    OperatorFigure.removeAttribute('id');
  }
}
