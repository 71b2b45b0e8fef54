import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class Migration extends Model<
  InferAttributes<Migration>,
  InferCreationAttributes<Migration>
> {
  declare name: string;

  static bindTo(sequelize: Sequelize) {
    Migration.init(
      {
        name: { type: DataTypes.TEXT, allowNull: false, primaryKey: true },
      },
      { sequelize, tableName: 'migrations' },
    );
  }
}
