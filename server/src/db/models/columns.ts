import { DataTypes, type Model, type Optional } from 'sequelize';

/** A model's instance. `Defaulted` names the fields that may be left out on creation. */
export type Row<Fields extends object, Defaulted extends keyof Fields = never> = Model<
  Fields,
  Optional<Fields, Defaulted>
> &
  Fields;

// These are functions because Sequelize writes into the definitions that it is given.
export const uuidKey = () => ({
  type: DataTypes.UUID,
  primaryKey: true,
  defaultValue: DataTypes.UUIDV4,
});

export const flag = (defaultValue: boolean) => ({ type: DataTypes.BOOLEAN, defaultValue });

/** Numbered by the database, in the order of arrival. */
export const position = () => ({ type: DataTypes.INTEGER, autoIncrement: true });
