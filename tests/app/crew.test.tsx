import { waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { i18n } from '@/locales';

import { fill, gone, logPicks, openAs, shown, startApp, tap, tile } from './support/app';
import { drop } from './support/network';
import { phoneFor } from './support/phone';
import { aWorkingMill, serverForFile } from './support/server';

const server = serverForFile();
const { at, ok, PASSWORD } = backend;

afterEach(() => i18n.changeLanguage('en'));

it('a manager enters 22 weavers with four taps and a paste', async () => {
  const { manager } = await server.aMill();
  await openAs(server, manager);

  await tap('Settings', 'Users', 'Add operators');
  await fill({
    Names: range(22)
      .map((number) => `${number + 1}. Weaver ${'X'.repeat(number + 1)}`)
      .join('\n'),
  });
  await tap('Add 22 operators');

  await gone('Add 22 operators');
  expect(await ok(manager.get('/members'))).toHaveLength(3 + 22);
});

it('a supervisor sets a weekly swap from Monday with four taps', async () => {
  const shifts = [
    { name: 'Day', start: '06:00', end: '18:00' },
    { name: 'Night', start: '18:00', end: '06:00' },
  ];
  await openAs(server, (await aWorkingMill(server, { shifts })).supervisor);

  await tap('Settings', 'Assignments', 'Swap crews');
  await shown('Day → Night');
  await tap('Save');

  expect(await shown(/^Next swap: Mon, .*18/)).toBeOnTheScreen();
});

it('an operator joins with the code that a supervisor shows', async () => {
  const { manager, supervisor } = await server.aMill();
  await ok(manager.post('/members', { name: 'Asha' }));
  const { app } = await openAs(server, supervisor);
  await tap('Settings', 'Users', 'Asha', 'Show join code');
  const code = (await shown(/^\d{5} \d{5}$/)).props.children.replace(' ', '');
  app.unmount();

  startApp(phoneFor(server));
  await tap('I have a join code', ...code, 'Join the factory');

  expect(await shown('No looms assigned to you now')).toBeOnTheScreen();
});

describe('an operator who joins by code', () => {
  const joinedAs = async (person) => {
    const mill = await aWorkingMill(server);
    const asha = await ok(mill.manager.post('/members', person));
    await mill.assign(asha, [mill.loom]);
    const newCode = () => ok(mill.manager.post(`/members/${asha.userId}/join-code`, {}));
    const phone = phoneFor(server);
    startApp(phone);
    await tap('I have a join code', ...(await newCode()).code, 'Join the factory');
    await shown(tile('L01'));
    return { ...mill, phone, newCode };
  };

  it('gets their own language on a phone that is in English', async () => {
    await joinedAs({ name: 'Asha', language: 'hi' });

    expect(await shown(i18n.t('myLooms.title', { lng: 'hi' }))).toBeOnTheScreen();
  });

  it('on a second phone loses no count that waits on the first', async () => {
    const { phone, manager, newCode, storedCounts } = await joinedAs({ name: 'Asha' });
    phone.goOffline();
    await logPicks('500');
    await gone('Save');
    await ok(manager.post('/auth/join', await newCode()));

    phone.goOnline();

    await waitFor(async () => expect(await storedCounts()).toMatchObject([{ picks: 500 }]));
  });
});

describe('a shared device', () => {
  const share = async () => {
    await tap('Settings', 'Shared devices', 'Share this device');
    await fill({ Name: 'Wall tablet' });
    await tap('Share it and sign out');
  };
  const givePin = (name, pin = '0420') => tap(name, ...pin, 'Open');

  /** On L01, Asha has shift A and Bina shift B. */
  const aSharedDevice = async (binaSpeaks = 'en') => {
    const mill = await aWorkingMill(server);
    const { manager, shifts, loom } = mill;
    const [asha, bina] = await ok(
      manager.post('/members/batch', {
        operators: [{ name: 'Asha' }, { name: 'Bina', language: binaSpeaks }],
      }),
    );
    await mill.assign(asha, [loom]);
    await mill.assign(bina, [loom], { shiftId: shifts.B.id });
    for (const { userId } of [asha, bina])
      await ok(manager.put(`/members/${userId}/pin`, { pin: '0420' }));

    const opened = await openAs(server, mill.supervisor);
    await share();
    await shown('Who are you?');
    return { ...mill, ...opened, asha };
  };

  const usedByBoth = async () => {
    const device = await aSharedDevice();
    for (const name of ['Bina', 'Asha']) {
      await givePin(name);
      await shown(tile('L01'));
      await tap('Switch');
    }
    return device;
  };

  it('credits two operators rightly across the bell with no network, without the first coming back', async () => {
    const { phone, manager } = await usedByBoth();
    server.setTime(at('13:58'));
    phone.goOffline();
    await givePin('Asha');
    await logPicks('250000');
    await gone('Save');
    await tap('Stop: L01', 'Warp break', 'Confirm stop');
    await tap('Switch');
    server.setTime(at('14:30'));
    await givePin('Bina');
    await tap('End stop: L01');
    server.setTime(at('14:32'));
    await logPicks('900');
    await gone('Save');

    phone.goOnline();

    await waitFor(async () =>
      expect((await manager.report()).operators).toMatchObject([
        { name: 'Asha', picks: 250_000, downtimeMinutes: 2 },
        { name: 'Bina', picks: 900, downtimeMinutes: 30 },
      ]),
    );
  });

  it('shows that an entry waits whose author has been removed', async () => {
    const { phone, manager, asha } = await usedByBoth();
    phone.goOffline();
    await givePin('Asha');
    await logPicks('500');
    await gone('Save');
    await tap('Switch');
    await shown('Retry');
    await ok(manager.patch(`/members/${asha.userId}`, { active: false }));

    phone.goOnline();
    await tap('Retry');

    expect(await shown('Asha · 1 entry waiting')).toBeOnTheScreen();
  });

  it('locks a PIN after five wrong tries with no network', async () => {
    const { phone } = await usedByBoth();
    phone.goOffline();

    await tap('Asha');
    for (const pin of ['1111', '2222', '3333', '4444', '5555']) {
      await tap(...pin, 'Open');
      await shown(/^PIN: ?$/);
    }
    await tap(...'0420', 'Open');

    expect(await shown(/^Too many wrong PINs/)).toBeOnTheScreen();
  });

  it('takes a PIN that was reset a moment ago', async () => {
    const { manager, asha } = await usedByBoth();
    await ok(manager.put(`/members/${asha.userId}/pin`, { pin: '7777' }));

    await givePin('Asha', '7777');

    expect(await shown(tile('L01'))).toBeOnTheScreen();
  });

  it('opens in each operator’s language', async () => {
    await aSharedDevice('gu');

    await givePin('Bina');

    expect(await shown(i18n.t('myLooms.title', { lng: 'gu' }))).toBeOnTheScreen();
  });

  it('goes back to the names after three idle minutes', async () => {
    const { phone } = await aSharedDevice();
    await givePin('Asha');
    await shown(tile('L01'));

    server.passMinutes(3);
    phone.goOnline();

    expect(await shown('Who are you?')).toBeOnTheScreen();
  });

  it('shows the names after a restart', async () => {
    const { phone, app } = await aSharedDevice();
    await givePin('Asha');
    await shown(tile('L01'));

    app.unmount();
    startApp(phone);

    expect(await shown('Who are you?')).toBeOnTheScreen();
  });

  it('keeps its floor current after a restart, before anyone has given a PIN', async () => {
    const { phone, app } = await usedByBoth();
    app.unmount();
    const fetches = phone.callsTo('GET /floor');

    startApp(phone);

    await waitFor(() => expect(phone.callsTo('GET /floor')).toBeGreaterThan(fetches));
  });

  it('becomes an ordinary phone once it is revoked', async () => {
    const { manager } = await aSharedDevice();
    await givePin('Asha');
    await shown(tile('L01'));

    const [{ id }] = await ok(manager.get('/devices'));
    await ok(manager.patch(`/devices/${id}`, { revoked: true }));

    expect(await shown('Forgot password?')).toBeOnTheScreen();
  });

  it('is taken back with a supervisor’s password', async () => {
    const { supervisor } = await aSharedDevice();

    await tap('Stop sharing');
    await fill({ 'E-mail': supervisor.email, Password: PASSWORD });
    await tap('Sign in');

    await shown('Reports');
    expect(await ok(supervisor.get('/devices'))).toMatchObject([{ revoked: true }]);
  });

  it('cannot be made of a phone on which a supervisor’s entry waits', async () => {
    const { phone } = await openAs(server, (await server.aMill()).supervisor);
    phone.disturb(/^POST \/looms/, drop);
    await tap(tile('L01'), 'Start loom', 'Back');

    await share();

    expect(await shown(/^Entries on this device have not been sent/)).toBeOnTheScreen();
  });
});
