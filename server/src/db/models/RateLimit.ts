import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

/** rate-limiter-flexible writes these rows. */
export class RateLimit extends Model<
  InferAttributes<RateLimit>,
  InferCreationAttributes<RateLimit>
> {
  declare key: string;
  declare points: CreationOptional<number>;
  declare expire: string | null;

  static bindTo(sequelize: Sequelize) {
    RateLimit.init(
      {
        key: { type: DataTypes.TEXT, allowNull: false, primaryKey: true },
        points: { type: DataTypes.INTEGER, allowNull: false, defaultValue: 0 },
        expire: { type: DataTypes.BIGINT, allowNull: true },
      },
      { sequelize, tableName: 'rate_limits' },
    );
  }
}
