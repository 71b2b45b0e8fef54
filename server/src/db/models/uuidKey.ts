import { DataTypes } from 'sequelize';

/** A function, because Sequelize writes into the definition that it is given. */
export const uuidKey = () => ({
  type: DataTypes.UUID,
  allowNull: false,
  primaryKey: true,
  defaultValue: DataTypes.UUIDV4,
});
