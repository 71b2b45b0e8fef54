import { beforeAll, beforeEach } from 'vitest';

import { at, startBackend } from './backend';

/** One server for a test file. Each test starts at 07:00, an hour into shift A. */
export const backendForFile = () => {
  const backend = {} as Awaited<ReturnType<typeof startBackend>>;
  beforeAll(async () => {
    Object.assign(backend, await startBackend());
    return () => backend.stop();
  });
  beforeEach(() => backend.setTime(at('07:00')));

  return backend;
};
