import {
  DataTypes,
  Model,
  type ForeignKey,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

import type { User } from './User';

export class JoinCode extends Model<InferAttributes<JoinCode>, InferCreationAttributes<JoinCode>> {
  declare userId: ForeignKey<User['id']>;
  declare hash: string;
  declare expiresAt: Date;

  static bindTo(sequelize: Sequelize) {
    JoinCode.init(
      {
        userId: { type: DataTypes.UUID, allowNull: false, primaryKey: true },
        hash: { type: DataTypes.TEXT, allowNull: false },
        expiresAt: { type: DataTypes.DATE, allowNull: false },
      },
      { sequelize, tableName: 'join_codes' },
    );
  }
}
