import { once } from 'node:events';
import { createServer } from 'node:net';

import { afterEach, expect, it, onTestFinished, vi } from 'vitest';

import { devDatabaseUrl, ensureDatabase } from './databases';

const listen = async (server) => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `postgres://asha:s3cret@127.0.0.1:${server.address().port}/mill`;
};

/** Answers every connection with one of PostgreSQL's errors. */
const aServerThatRefuses = (code, message) => {
  const fields = Buffer.from(`SFATAL\0C${code}\0M${message}\0\0`);
  const header = Buffer.from('E\0\0\0\0');
  header.writeInt32BE(fields.length + 4, 1);
  const server = createServer((socket) =>
    socket.once('data', () => socket.end(Buffer.concat([header, fields]))),
  );
  onTestFinished(() => void server.close());
  return listen(server);
};

afterEach(() => vi.unstubAllEnvs());

it.each([
  'nonsense',
  'mysql://127.0.0.1/mill',
  'postgres://127.0.0.1',
  'postgres://a:5%x@host/mill',
])('shows how to write a DATABASE_URL in place of %s', (url) => {
  vi.stubEnv('DATABASE_URL', url);

  expect(devDatabaseUrl).toThrow('export DATABASE_URL=postgres://');
});

it('says how to start a PostgreSQL that cannot be reached', async () => {
  const server = createServer();
  const url = await listen(server);
  await once(server.close(), 'close');

  await expect(ensureDatabase(url)).rejects.toThrow('cannot be reached (ECONNREFUSED). Start it');
});

it('says how to create a missing role', async () => {
  const url = await aServerThatRefuses('28000', 'role "asha" does not exist');

  await expect(ensureDatabase(url)).rejects.toThrow('CREATE ROLE "asha" LOGIN CREATEDB');
});

it('says where the password goes, without showing the wrong one', async () => {
  const url = await aServerThatRefuses('28P01', 'password authentication failed');

  await expect(ensureDatabase(url)).rejects.toThrow(url.replace('s3cret', 'PASSWORD'));
});
