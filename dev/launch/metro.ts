import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { SECOND } from '@weftwatch/domain/time';
import { delay } from 'es-toolkit';

import { isEveryInterface, isLoopback } from '../server/addresses';

const TIME_TO_STOP = 5 * SECOND;

const answers = (url: string) =>
  fetch(`${url}/status`).then(
    ({ ok }) => ok,
    () => false,
  );

/** Runs `expo start` on the dev entry. With no internet, Expo goes offline by itself. */
export const startMetro = (host: string, port: number, apiPort: number) => {
  const isOneLanAddress = !isLoopback(host) && !isEveryInterface(host);
  const url = `http://${isOneLanAddress ? host : 'localhost'}:${port}`;
  const options = ['--go', '--port', String(port), isLoopback(host) ? '--localhost' : '--lan'];

  // Run by Node itself, since a shell in between would not pass a signal on.
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev/phone', ...options],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        // The app looks for the server wherever it found Metro.
        ...(isOneLanAddress && { REACT_NATIVE_PACKAGER_HOSTNAME: host }),
        EXPO_PUBLIC_DEV_API_PORT: String(apiPort),
      },
    },
  );
  const exited = once(child, 'exit');

  return {
    url,
    exited,
    hasFailed: () => Boolean(child.exitCode),
    /** False if it exits first. */
    comesUp: async () => {
      while (child.exitCode === null && child.signalCode === null) {
        if (await answers(url)) return true;
        await delay(SECOND);
      }
      return false;
    },
    stop: async () => {
      child.kill();
      const deadline = setTimeout(() => child.kill('SIGKILL'), TIME_TO_STOP);
      await exited;
      clearTimeout(deadline);
    },
  };
};
