import { expect, it } from 'vitest';

import { at, ok } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { aGatewayLoom, reading } from '../../../test/readings';

const backend = backendForFile();

it('a loom that is repaired but not yet started has no second breakdown', async () => {
  const { manager, send, detail } = await aGatewayLoom(backend);
  await send(reading('06:50', 0), reading('07:00', 5000, 'breakdown'));
  const { openStoppageId } = await detail();
  backend.setTime(at('07:15'));
  await send(reading('07:15', 5000, 'breakdown'));
  await ok(manager.write(`/stoppages/${openStoppageId}/repair`, {}));
  backend.setTime(at('07:16'));

  await send(reading('07:15:10', 5000, 'breakdown'), reading('07:16', 5000, 'breakdown'));

  expect((await detail()).status).toBe('stopped');
});

it('a breakdown after an outage is a new one, though the last was ended by hand', async () => {
  const { manager, send, detail } = await aGatewayLoom(backend);
  await send(reading('06:50', 0), reading('07:00', 5000, 'breakdown'));
  const { openStoppageId } = await detail();
  backend.setTime(at('07:15'));
  await ok(manager.write(`/stoppages/${openStoppageId}/repair`, {}));
  backend.setTime(at('10:00'));

  await send(reading('10:00', 80_000, 'breakdown'));

  expect((await detail()).status).toBe('breakdown');
});
