import pg from 'pg';

import { withDefaultUser } from '../../server/src/db/url';

export const devDatabaseUrl = () =>
  withDefaultUser(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/weftwatch_dev');

/** Another database on the same PostgreSQL server. */
export const siblingUrl = (url: string, name: string) =>
  Object.assign(new URL(url), { pathname: name }).href;

export const databaseNameOf = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

const runOn = async (url: string, statement: string) => {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
};

const quotedName = (url: string) => pg.escapeIdentifier(databaseNameOf(url));

const NO_SUCH_DATABASE = '3D000';

export const ensureDatabase = (url: string) =>
  runOn(url, 'SELECT 1').catch((error: unknown) => {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    return runOn(siblingUrl(url, 'postgres'), `CREATE DATABASE ${quotedName(url)}`);
  });

export const dropDatabase = (url: string) =>
  runOn(siblingUrl(url, 'postgres'), `DROP DATABASE IF EXISTS ${quotedName(url)} WITH (FORCE)`);
