import {
  DataTypes,
  Model,
  type CreationOptional,
  type ForeignKey,
  type InferAttributes,
  type InferCreationAttributes,
  type NonAttribute,
  type Sequelize,
} from 'sequelize';

import type { Factory } from './Factory';
import type { Shift } from './Shift';
import type { StaleFigure } from './StaleFigure';

/** One dated occurrence of a shift. It is stored when it begins. */
export class Run extends Model<InferAttributes<Run>, InferCreationAttributes<Run>> {
  declare id: CreationOptional<number>;
  declare factoryId: ForeignKey<Factory['id']>;
  declare shiftId: ForeignKey<Shift['id']>;
  declare date: string;
  declare startAt: Date;
  declare endAt: Date;
  /** A run on a day off is stored but not used, so that the day off can be undone. */
  declare dayOff: boolean;
  declare briefPushedAt: Date | null;
  /** It was stored well after its bell, as when the server was down or its clock jumped. */
  declare storedLate: CreationOptional<boolean>;

  declare shift?: NonAttribute<Shift>;
  declare staleFigures?: NonAttribute<StaleFigure[]>;

  static bindTo(sequelize: Sequelize) {
    Run.init(
      {
        id: { type: DataTypes.INTEGER, allowNull: false, autoIncrement: true, primaryKey: true },
        factoryId: { type: DataTypes.UUID, allowNull: false },
        shiftId: { type: DataTypes.UUID, allowNull: false },
        date: { type: DataTypes.DATEONLY, allowNull: false },
        startAt: { type: DataTypes.DATE, allowNull: false },
        endAt: { type: DataTypes.DATE, allowNull: false },
        dayOff: { type: DataTypes.BOOLEAN, allowNull: false },
        briefPushedAt: { type: DataTypes.DATE, allowNull: true },
        storedLate: { type: DataTypes.BOOLEAN, allowNull: false, defaultValue: false },
      },
      { sequelize, tableName: 'runs' },
    );
  }
}
