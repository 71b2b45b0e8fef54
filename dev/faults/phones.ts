import type { Floor, Tile } from '@weftwatch/domain/contracts/floor';
import type { LiveMessage } from '@weftwatch/domain/contracts/live';

import { apiOf, bodyOf } from '../bench/http';
import { openSocket } from '../bench/sockets';
import type { Servers } from './servers';

/** What every role is told at once. Gateway counts reach only some phones, and later. */
const essenceOf = (tile: Tile) => `${tile.status} ${tile.gatewayId ? '' : tile.picks}`;

/** Follows the floor as the app does: it reconnects, and fetches whenever it is told to. */
export const startPhone = async ({ insist }: Servers, accessToken: string) => {
  const shown = new Map<string, { asOf: string; essence: string }>();
  const show = (tiles: Tile[]) => {
    for (const tile of tiles.filter(({ id, asOf }) => asOf >= (shown.get(id)?.asOf ?? ''))) {
      shown.set(tile.id, { asOf: tile.asOf, essence: essenceOf(tile) });
    }
  };
  const fetchFloor = async () =>
    show((await bodyOf(insist((port) => apiOf(port, accessToken).get<Floor>('/floor')))).looms);

  let hangUp: () => void;
  const connect = async () => {
    const socket = await insist((port) => openSocket(port, accessToken));
    hangUp = () => socket.terminate();
    socket.on('error', hangUp);
    socket.once('close', () => void connect());
    socket.on('message', (data) => {
      const message: LiveMessage = JSON.parse(String(data));
      if (message.type === 'looms') show(message.looms);
      if (message.type === 'resync') void fetchFloor();
    });
    await fetchFloor();
  };

  await connect();
  return {
    hangUp: () => hangUp(),
    shows: ({ looms }: Floor) =>
      looms.every((tile) => shown.get(tile.id)?.essence === essenceOf(tile)),
  };
};

export type Phone = Awaited<ReturnType<typeof startPhone>>;
