import { fakePush } from '@/dev/phone/fakePush';

import { memorySecrets, memoryStorage } from './memoryStores';

/** The services of one phone: real HTTP and sockets to the server, behind a switch. */
export const phoneFor = (server, overrides = {}) => {
  const sockets = new Set();
  const watchers = new Set();
  let isOnline = true;

  const setOnline = (online) => {
    isOnline = online;
    if (!online) sockets.forEach((socket) => socket.terminate());
    watchers.forEach((watcher) => watcher());
  };

  return {
    apiUrl: server.url,
    httpAdapter: (request) =>
      isOnline ? httpAdapter(request) : Promise.reject(new Error('Network Error')),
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
    sharing: { sharePdf: jest.fn(async () => {}), shareCsv: jest.fn(async () => {}) },
    now: () => Date.parse(server.now()),
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    ...overrides,
  };
};
