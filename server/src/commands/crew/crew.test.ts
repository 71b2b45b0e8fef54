import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  aPhone,
  at,
  call,
  ok,
  PASSWORD,
  personWith,
  refused,
  statusesOf,
} from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { anEmail, signUp } from '../../../test/mill';

const backend = backendForFile();

const aMillWithAWeaver = async () => {
  const mill = await backend.aMill();
  const { manager, supervisor } = mill;
  const weaver = await ok(manager.post('/members', { name: 'Ramesh Patel' }));
  const path = `/members/${weaver.userId}`;
  const device = await ok(supervisor.post('/devices', { name: 'Wall tablet' }));
  await ok(supervisor.put(`${path}/pin`, { pin: '0420' }));

  return {
    ...mill,
    weaver,
    device,
    path,
    aCode: async () => (await ok(supervisor.post(`${path}/join-code`))).code,
    byPin: (pin = '0420', credential = device.credential) =>
      call(backend, 'POST', '/auth/pin', { credential, userId: weaver.userId, pin }),
  };
};

const join = (code) => call(backend, 'POST', '/auth/join', { code });
const statusWith = async ({ accessToken }, path = '/me') =>
  (await call(backend, 'GET', path, undefined, accessToken)).status;

describe('an operator who is added by name', () => {
  it('is credited with a supervisor’s count', async () => {
    const { weaver, loom, supervisor, assign } = await aMillWithAWeaver();
    await assign(weaver, [loom]);
    await ok(supervisor.count(loom, 30_000));

    expect((await supervisor.report()).operators).toMatchObject([
      { name: 'Ramesh Patel', picks: 30_000 },
    ]);
  });

  it('is told from a namesake by their staff number', async () => {
    const { weaver, loom, manager, assign } = await aMillWithAWeaver();
    await ok(manager.post('/members', { name: 'ramesh  patel', staffNumber: 'W7' }));

    expect(await assign(weaver, [loom])).toMatchObject([{ operatorName: 'Ramesh Patel (4)' }]);
  });

  it('is added once when the list is sent twice', async () => {
    const { manager } = await backend.aMill();
    const operators = [{ id: randomUUID(), name: 'Asha' }];
    await Promise.all([1, 2].map(() => ok(manager.post('/members/batch', { operators }))));

    expect(await ok(manager.get('/members'))).toHaveLength(3 + 1);
  });

  it('cannot have a staff number that is taken', async () => {
    const { manager } = await backend.aMill();
    const operators = [
      { name: 'Asha', staffNumber: 'W1' },
      { name: 'Bina', staffNumber: 'w1' },
    ];

    expect((await manager.post('/members/batch', { operators })).body.message).toBe(
      'Someone else has this staff number: w1',
    );
  });

  it('cannot be a supervisor', async () => {
    const { manager, path } = await aMillWithAWeaver();

    expect(await manager.patch(path, { role: 'supervisor' })).toMatchObject(
      refused(409, 'needs_password'),
    );
  });

  it.each([
    ['new', async () => {}],
    ['that of an unused account', (email) => signUp(backend, { email })],
  ])('stays the same person with an e-mail that is %s', async (_kind, prepare) => {
    const { manager, weaver } = await aMillWithAWeaver();
    const email = anEmail();
    await prepare(email);
    await ok(manager.post('/invites', { email, role: 'operator', userId: weaver.userId }));
    const [{ text: token }] = await backend.mailTo(email);
    await ok(
      call(backend, 'POST', '/auth/accept-invite', {
        token,
        name: weaver.name,
        password: PASSWORD,
      }),
    );

    const { member } = await ok(
      call(backend, 'POST', '/auth/login', { email, password: PASSWORD }),
    );
    expect(member).toMatchObject({ userId: weaver.userId, staffNumber: weaver.staffNumber, email });
  });
});

describe('a join code', () => {
  it('signs its operator in, however it is spaced', async () => {
    const { aCode, weaver } = await aMillWithAWeaver();

    expect((await ok(join([...(await aCode())].join(' ')))).member.userId).toBe(weaver.userId);
  });

  it('works once', async () => {
    const code = await (await aMillWithAWeaver()).aCode();

    expect(await statusesOf([join(code), join(code)])).toEqual([200, 400]);
  });

  it('lasts 15 minutes', async () => {
    const code = await (await aMillWithAWeaver()).aCode();
    backend.passMinutes(15);

    expect(await join(code)).toMatchObject(refused(400, 'bad_join_code'));
  });

  it('is never made for someone with a password', async () => {
    const { supervisor, operator } = await backend.aMill();

    expect(await supervisor.post(`/members/${operator.userId}/join-code`)).toMatchObject(
      refused(409, 'has_password'),
    );
  });

  it('cannot be guessed at without end', async () => {
    backend.setTime(at('11:00'));
    const code = await (await aMillWithAWeaver()).aCode();
    for (const guess of range(100)) await join(String(guess).padStart(10, '0'));

    expect(await join(code)).toMatchObject(refused(429, 'too_many_tries'));
  });

  it('shows its operator who made it', async () => {
    const { aCode, path } = await aMillWithAWeaver();
    backend.passMinutes(1);
    const weaver = personWith(backend, await ok(join(await aCode())));

    expect(await ok(weaver.get(`${path}/access`))).toMatchObject([
      { kind: 'code', by: { name: 'Test Supervisor' }, at: at('07:01') },
      { kind: 'pin' },
    ]);
  });
});

describe('a PIN', () => {
  const lockOut = async () => {
    const mill = await aMillWithAWeaver();
    await Promise.all(range(5).map(() => mill.byPin('9999')));
    return mill;
  };

  it('does not work on another factory’s device', async () => {
    const [{ byPin }, { device }] = [await aMillWithAWeaver(), await aMillWithAWeaver()];

    expect(await byPin('0420', device.credential)).toMatchObject(refused(401, 'wrong_pin'));
  });

  it('is locked by five wrong tries', async () => {
    expect(await (await lockOut()).byPin()).toMatchObject(refused(429, 'pin_locked'));
  });

  it('works again 15 minutes later', async () => {
    const { byPin } = await lockOut();
    backend.passMinutes(15);

    expect((await byPin()).status).toBe(200);
  });

  it('works at once when it is reset', async () => {
    const { byPin, supervisor, path } = await lockOut();
    await ok(supervisor.put(`${path}/pin`, { pin: '135790' }));

    expect((await byPin('135790')).status).toBe(200);
  });

  it('is not for a manager', async () => {
    const { supervisor, manager } = await backend.aMill();

    expect(await supervisor.put(`/members/${manager.userId}/pin`, { pin: '1234' })).toMatchObject(
      refused(409, 'only_operators'),
    );
  });

  it('gives no supervisor’s rights after a promotion', async () => {
    const { manager, operator, device } = await aMillWithAWeaver();
    await ok(manager.put(`/members/${operator.userId}/pin`, { pin: '1234' }));
    const signIn = () =>
      call(backend, 'POST', '/auth/pin', {
        credential: device.credential,
        userId: operator.userId,
        pin: '1234',
      });
    const tokens = await ok(signIn());
    await ok(manager.patch(`/members/${operator.userId}`, { role: 'supervisor' }));

    expect(await statusesOf([signIn(), call(backend, 'POST', '/auth/refresh', tokens)])).toEqual([
      401, 401,
    ]);
  });
});

it('revoking a device ends the sessions made on it, and no others', async () => {
  const { byPin, aCode, supervisor, device } = await aMillWithAWeaver();
  const [onDevice, onOwnPhone] = [await ok(byPin()), await ok(join(await aCode()))];
  await ok(supervisor.patch(`/devices/${device.id}`, { revoked: true }));

  expect([await statusWith(onDevice), await statusWith(onOwnPhone)]).toEqual([401, 200]);
});

describe('a session that is signed out with writes waiting', () => {
  const signedOut = async () => {
    const mill = await backend.aMill();
    const phone = await aPhone(mill.supervisor);
    const { tokens } = mill.supervisor;
    await ok(call(backend, 'POST', '/auth/logout', { ...tokens, keepSending: true }));
    return { ...mill, phone, tokens };
  };

  it('sends them', async () => {
    const { loom, tokens } = await signedOut();
    const count = { id: randomUUID(), loomId: loom.id, picks: 500 };

    expect((await call(backend, 'POST', '/production', count, tokens.accessToken)).status).toBe(
      201,
    );
  });

  it('reads nothing, even with new tokens', async () => {
    const renewed = await ok(call(backend, 'POST', '/auth/refresh', (await signedOut()).tokens));

    expect(await statusWith(renewed, '/members')).toBe(401);
  });

  it('gets no pushes', async () => {
    const { manager, loom, phone } = await signedOut();
    await ok(manager.startStoppage(loom, { kind: 'breakdown' }));

    expect(await backend.pushesTo(phone)).toEqual([]);
  });
});
