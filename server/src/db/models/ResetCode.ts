import {
  DataTypes,
  Model,
  type ForeignKey,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

import type { User } from './User';

export class ResetCode extends Model<
  InferAttributes<ResetCode>,
  InferCreationAttributes<ResetCode>
> {
  declare userId: ForeignKey<User['id']>;
  declare hash: string;
  declare tries: number;
  declare expiresAt: Date;

  static bindTo(sequelize: Sequelize) {
    ResetCode.init(
      {
        userId: { type: DataTypes.UUID, allowNull: false, primaryKey: true },
        hash: { type: DataTypes.TEXT, allowNull: false },
        tries: { type: DataTypes.INTEGER, allowNull: false },
        expiresAt: { type: DataTypes.DATE, allowNull: false },
      },
      { sequelize, tableName: 'reset_codes' },
    );
  }
}
