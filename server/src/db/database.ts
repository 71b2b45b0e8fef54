import { MINUTE, SECOND } from '@weftwatch/domain/time';
import pg from 'pg';
import { Sequelize } from 'sequelize';

import { bindModels } from './models/bindModels';

export interface Database {
  url: string;
  sequelize: Sequelize;
}

/** A pool of connections that no model uses. */
export const connectTo = (url: string): Database => ({
  url,
  sequelize: new Sequelize(url, {
    dialectModule: pg,
    logging: false,
    pool: { max: 10, idle: 5 * MINUTE, acquire: 30 * SECOND },
    dialectOptions: {
      // Compiling a report's query takes longer than running it.
      options: '-c jit=off',
      keepAlive: true,
      connectionTimeoutMillis: 10 * SECOND,
      // A server that vanishes without closing its connections must not keep looms locked.
      idle_in_transaction_session_timeout: MINUTE,
    },
    define: { underscored: true, timestamps: false },
  }),
});

/** The database that this process's models use. Open one at a time. */
export const openDatabase = (url: string) => {
  const db = connectTo(url);
  bindModels(db.sequelize);
  return db;
};
