import { once } from 'node:events';

import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { backendForFile } from '../../test/backendForFile';
import { startServer } from '../startServer';
import { addressOf } from './params';
import { encryptedOnly } from './transport';

const backend = backendForFile();

const THIS_MACHINE = '127.0.0.1';
const ANOTHER_MACHINE = '192.0.2.1';

const aServerBehind = async (proxy, front?) => {
  const transport = {
    host: THIS_MACHINE,
    port: 0,
    trustedProxies: [proxy],
    accepts: encryptedOnly([proxy]),
  };
  const { port, stop } = await startServer(backend.services, transport, front);
  onTestFinished(stop);
  const origin = `${THIS_MACHINE}:${port}`;
  return {
    get: async (path, headers?) => (await fetch(`http://${origin}${path}`, { headers })).json(),
    openSocket: (headers?) => once(new WebSocket(`ws://${origin}/live`, { headers }), 'open'),
  };
};

describe('a server behind a proxy', () => {
  it.each([
    [THIS_MACHINE, 'https', 'not_signed_in'],
    [THIS_MACHINE, 'http', 'https_required'],
    [THIS_MACHINE, 'https, http', 'https_required'],
    [ANOTHER_MACHINE, 'https', 'https_required'],
  ])('at %s answers a request marked "%s" with %s', async (proxy, protocol, code) => {
    const { get } = await aServerBehind(proxy);

    expect(await get('/floor', { 'x-forwarded-proto': protocol })).toMatchObject({ code });
  });

  it('answers /health in the clear', async () => {
    const { get } = await aServerBehind(ANOTHER_MACHINE);

    expect(await get('/health')).toEqual({ status: 'ok' });
  });

  it.each(['https', 'wss'])('takes a socket marked "%s"', async (protocol) => {
    const { openSocket } = await aServerBehind(THIS_MACHINE);

    await expect(openSocket({ 'x-forwarded-proto': protocol })).resolves.toEqual([]);
  });

  it('refuses a socket in the clear', async () => {
    const { openSocket } = await aServerBehind(THIS_MACHINE);

    await expect(openSocket()).rejects.toThrow('403');
  });

  it.each([
    [THIS_MACHINE, '198.51.100.7'],
    [ANOTHER_MACHINE, THIS_MACHINE],
  ])('at %s counts a forwarded request against %s', async (proxy, address) => {
    const echoAddress = (request, response) => void response.json(addressOf(request));
    const { get } = await aServerBehind(proxy, [echoAddress]);

    expect(await get('/', { 'x-forwarded-for': '198.51.100.7' })).toBe(address);
  });
});
