import { once } from 'node:events';

import express from 'express';
import { describe, expect, it, onTestFinished } from 'vitest';

import { relaySender } from './relaySender';

const PUSH = { token: 'device', title: 'L01 stopped', body: 'Warp break', alertId: 'alert' };

// The answers are those of `pushHandler` in gorush's router/server.go.
const SENT = { success: 'ok', counts: 1, logs: [] };
const failed = (error) => ({
  ...SENT,
  logs: [{ type: 'failed-push', platform: 'ios', token: '******', message: PUSH.body, error }],
});

const aRelay = async (answer, status = 200) => {
  const requests = [];
  const server = express()
    .post('/api/push', express.json(), (request, response) => {
      requests.push(request);
      response.status(status).set('connection', 'close').send(answer);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const url = `http://127.0.0.1:${server.address().port}`;
  const send = (platform = 'ios', settings?) =>
    relaySender({ url, iosBundleId: 'app.example', ...settings }).send({ ...PUSH, platform });
  return { server, url, requests, send };
};

describe('the relay sender', () => {
  const notification = {
    notif_id: 'alert',
    tokens: ['device'],
    title: 'L01 stopped',
    message: 'Warp break',
    priority: 'high',
    sound: 'default',
    data: { body: { alertId: 'alert' } },
  };

  it.each([
    ['ios', { platform: 1, topic: 'app.example', push_type: 'alert' }],
    ['android', { platform: 2 }],
  ])('posts a notification for %s in the format of gorush', async (platform, fields) => {
    const { send, requests } = await aRelay(SENT);

    expect(await send(platform)).toBe('sent');
    expect(requests[0].body).toEqual({ notifications: [{ ...notification, ...fields }] });
  });

  it.each(['/', '/api/push', '/api/push/'])('takes an address that ends in %s', async (path) => {
    const { send, url } = await aRelay(SENT);

    expect(await send('ios', { url: url + path })).toBe('sent');
  });

  it('presents the token of a relay that asks for one', async () => {
    const { send, requests } = await aRelay(SENT);

    await send('ios', { token: 'secret' });

    expect(requests[0].headers.authorization).toBe('Bearer secret');
  });

  it.each(['Unregistered', 'Requested entity was not found.'])(
    'reports a dead token on "%s"',
    async (error) => {
      expect(await (await aRelay(failed(error))).send()).toBe('unregistered');
    },
  );

  it.each([
    ['delivery fails behind a 200', failed('ServiceUnavailable'), 200, 'could not deliver'],
    ['the queue is full', failed('max capacity reached'), 200, 'could not deliver'],
    ['the platform is turned off', { ...SENT, counts: 0 }, 200, 'ios turned off'],
    ['it is not let in', { code: 401, message: 'Unauthorized' }, 401, 'answered 401'],
    ['something else answers', '<html>Welcome</html>', 200, 'JSON'],
  ])('fails, to be tried again, when %s', async (_name, answer, status, message) => {
    await expect((await aRelay(answer, status)).send()).rejects.toThrow(message);
  });

  it('fails, to be tried again, when the connection drops', async () => {
    const { server, send } = await aRelay(SENT);
    server.prependListener('request', ({ socket }) => socket.destroy());

    await expect(send()).rejects.toThrow('fetch failed');
  });
});
