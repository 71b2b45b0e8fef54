import {
  createServer as createPlainServer,
  type IncomingMessage,
  type RequestListener,
} from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import { TLSSocket } from 'node:tls';

import proxyAddr from 'proxy-addr';

/** Where the server listens, and which traffic it takes. */
export interface Transport {
  host: string;
  port: number;
  tls?: { cert: string; key: string };
  /** Addresses and ranges whose `X-Forwarded-*` headers are believed. */
  trustedProxies: string[];
  accepts(request: IncomingMessage): boolean;
}

// Some proxies say "wss" for a socket, and a chain of them lists every hop.
const ENCRYPTED = /^(https|wss)(, *(https|wss))*$/i;

/** Takes what came over our own TLS, or over that of a trusted proxy. */
export const encryptedOnly = (trustedProxies: string[]): Transport['accepts'] => {
  const isTrusted = proxyAddr.compile(trustedProxies);
  return ({ socket, headers }) =>
    socket instanceof TLSSocket ||
    (isTrusted(socket.remoteAddress ?? '', 0) &&
      ENCRYPTED.test(String(headers['x-forwarded-proto'])));
};

// Longer than the minute for which load balancers keep an idle connection.
const options = { keepAliveTimeout: 65_000, requestTimeout: 120_000 };

export const createHttpServer = ({ tls }: Transport, app: RequestListener) =>
  tls ? createTlsServer({ ...options, ...tls }, app) : createPlainServer(options, app);
