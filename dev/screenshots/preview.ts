import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import express from 'express';

// Always the same, because the bundler caches the port that it built in.
export const PREVIEW_API_PORT = 4100;

/** Builds the dev entry for a browser and serves it. Built, it loads many times faster than from Metro. */
export const servePreview = async () => {
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'],
    {
      cwd: 'dev/phone',
      env: { ...process.env, EXPO_PUBLIC_DEV_API_PORT: String(PREVIEW_API_PORT) },
    },
  );
  const server = express().use(express.static('dev/phone/dist')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close(),
  };
};
