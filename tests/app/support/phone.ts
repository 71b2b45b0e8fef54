import { AppState } from 'react-native';
import { WebSocket } from 'ws';

import { fakePush } from '@/dev/phone/fakePush';
import { Account } from '@/services/api/Account';

import { memorySecrets, memoryStorage } from './memoryStores';
import { drop } from './network';

const matches = (route, wanted) =>
  typeof wanted === 'string' ? route === wanted : wanted.test(route);

/** The services of one phone: real HTTP and sockets to the server, behind a switch. */
export const phoneFor = (server, overrides = {}) => {
  const sockets = new Set();
  const watchers = new Set();
  const requests = [];
  const faults = new Map();
  let isOnline = true;

  const setOnline = (online) => {
    isOnline = online;
    if (!online) sockets.forEach((socket) => socket.terminate());
    watchers.forEach((watcher) => watcher());
  };

  return {
    apiUrl: server.url,
    httpAdapter: (request) => {
      const route = `${request.method.toUpperCase()} ${request.url}`;
      requests.push(route);
      const [, send = httpAdapter] = [...faults].find(([wanted]) => matches(route, wanted)) ?? [];
      // A busy machine must not look like a lost connection.
      return isOnline ? send({ ...request, timeout: 0 }) : drop();
    },
    openSocket: (url) => {
      const socket = new WebSocket(url);
      sockets.add(socket);
      if (!isOnline) socket.terminate();
      return socket;
    },
    network: {
      onChange: (watcher) => {
        watchers.add(watcher);
        return () => watchers.delete(watcher);
      },
    },
    storage: memoryStorage(),
    secrets: memorySecrets(),
    push: fakePush(),
    sharing: {
      sharePdf: jest.fn(async () => {}),
      shareCsv: jest.fn(async () => {}),
      shareWorkbook: jest.fn(async () => {}),
      removeFiles: async () => {},
    },
    now: () => Date.parse(server.now()),
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    /** Hands a route's requests, such as "POST /production", to a fault. Returns how to mend it. */
    disturb: (route, fault) => {
      faults.set(route, fault);
      return () => faults.delete(route);
    },
    callsTo: (wanted) => requests.filter((route) => matches(route, wanted)).length,
    /** The open sockets hear no more, but do not close. */
    silenceSockets: () => sockets.forEach((socket) => (socket.onmessage = null)),
    ...overrides,
  };
};

/** Sends the app to the "background", or makes it "active". */
export const moveApp = (state) => AppState.addEventListener.mock.lastCall[1](state);

export const tokensOf = (server, { email }) =>
  backend.ok(backend.call(server, 'POST', '/auth/login', { email, password: backend.PASSWORD }));

/** A phone on which someone is already signed in. */
export const phoneOf = async (server, person, overrides?) => {
  const phone = phoneFor(server, overrides);
  await new Account(phone, async () => {}).signIn(await tokensOf(server, person));
  return phone;
};
