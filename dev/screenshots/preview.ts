import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import express from 'express';

/** Builds the dev entry for a browser and serves it. Built, it loads many times faster than from Metro. */
export const servePreview = async (apiPort: number) => {
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'],
    {
      cwd: 'dev/phone',
      env: { ...process.env, EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
    },
  );
  const server = express().use(express.static('dev/phone/dist')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close(),
  };
};
