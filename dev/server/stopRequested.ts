/** Settles on Ctrl-C and the like. It keeps listening, since npm passes the same signal on again. */
export const stopRequested = () =>
  new Promise<void>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
