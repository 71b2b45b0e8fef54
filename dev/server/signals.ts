import { spawnSync } from 'node:child_process';

import { attempt } from 'es-toolkit';

const CHECK_EVERY = 250;

const parentOf = (pid: number) =>
  Number(spawnSync('ps', ['-o', 'ppid=', '-p', String(pid)], { encoding: 'utf8' }).stdout);

const isRunning = (pid: number) => attempt(() => process.kill(pid, 0))[0] === null;

/** npm hands a signal to the shell that runs tsx, and Debian's shell dies without passing it on. */
export const stopWithNpm = () => {
  const shell = process.env.npm_lifecycle_event && parentOf(process.ppid);
  if (!shell || !isRunning(shell)) return;
  setInterval(() => {
    if (!isRunning(shell)) process.kill(process.pid, 'SIGTERM');
  }, CHECK_EVERY).unref();
};

/** Settles on Ctrl-C and the like. It keeps listening, since one signal can arrive twice. */
export const stopRequested = () =>
  new Promise<void>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
