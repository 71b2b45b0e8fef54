import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';

import { MAX_BODY_BYTES } from '@weftwatch/domain/limits';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { backendForFile } from '../../test/backendForFile';
import { floodLimit } from './floodLimit';

const backend = backendForFile();

describe('a body over 1 MB', () => {
  it('is refused before it is uploaded', async () => {
    const headers = { 'content-length': MAX_BODY_BYTES + 1 };
    const upload = request(`${backend.url}/auth/login`, { method: 'POST', headers });
    onTestFinished(() => void upload.destroy());

    upload.flushHeaders();

    expect((await once(upload, 'response'))[0].statusCode).toBe(413);
  });

  it('is refused when it comes compressed', async () => {
    const response = await fetch(`${backend.url}/auth/login`, {
      method: 'POST',
      headers: { 'content-encoding': 'gzip' },
      body: gzipSync(JSON.stringify({ email: 'a'.repeat(MAX_BODY_BYTES) })),
    });

    expect(response.status).toBe(413);
  });
});

describe('an address that made 20,000 requests in 10 seconds', () => {
  const afterAFlood = async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => void vi.useRealTimers());
    const limit = floodLimit();
    const requestFrom = (ip) => limit({ ip }, { set: () => undefined }, () => undefined);
    for (let count = 0; count < 20_000; count += 1) await requestFrom('runaway');
    return requestFrom;
  };

  it('is refused the next', async () => {
    const requestFrom = await afterAFlood();

    await expect(requestFrom('runaway')).rejects.toMatchObject({ status: 429 });
  });

  it('does not hold up another', async () => {
    const requestFrom = await afterAFlood();

    await expect(requestFrom('another')).resolves.toBeUndefined();
  });

  it('is served again after those seconds', async () => {
    const requestFrom = await afterAFlood();

    vi.advanceTimersByTime(10_000);

    await expect(requestFrom('runaway')).resolves.toBeUndefined();
  });
});
