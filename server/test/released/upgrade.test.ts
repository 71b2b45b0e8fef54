import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { pick } from 'es-toolkit';
import pg from 'pg';
import { beforeAll, describe, expect, it } from 'vitest';

import { migrations } from '../../src/db/migrations';
import { aDatabase, call, ok, PASSWORD, personWith, startBackend } from '../backend';
import released from './mill.json';

// mill.sql is a dump of a mill with every kind of record, and mill.json has what release 1.0.0
// answered about it. Every later release must open the one and agree with the other.

let backend;

const get = (path) =>
  ok(call(backend, 'GET', path, undefined, released.tokens.manager.accessToken));

/** A CSV may gain columns at its end, as JSON may gain fields. "poplin" and "Poplin" are now one style. */
const byCell = (answer) =>
  typeof answer === 'string'
    ? answer
        .replaceAll('poplin', 'Poplin')
        .split('\r\n')
        .map((line) => ({ ...line.split(',') }))
    : answer;

beforeAll(async () => {
  const databaseUrl = await aDatabase();
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(readFileSync(join(__dirname, 'mill.sql'), 'utf8'));
  await client.end();

  backend = await startBackend(databaseUrl, released.dumpedAt);
  return backend.stop;
});

describe('the migrations of release 1.0.0', () => {
  it('never change', () => {
    const text = JSON.stringify(Object.entries(migrations).slice(0, 8));

    expect(createHash('sha256').update(text).digest('hex')).toBe(
      '0ed66e6d9df1264ff879f946f26e8daed2d4826897b5858ae38c1a1653428f8d',
    );
  });
});

describe('a mill from release 1.0.0', () => {
  it.each(Object.entries(released.answers))('gives the same answer to %s', async (path, answer) => {
    expect({ answer: byCell(await get(path)) }).toMatchObject({ answer: byCell(answer) });
  });

  it('keeps the picks, capacity and downtime of counts that span a change', async () => {
    expect(await get('/reports?from=2027-01-13&to=2027-01-13')).toMatchObject(
      pick(released.splitDay, ['picks', 'capacity', 'downtimeMinutes', 'stoppageCount']),
    );
  });

  it('has a style for each of its beams’ texts', async () => {
    expect((await get('/styles')).map(({ name }) => name)).toEqual(['Poplin', 'Satin', 'Twill']);
  });

  it('takes its passwords', async () => {
    const details = { email: released.managerEmail, password: PASSWORD };

    expect((await call(backend, 'POST', '/auth/login', details)).status).toBe(200);
  });

  it('takes its refresh tokens', async () => {
    const response = await call(backend, 'POST', '/auth/refresh', released.tokens.supervisor);

    expect(response.body.member).toMatchObject({ role: 'supervisor' });
  });

  it('takes its pending invite', async () => {
    const acceptance = { token: released.inviteToken, name: 'Newcomer', password: PASSWORD };

    expect((await call(backend, 'POST', '/auth/accept-invite', acceptance)).status).toBe(200);
  });

  it('counts a write once when it is sent again after the upgrade', async () => {
    await ok(personWith(backend, released.tokens.relief).post('/production', released.lastWrite));

    const { picks } = await get('/reports?from=2027-01-13&to=2027-01-13');
    expect(picks).toBe(released.splitDay.picks);
  });

  it('takes its gateway’s credential, and counts on from the last reading', async () => {
    const readings = [{ loom: 'G01', status: 'running', counter: 1_172_500 }];

    await ok(call(backend, 'POST', '/gateway/readings', { readings }, released.gatewayCredential));

    const { picksOutsideShifts } = await get('/reports?from=2027-01-13&to=2027-01-13');
    expect(picksOutsideShifts).toBe(2500);
  });

  it('still pushes to its phones', async () => {
    const manager = personWith(backend, released.tokens.manager);
    const loom = (await get('/looms')).find(({ code }) => code === 'D01');
    backend.setTime('2027-01-14T06:01:00Z');

    await ok(manager.startStoppage(loom, { kind: 'breakdown' }));

    expect(await backend.pushesTo(released.pushToken)).toMatchObject([
      { title: 'Breakdown on D01' },
    ]);
  });
});
