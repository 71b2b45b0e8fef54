import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

export const isEveryInterface = (host: string) => host === '0.0.0.0' || host === '::';

/** Where this machine itself reaches a server that listens on `host`. */
export const localUrl = (host: string, port: number) => {
  if (isEveryInterface(host)) return `http://127.0.0.1:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
};

export const isLoopback = (host: string) => /^(localhost|127\..*|::1)$/.test(host);

/** This machine's address for a phone, if one can reach a server that listens on `host`. */
export const lanAddress = (host: string) => {
  if (isLoopback(host)) return undefined;
  if (!isEveryInterface(host)) return host;
  return Object.values(networkInterfaces())
    .flat()
    .find((found) => found?.family === 'IPv4' && !found.internal)?.address;
};
