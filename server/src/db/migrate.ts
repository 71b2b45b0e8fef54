import { Umzug } from 'umzug';

import type { Database } from './database';
import { migrations } from './migrations';
import { Migration } from './models/Migration';
import { lockName } from './sql/write/postgres';

/** Brings the schema up to date in one transaction. A second server waits, then finds it done. */
export const migrate = (db: Database, alsoMigrate?: () => Promise<void>) =>
  db.sequelize.transaction(async (transaction) => {
    const queryInterface = db.sequelize.getQueryInterface();
    await lockName({ db, transaction }, 'weftwatch migrations');
    await queryInterface.createTable(Migration.tableName, Migration.getAttributes(), {
      transaction,
    });

    const umzug = new Umzug({
      logger: undefined,
      migrations: Object.entries(migrations).map(([name, migration]) => ({
        name,
        up: () =>
          typeof migration === 'string'
            ? db.sequelize.query(migration, { transaction })
            : migration(queryInterface, { transaction }),
      })),
      // Umzug's own storage cannot join a transaction, and a crash must not leave the two apart.
      storage: {
        executed: async () => (await Migration.findAll({ transaction })).map(({ name }) => name),
        logMigration: async ({ name }) => {
          await Migration.create({ name }, { transaction });
        },
        unlogMigration: () => Promise.reject(new Error('Migrations only go forward')),
      },
    });
    await umzug.up();
    await alsoMigrate?.();
  });
