import { MINUTE, SECOND } from '@weftwatch/domain/time';
import pg from 'pg';
import { Sequelize } from 'sequelize';

import { defineAccountModels } from './models/accounts';
import { defineAlertModels } from './models/alerts';
import { defineCredentialModels } from './models/credentials';
import { defineGatewayModels } from './models/gateways';
import { defineListModels } from './models/lists';
import { defineLoomModels } from './models/looms';
import { defineRecordModels } from './models/records';
import { defineScheduleModels } from './models/schedule';

export const openDatabase = (url: string) => {
  const sequelize = new Sequelize(url, {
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
    define: { underscored: true, freezeTableName: true, timestamps: false },
  });

  return {
    url,
    sequelize,
    ...defineAccountModels(sequelize),
    ...defineCredentialModels(sequelize),
    ...defineScheduleModels(sequelize),
    ...defineLoomModels(sequelize),
    ...defineListModels(sequelize),
    ...defineRecordModels(sequelize),
    ...defineGatewayModels(sequelize),
    ...defineAlertModels(sequelize),
  };
};

export type Database = ReturnType<typeof openDatabase>;
