import { SECOND } from '@weftwatch/domain/time';
import pg from 'pg';
import { Sequelize } from 'sequelize';

import { bindModels } from './models/bindModels';

// Node reads PostgreSQL's timestamps several times faster than the driver does.
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text));

export interface Database {
  url: string;
  sequelize: Sequelize;
}

/** A connection that goes silent is given up after `query_timeout`. Every client of ours takes these. */
export const connectionLimits = {
  keepAlive: true,
  connectionTimeoutMillis: 10 * SECOND,
  query_timeout: 20 * SECOND,
};

/** A pool of connections that no model uses. Only migrating and seeding need to be `patient`. */
export const connectTo = (url: string, { patient = false } = {}): Database => ({
  url,
  sequelize: new Sequelize(url, {
    dialectModule: pg,
    logging: false,
    // Idle connections may have gone silent too, so they are not kept for long.
    pool: { max: 14, idle: 15 * SECOND, acquire: 30 * SECOND },
    dialectOptions: {
      // Compiling a report's query takes longer than running it.
      options: '-c jit=off',
      ...connectionLimits,
      ...(patient ? { query_timeout: 0 } : { statement_timeout: 15 * SECOND }),
      // A server that vanishes without closing its connections must not keep looms locked.
      idle_in_transaction_session_timeout: 30 * SECOND,
    },
    define: { underscored: true, timestamps: false },
  }),
});

/** The database that this process's models use. Open one at a time. */
export const openDatabase = (url: string, options?: { patient: boolean }) => {
  const db = connectTo(url, options);
  bindModels(db.sequelize);
  return db;
};
