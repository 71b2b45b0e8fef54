import type { QueryInterface, Transaction } from 'sequelize';

/** Pass `options` to every call, so that it joins the migrations' transaction. */
export type MigrationStep = (
  queryInterface: QueryInterface,
  options: { transaction: Transaction },
) => Promise<void>;
