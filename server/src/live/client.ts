import type * as Api from '@weftwatch/domain/contracts/types';
import type { WebSocket } from 'ws';

// More than two full floors of 5,000 looms.
const MAX_UNREAD_BYTES = 8 * 1024 * 1024;

export interface LiveClient {
  socket: WebSocket;
  member: Api.Member;
  accessToken: string;
  expiresAt: number;
}

/** One that has stopped reading is cut off. It fetches afresh when it comes back. */
export const sendTo = (clients: Iterable<LiveClient>, message: Api.LiveMessage) => {
  const bytes = Buffer.from(JSON.stringify(message));
  for (const { socket } of clients) {
    if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
    else socket.send(bytes, { binary: false });
  }
};
