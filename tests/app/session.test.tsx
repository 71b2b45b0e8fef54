import { waitFor } from '@testing-library/react-native';

import { fill, gone, logPicks, openAs, shown, startApp, tap } from './support/app';
import { answerWith, drop, loseReply } from './support/network';
import { tokensOf } from './support/phone';
import { runAs, startRuntime } from './support/runtime';
import { aWorkingMill, serverForFile } from './support/server';

const server = serverForFile();
const { at, ok, PASSWORD } = backend;

const REFRESH = 'POST /auth/refresh';

const signIn = async ({ email }) => {
  await fill({ 'E-mail': email, Password: PASSWORD });
  await tap('Sign in');
};

const signOut = async () => {
  await tap('Profile', 'Sign out');
  await shown('Sign out?');
  await tap('Sign out');
  await shown('Forgot password?');
};

const withCountWaiting = async () => {
  const mill = await aWorkingMill(server);
  const { phone, app } = await openAs(server, mill.operator);
  phone.goOffline();
  await logPicks('500');
  await shown('Saved on this phone');
  const own = [{ picks: 500, operatorId: mill.operator.userId }];
  const expectCountToArrive = () =>
    waitFor(async () => expect(await mill.storedCounts()).toMatchObject(own));
  return { ...mill, phone, app, expectCountToArrive };
};

describe('with a count waiting', () => {
  it('signing out says so first', async () => {
    await withCountWaiting();
    await tap('Profile', 'Sign out');

    expect(await shown(/^1 entry waiting/)).toBeOnTheScreen();
  });

  it('the sign-in screen says whose it is', async () => {
    await withCountWaiting();
    await signOut();

    expect(await shown('Test Operator · 1 entry waiting')).toBeOnTheScreen();
  });

  it('the sign-in screen says when it has been refused', async () => {
    const { phone, assign, loom } = await withCountWaiting();
    await signOut();
    await assign(null, [loom]);
    phone.goOnline();

    expect(await shown('Test Operator · 1 entry refused')).toBeOnTheScreen();
  });

  it('its author’s session ends once it has been sent, even after a restart', async () => {
    const { phone, app, expectCountToArrive } = await withCountWaiting();
    const { accessToken } = JSON.parse(await phone.secrets.getItemAsync('tokens'));
    await signOut();
    app.unmount();
    phone.goOnline();
    startApp(phone);

    await expectCountToArrive();
    await waitFor(async () =>
      expect((await backend.call(server, 'POST', '/production', {}, accessToken)).status).toBe(401),
    );
  });

  it('it is sent in its author’s name while another operator uses the phone', async () => {
    const { phone, addMember, expectCountToArrive } = await withCountWaiting();
    const colleague = await addMember('operator', 'Other Operator');
    const mend = phone.disturb('POST /production', drop);
    await signOut();
    phone.goOnline();
    await signIn(colleague);
    await shown('No looms assigned to you now');

    mend();
    phone.goOnline();

    await expectCountToArrive();
  });

  it('a lost refresh reply leaves its author signed in the next day, and it is sent', async () => {
    const { phone, app, expectCountToArrive } = await withCountWaiting();
    const lost = jest.fn(loseReply);
    const mend = phone.disturb(REFRESH, lost);
    server.passMinutes(20);
    phone.goOnline();
    await waitFor(() => expect(lost).toHaveBeenCalled());
    await expect(lost.mock.results[0].value).rejects.toThrow('Network Error');
    app.unmount();

    mend();
    server.setTime(at('07:00', '2027-01-12'));
    startApp(phone);

    expect(await shown('My Looms')).toBeOnTheScreen();
    await expectCountToArrive();
  });

  it('a sign-in that the server has ended keeps it until its author is back', async () => {
    const { phone, operator, expectCountToArrive } = await withCountWaiting();
    const { refreshToken } = JSON.parse(await phone.secrets.getItemAsync('tokens'));
    await ok(operator.post('/auth/logout', { refreshToken }));
    server.passMinutes(20);

    phone.goOnline();
    await gone('My Looms');
    await signIn(operator);

    await expectCountToArrive();
  });
});

describe('a 401', () => {
  it('on five calls together causes one refresh', async () => {
    const { phone, runtime } = await runAs(server, (await server.aMill()).supervisor);
    server.passMinutes(20);

    const calls = Array.from({ length: 5 }, () => runtime.account.send({ url: '/looms' }));
    await Promise.all(calls);

    expect(phone.callsTo('GET /looms')).toBe(10);
    expect(phone.callsTo(REFRESH)).toBe(1);
  });

  it('that outlasts one refresh signs out', async () => {
    const { phone, runtime, state } = await runAs(server, (await server.aMill()).supervisor);
    phone.disturb('GET /looms', answerWith(401, { code: 'not_signed_in', message: 'Sign in' }));

    await expect(runtime.account.send({ url: '/looms' })).rejects.toThrow('Sign in');

    expect(phone.callsTo(REFRESH)).toBe(1);
    expect(state().account.status).toBe('signedOut');
  });

  it('from a captive portal signs nobody out', async () => {
    const { phone, runtime, state } = await runAs(server, (await server.aMill()).supervisor);
    phone.disturb(/./, answerWith(401, '<h1>Log in</h1>', 'text/html'));

    await runtime.memberRuntime.sync.fetch();

    expect(state().account.status).toBe('signedIn');
  });
});

it('a sign-in that was only half saved never opens one person’s outbox as another', async () => {
  const { operator, supervisor } = await server.aMill();
  const app = await runAs(server, operator);
  app.phone.storage.refuseKeys('account');
  await expect(app.runtime.account.signIn(await tokensOf(server, supervisor))).rejects.toThrow();
  app.kill();

  const restarted = await startRuntime(app.phone);

  expect(restarted.state().account.status).toBe('signedOut');
});
