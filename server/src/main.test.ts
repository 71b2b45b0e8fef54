import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { dropDatabase } from '../../dev/server/databases';
import { aDatabase, anEmail, PASSWORD } from '../test/backend';
import { aCertificate } from '../test/certificate';
import { newSecret } from './secrets';

const { cert, key } = aCertificate();
let settings;

beforeAll(async () => {
  execFileSync(process.execPath, ['server/build.js']);
  const folder = mkdtempSync(join(tmpdir(), 'weftwatch-'));
  settings = {
    DATABASE_URL: await aDatabase(),
    TOKEN_SECRET: newSecret(),
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'mill@example.com',
    SIGN_UP: 'open',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'debug',
    TLS_CERT_FILE: join(folder, 'cert.pem'),
    TLS_KEY_FILE: join(folder, 'key.pem'),
  };
  writeFileSync(settings.TLS_CERT_FILE, cert);
  writeFileSync(settings.TLS_KEY_FILE, key);
  return async () => {
    rmSync(folder, { recursive: true });
    await dropDatabase(settings.DATABASE_URL);
  };
});

const launch = (more?) => {
  const env = { ...process.env, ...settings, ...more };
  const child = spawn(process.execPath, ['server/dist/main.js'], { env });
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, exited: once(child, 'exit') };
};

const aProductionServer = async (more?) => {
  const { child, exited } = launch(more);
  const log = [];
  createInterface(child.stdout).on('line', (line) => log.push(JSON.parse(line)));
  const logged = (isWanted) => vi.waitUntil(() => log.find(isWanted), { timeout: 50_000 });
  const { port } = await logged(({ msg }) => msg === 'Weftwatch is ready');

  const begin = (path, headers?) =>
    request(`https://127.0.0.1:${port}${path}`, { method: 'POST', ca: cert, headers });
  const finish = async (outgoing, body) => {
    const [response] = await once(outgoing.end(JSON.stringify(body)), 'response');
    return { status: response.statusCode, ...JSON.parse(await text(response)) };
  };
  const post = (path, body, token = '') =>
    finish(begin(path, { authorization: `Bearer ${token}` }), body);
  const openSocket = async () => {
    const socket = new WebSocket(`wss://127.0.0.1:${port}/live`, { ca: cert });
    await once(socket, 'open');
    return socket;
  };
  return { child, exited, port, log, logged, begin, finish, post, openSocket };
};

const aPerson = () => ({ name: 'Asha', email: anEmail(), password: PASSWORD });

const aManager = async ({ post }) => {
  const { accessToken } = await post('/auth/register', aPerson());
  return post('/factory', { name: 'Mill', timeZone: 'UTC', targetEfficiencyPct: 85 }, accessToken);
};

describe('the production server', () => {
  it('names a weak setting and does not start', async () => {
    const { child, exited } = launch({ TOKEN_SECRET: 'secret' });

    expect(await text(child.stderr)).toContain('TOKEN_SECRET needs 32 or more');
    expect(await exited).toEqual([1, null]);
  });

  it('serves https and wss from its certificate', async () => {
    const server = await aProductionServer();
    const { accessToken } = await aManager(server);
    const socket = await server.openSocket();

    socket.send(JSON.stringify({ type: 'auth', accessToken }));

    expect(String((await once(socket, 'message'))[0])).toBe('{"type":"ready"}');
  });

  it('logs requests without their passwords and tokens', async () => {
    const server = await aProductionServer();

    const { accessToken, refreshToken } = await aManager(server);
    await server.post(`/auth/refresh?token=${refreshToken}`, { refreshToken }, accessToken);

    await server.logged(({ path }) => path === '/auth/refresh');
    for (const secret of [PASSWORD, accessToken, refreshToken, settings.TOKEN_SECRET]) {
      expect(JSON.stringify(server.log)).not.toContain(secret);
    }
  });
});

it('is closed to strangers once it has a factory, unless it is set to be open', async () => {
  const DATABASE_URL = await aDatabase();
  onTestFinished(() => dropDatabase(DATABASE_URL));
  const server = await aProductionServer({ DATABASE_URL, SIGN_UP: '' });
  const early = await server.post('/auth/register', aPerson());
  await aManager(server);

  const factory = { name: 'Other', timeZone: 'UTC', targetEfficiencyPct: 85 };
  expect([
    await server.post('/auth/register', aPerson()),
    await server.post('/factory', factory, early.accessToken),
  ]).toMatchObject([
    { status: 403, code: 'sign_up_closed' },
    { status: 403, code: 'sign_up_closed' },
  ]);
});

describe('SIGTERM', () => {
  it('lets an open request finish, even when it comes twice', async () => {
    const server = await aProductionServer();
    const open = server.begin('/auth/register', { expect: '100-continue' });
    await once(open, 'continue');

    server.child.kill('SIGTERM');
    await server.logged(({ msg }) => msg === 'Weftwatch is stopping');
    server.child.kill('SIGTERM');

    expect((await server.finish(open, aPerson())).status).toBe(201);
    expect(await server.exited).toEqual([0, null]);
  });

  it('sends sockets elsewhere', async () => {
    const server = await aProductionServer();
    const socket = await server.openSocket();

    server.child.kill('SIGTERM');

    expect((await once(socket, 'close'))[0]).toBe(1012);
  });
});
