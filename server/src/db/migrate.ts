import { Umzug } from 'umzug';

import type { Database } from './database';
import { migrations } from './migrations';
import { sql } from './sql';

/** Brings the schema up to date in one transaction. A second server waits, then finds it done. */
export const migrate = (db: Database, alsoMigrate?: () => Promise<void>) =>
  db.sequelize.transaction(async (transaction) => {
    const connection = { db, transaction };
    await sql(connection, `SELECT pg_advisory_xact_lock(hashtext('weftwatch migrations'))`);
    await sql(connection, 'CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');

    const umzug = new Umzug({
      logger: undefined,
      migrations: Object.entries(migrations).map(([name, text]) => ({
        name,
        up: () => db.sequelize.query(text, { transaction }),
      })),
      // Umzug's own storage cannot join a transaction, and a crash must not leave the two apart.
      storage: {
        executed: async () => {
          const rows = await sql<{ name: string }>(connection, 'SELECT name FROM migrations');
          return rows.map(({ name }) => name);
        },
        logMigration: async ({ name }) => {
          await sql(connection, 'INSERT INTO migrations VALUES ($name)', { name });
        },
        unlogMigration: () => Promise.reject(new Error('Migrations only go forward')),
      },
    });
    await umzug.up();
    await alsoMigrate?.();
  });
