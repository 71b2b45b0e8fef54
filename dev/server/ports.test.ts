import { once } from 'node:events';
import { createServer } from 'node:net';

import { afterEach, expect, it, onTestFinished, vi } from 'vitest';

import { freeServerPort } from './ports';

afterEach(() => vi.unstubAllEnvs());

it('offers another port for one that is taken', async () => {
  const holder = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void holder.close());
  await once(holder, 'listening');
  vi.stubEnv('PORT', String(holder.address().port));

  await expect(freeServerPort('127.0.0.1')).rejects.toThrow(/is taken.*PORT=\d+ npm run/s);
});

it('refuses a port that is not a number', async () => {
  vi.stubEnv('PORT', 'abc');

  await expect(freeServerPort('127.0.0.1')).rejects.toThrow('PORT needs a port');
});
