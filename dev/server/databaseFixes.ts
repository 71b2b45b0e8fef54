import pg from 'pg';

import { SetupProblem } from './setupProblem';

const WRONG_PASSWORD = '28P01';
const NOT_AUTHORISED = '28000';

const USE_ANOTHER = '  export DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/weftwatch_dev';

const isMac = process.platform === 'darwin';
const START_POSTGRES = isMac ? 'brew services start postgresql' : 'sudo service postgresql start';
const ADMIN_PSQL = isMac ? 'psql postgres' : 'sudo -u postgres psql';

const detailsOf = (databaseUrl: string) => {
  const url = new URL(databaseUrl);
  const port = url.port || '5432';
  return {
    server: `PostgreSQL at ${url.hostname || 'localhost'}:${port}`,
    role: pg.escapeIdentifier(decodeURIComponent(url.username)),
    urlWithPassword: Object.assign(url, { password: 'PASSWORD' }).href,
    asAdmin: (...commands: string[]) =>
      [`  ${ADMIN_PSQL} -p ${port}`, ...commands.map((command) => `-c '${command}'`)].join(' '),
  };
};

export const malformedUrl = () =>
  new SetupProblem(
    'DATABASE_URL is not the address of a PostgreSQL database. Unset it to use the local server, or:',
    USE_ANOTHER,
    'In a password, write / as %2F, # as %23, ? as %3F and % as %25.',
  );

export const tooOld = (url: string, oldest: number) =>
  new SetupProblem(
    `${detailsOf(url).server} is too old. Use version ${oldest} or newer:`,
    USE_ANOTHER,
  );

export const mayNotCreate = (url: string) => {
  const { server, role, asAdmin } = detailsOf(url);
  return new SetupProblem(
    `${server} does not let ${role} create a database. Allow it:`,
    asAdmin(`ALTER ROLE ${role} CREATEDB`),
  );
};

export const mayNotMigrate = (url: string, quotedDatabase: string) => {
  const { server, role, asAdmin } = detailsOf(url);
  return new SetupProblem(
    `${server} does not let ${role} create tables in ${quotedDatabase}. Hand it over:`,
    asAdmin(`ALTER DATABASE ${quotedDatabase} OWNER TO ${role}`),
  );
};

/** Why a connection failed, and what to do about it. */
export const cannotConnect = (url: string, error: NodeJS.ErrnoException) => {
  const { server, role, urlWithPassword, asAdmin } = detailsOf(url);
  const createRole = `CREATE ROLE ${role} LOGIN CREATEDB`;
  const { message, code } = error;

  // With no password to give, `pg` fails by itself, before the server can answer.
  if (code === WRONG_PASSWORD || message.startsWith('SASL')) {
    return new SetupProblem(
      `${server} wants the right password for ${role}. Put it in the address:`,
      `  export DATABASE_URL='${urlWithPassword}'`,
      'If you have none yet, this makes the role if it is missing, and asks for a new one:',
      asAdmin(createRole, `\\password ${role}`),
    );
  }
  if (code === NOT_AUTHORISED && message.includes('does not exist')) {
    return new SetupProblem(`${server} has no role ${role}. Create it:`, asAdmin(createRole));
  }
  if (error instanceof pg.DatabaseError) {
    return new SetupProblem(
      `${server} turned ${role} away: ${message}.`,
      'Put that right on the server, or use another role or server:',
      USE_ANOTHER,
    );
  }
  return new SetupProblem(
    `${server} cannot be reached (${code ?? message}). Start it:`,
    `  ${START_POSTGRES}`,
    'Or, if it runs elsewhere:',
    USE_ANOTHER,
  );
};
