import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

// Left alone, Chromium calls home at every start.
const QUIET_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

const findOnPath = () =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => PROGRAM_NAMES.map((name) => path.join(folder, name)))
    .find((program) => existsSync(program));

export const launchBrowser = () => {
  const executablePath = process.env.CHROMIUM_PATH || findOnPath();
  if (!executablePath) {
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to the program.');
  }
  return chromium.launch({ executablePath, args: QUIET_FLAGS });
};
