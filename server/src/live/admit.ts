import { CLOSE_UNAUTHORISED, liveAuthSchema } from '@weftwatch/domain/contracts/live';
import { SECOND } from '@weftwatch/domain/time';
import { attempt } from 'es-toolkit';
import type { WebSocket } from 'ws';

import { callerWith } from '../queries/accounts/accessTokens';
import type { Services } from '../services';
import { CLOSE_TRY_AGAIN, type Hub } from './Hub';

export const TIME_TO_AUTHENTICATE = 10 * SECOND;
const PING_EVERY = 30 * SECOND;
const MOST_UNANSWERED_PINGS = 2;
const MOST_MESSAGES = 100;
const CLOSE_POLICY = 1008;

const authenticate = async (services: Services, hub: Hub, socket: WebSocket, text: string) => {
  const [, message] = attempt(() => liveAuthSchema.parse(JSON.parse(text)));
  const caller = message && (await callerWith(services, message.accessToken));
  if (!message || !caller?.member) return socket.close(CLOSE_UNAUTHORISED);

  const { member, expiresAt } = caller;
  const { accessToken } = message;
  if (socket.readyState === socket.OPEN) hub.add({ socket, member, accessToken, expiresAt });
};

/** Every WebSocket client answers pings by itself, unless it has gone or stopped reading. */
const dropWhenSilent = (socket: WebSocket) => {
  let unanswered = 0;
  const pings = setInterval(() => {
    unanswered += 1;
    if (unanswered > MOST_UNANSWERED_PINGS) socket.terminate();
    else socket.ping();
  }, PING_EVERY);
  socket.on('pong', () => (unanswered = 0));
  socket.once('close', () => clearInterval(pings));
};

/** A socket joins the hub when its first message holds a good token. It has no more to say. */
export const admit = (services: Services, hub: Hub, socket: WebSocket) => {
  const deadline = setTimeout(() => socket.close(CLOSE_UNAUTHORISED), TIME_TO_AUTHENTICATE);
  socket.once('close', () => clearTimeout(deadline));
  socket.on('error', (error) => services.log.debug({ err: error }, 'Socket failed'));
  dropWhenSilent(socket);

  let messages = 0;
  socket.on('message', (data) => {
    messages += 1;
    if (messages > MOST_MESSAGES) socket.close(CLOSE_POLICY);
    if (messages > 1) return;
    clearTimeout(deadline);
    authenticate(services, hub, socket, String(data)).catch(() => socket.close(CLOSE_TRY_AGAIN));
  });
};
