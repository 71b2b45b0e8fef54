import { expect, it, onTestFinished } from 'vitest';

import { aDatabase, call, closeAndDrop, serverOn, statusesOf } from '../../test/backend';
import { openDatabase } from './database';

it('lets two servers start together on an empty database', async () => {
  const db = openDatabase(await aDatabase());
  onTestFinished(() => closeAndDrop(db));

  const servers = await Promise.all([serverOn(db), serverOn(db)]);
  for (const server of servers) onTestFinished(server.stop);

  const checks = servers.map((server) => call(server, 'GET', '/health'));
  expect(await statusesOf(checks)).toEqual([200, 200]);
});
