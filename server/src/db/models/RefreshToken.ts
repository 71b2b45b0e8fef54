import {
  DataTypes,
  Model,
  type ForeignKey,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

import type { Session } from './Session';

export class RefreshToken extends Model<
  InferAttributes<RefreshToken>,
  InferCreationAttributes<RefreshToken>
> {
  declare hash: string;
  declare sessionId: ForeignKey<Session['id']>;
  declare generation: number;
  declare expiresAt: Date;

  static bindTo(sequelize: Sequelize) {
    RefreshToken.init(
      {
        hash: { type: DataTypes.TEXT, allowNull: false, primaryKey: true },
        sessionId: { type: DataTypes.UUID, allowNull: false },
        generation: { type: DataTypes.INTEGER, allowNull: false },
        expiresAt: { type: DataTypes.DATE, allowNull: false },
      },
      { sequelize, tableName: 'refresh_tokens' },
    );
  }
}
