import {
  DataTypes,
  type ModelAttributeColumnOptions,
  type QueryInterface,
  type Transaction,
} from 'sequelize';

interface Options {
  transaction: Transaction;
}

/** Pass `options` to every call, so that it joins the migrations' transaction. */
export type MigrationStep = (queryInterface: QueryInterface, options: Options) => Promise<void>;

/** Adds columns, given by table and then by name. */
export const addColumns = async (
  queryInterface: QueryInterface,
  options: Options,
  tables: Record<string, Record<string, ModelAttributeColumnOptions>>,
) => {
  for (const [table, columns] of Object.entries(tables)) {
    for (const [name, column] of Object.entries(columns)) {
      await queryInterface.addColumn(table, name, { ...column }, options);
    }
  }
};

export const uuidOf = (table: string) => ({
  type: DataTypes.UUID,
  references: { model: table, key: 'id' },
});
