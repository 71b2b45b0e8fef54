import { userInfo } from 'node:os';

/** With no user named, psql connects as the current one. `pg` reads `$USER`, which may be unset. */
export const withDefaultUser = (databaseUrl: string) => {
  const url = new URL(databaseUrl);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
};
