import { isIPv6 } from 'node:net';

export const isEveryInterface = (host: string) => host === '0.0.0.0' || host === '::';

/** Where this machine itself reaches a server that listens on `host`. */
export const localUrl = (host: string, port: number) => {
  if (isEveryInterface(host)) return `http://127.0.0.1:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
};
