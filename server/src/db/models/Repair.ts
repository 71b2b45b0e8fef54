import {
  DataTypes,
  Model,
  type CreationOptional,
  type ForeignKey,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

import type { Stoppage } from './Stoppage';
import type { User } from './User';

/** Who came to a breakdown, and what they did. */
export class Repair extends Model<InferAttributes<Repair>, InferCreationAttributes<Repair>> {
  declare stoppageId: ForeignKey<Stoppage['id']>;
  declare takenBy: ForeignKey<User['id']> | null;
  declare takenAt: Date | null;
  declare repairedBy: ForeignKey<User['id']> | null;
  declare repairedAt: Date | null;
  declare note: CreationOptional<string>;
  declare part: CreationOptional<string>;

  static bindTo(sequelize: Sequelize) {
    Repair.init(
      {
        stoppageId: { type: DataTypes.UUID, allowNull: false, primaryKey: true },
        takenBy: { type: DataTypes.UUID, allowNull: true },
        takenAt: { type: DataTypes.DATE, allowNull: true },
        repairedBy: { type: DataTypes.UUID, allowNull: true },
        repairedAt: { type: DataTypes.DATE, allowNull: true },
        note: { type: DataTypes.TEXT, allowNull: false, defaultValue: '' },
        part: { type: DataTypes.TEXT, allowNull: false, defaultValue: '' },
      },
      { sequelize, tableName: 'repairs' },
    );
  }
}
