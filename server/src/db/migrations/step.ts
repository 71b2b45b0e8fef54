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

export const voidingColumns = () => ({
  voided_by: uuidOf('users'),
  voided_at: { type: DataTypes.DATE },
  void_note: { type: DataTypes.TEXT },
  replaced_by: { type: DataTypes.UUID },
});

export const markAllFiguresStale = ({ sequelize }: QueryInterface, options: Options) =>
  sequelize.query(
    `INSERT INTO stale_figures (run_id, loom_id)
     SELECT runs.id, looms.id FROM runs JOIN looms USING (factory_id) WHERE NOT day_off
     ON CONFLICT DO NOTHING`,
    options,
  );
