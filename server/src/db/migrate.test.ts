import { expect, it, onTestFinished } from 'vitest';

import { dropDatabase } from '../../../dev/server/databases';
import { aDatabase, call, serverOn, statusesOf } from '../../test/backend';

it('lets two servers start together on an empty database', async () => {
  const databaseUrl = await aDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));

  const servers = await Promise.all([serverOn(databaseUrl), serverOn(databaseUrl)]);
  for (const server of servers) onTestFinished(server.stop);

  const checks = servers.map((server) => call(server, 'GET', '/health'));
  expect(await statusesOf(checks)).toEqual([200, 200]);
});
