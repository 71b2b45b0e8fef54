import { attempt } from 'es-toolkit';
import pg from 'pg';

import { withDefaultUser } from '../../server/src/db/url';
import { cannotConnect, malformedUrl, mayNotCreate, mayNotMigrate, tooOld } from './databaseFixes';

const OLDEST_VERSION = 14;
const NO_SUCH_DATABASE = '3D000';
const NOT_PERMITTED = '42501';

const hasCode = (error: unknown, code: string) =>
  error instanceof pg.DatabaseError && error.code === code;

/** Another database on the same PostgreSQL server. */
export const siblingUrl = (url: string, name: string) =>
  Object.assign(new URL(url), { pathname: name }).href;

export const databaseNameOf = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

const isDatabaseUrl = (url: string) => {
  const [, name] = attempt(() => decodeURI(url) && databaseNameOf(url));
  return /^postgres(ql)?:\/\//.test(url) && Boolean(name);
};

export const devDatabaseUrl = () => {
  const url = process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/weftwatch_dev';
  if (!isDatabaseUrl(url)) throw malformedUrl();
  return withDefaultUser(url);
};

const runOn = async <Row extends object>(url: string, database: string, statement: string) => {
  const connectionString = siblingUrl(url, database);
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect().catch((error: Error) => {
      throw hasCode(error, NO_SUCH_DATABASE) ? error : cannotConnect(url, error);
    });
    return (await client.query<Row>(statement)).rows;
  } finally {
    await client.end();
  }
};

const quotedName = (url: string) => pg.escapeIdentifier(databaseNameOf(url));

const checkUsable = async (url: string) => {
  const [facts] = await runOn<{ isRecent: boolean; mayMigrate: boolean }>(
    url,
    databaseNameOf(url),
    `SELECT current_setting('server_version_num')::int / 10000 >= ${OLDEST_VERSION} AS "isRecent",
            has_database_privilege(current_database(), 'CREATE')
              AND has_schema_privilege('public', 'CREATE') AS "mayMigrate"`,
  );
  if (!facts?.isRecent) throw tooOld(url, OLDEST_VERSION);
  if (!facts.mayMigrate) throw mayNotMigrate(url, quotedName(url));
};

const createDatabase = (url: string) =>
  runOn(url, 'postgres', `CREATE DATABASE ${quotedName(url)}`).catch((error: unknown) => {
    throw hasCode(error, NOT_PERMITTED) ? mayNotCreate(url) : error;
  });

/** Creates the database if it is missing. What stands in the way is thrown with its fix. */
export const ensureDatabase = (url: string) =>
  checkUsable(url).catch(async (error: unknown) => {
    if (!hasCode(error, NO_SUCH_DATABASE)) throw error;
    await createDatabase(url);
    await checkUsable(url);
  });

export const dropDatabase = async (url: string) => {
  const drop = `DROP DATABASE IF EXISTS ${quotedName(url)}`;
  await runOn(url, 'postgres', `${drop} WITH (FORCE)`).catch((error: unknown) => {
    // Only a superuser may force autovacuum out, but it gives way to a plain drop.
    if (!hasCode(error, NOT_PERMITTED)) throw error;
    return runOn(url, 'postgres', drop);
  });
};
