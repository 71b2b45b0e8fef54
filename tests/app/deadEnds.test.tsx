import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fill, openAs, shown, startApp, tap, tile } from './support/app';
import { loseReply } from './support/network';
import { phoneFor, phoneOf } from './support/phone';
import { serverForFile } from './support/server';

const server = serverForFile();
const { anEmail, call, ok, PASSWORD } = backend;

describe('someone with no factory', () => {
  const aRemovedOperator = async () => {
    const { manager, operator } = await server.aMill();
    await openAs(server, operator);
    const setActive = (active) => ok(manager.patch(`/members/${operator.userId}`, { active }));
    await setActive(false);
    return { setActive, notice: await shown('You were removed from Test Mill') };
  };

  it('is told that they were removed', async () => {
    expect((await aRemovedOperator()).notice).toBeOnTheScreen();
  });

  it('is back at work once they are brought back', async () => {
    const { setActive } = await aRemovedOperator();
    await setActive(true);

    await tap('Check again');

    expect(await shown('No looms assigned to you now')).toBeOnTheScreen();
  });

  const aNewcomer = async () => {
    const email = anEmail();
    await backend.signUp(server, { email });
    const phone = await phoneOf(server, { email });
    startApp(phone);
    return phone;
  };

  it('reaches the factory whose creation they never heard back about', async () => {
    (await aNewcomer()).disturb('POST /factory', loseReply);
    await fill({ 'Factory name': 'New Mill' });

    await tap('Create factory');

    expect(await shown('Add looms')).toBeOnTheScreen();
  });

  it.each(['India', 'Mumbai', 'IST'])('finds their time zone by “%s”', async (words) => {
    await aNewcomer();
    await tap('Time zone');

    await fill({ Search: words });

    expect(await shown('Asia/Kolkata')).toBeOnTheScreen();
  });
});

describe('an invite', () => {
  const openInvite = async (mill, phone) => {
    const token = await mill.invite('operator');
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`weftwatch://invite?token=${token}`);
    startApp(phone);
    await fill({ 'Your name': 'New Weaver', 'New password': PASSWORD });
    await tap('Join the factory');
  };

  const overASupervisor = async () => {
    const mill = await server.aMill();
    const phone = await phoneOf(server, mill.supervisor);
    const tokens = JSON.parse(await phone.secrets.getItemAsync('tokens'));
    await openInvite(mill, phone);
    return tokens;
  };

  it('that is opened while someone is signed in names its factory and role, and asks', async () => {
    await overASupervisor();

    expect(await shown(/^Test Supervisor is signed in on this phone/)).toBeOnTheScreen();
    expect(await shown('Join Test Mill as Operator')).toBeOnTheScreen();
  });

  it('ends the session of whoever was signed in', async () => {
    const { accessToken } = await overASupervisor();

    await tap('Sign out and join');

    await waitFor(async () =>
      expect((await call(server, 'GET', '/me', undefined, accessToken)).status).toBe(401),
    );
  });

  it('whose reply is lost leads to signing in', async () => {
    const phone = phoneFor(server);
    phone.disturb('POST /auth/accept-invite', loseReply);
    await openInvite(await server.aMill(), phone);
    await shown(/^This invite has been accepted/);

    await tap('Sign in');
    await fill({ Password: PASSWORD });
    await tap('Sign in');

    expect(await shown('No looms assigned to you now')).toBeOnTheScreen();
  });
});

describe('a password reset', () => {
  const askForCode = async ({ email }) => {
    startApp(phoneFor(server));
    await fill({ 'E-mail': email });
    await tap('Forgot password?', 'Send code');
    await shown('8-digit code');
    return /\d{8}/.exec((await server.mailTo(email)).at(-1).text)[0];
  };

  it.each(['૦૧૨૩૪૫૬૭૮૯', '०१२३४५६७८९'])('takes its code in the digits %s', async (digits) => {
    const code = await askForCode((await server.aMill()).manager);

    await fill({
      '8-digit code': code.replace(/\d/g, (digit) => digits[digit]),
      'New password': 'a new password',
    });
    await tap('Set password');

    expect(await shown(tile('L01'))).toBeOnTheScreen();
  });

  it('lifts the lock of ten wrong passwords', async () => {
    const { manager } = await server.aMill();
    const signIn = (password) =>
      call(server, 'POST', '/auth/login', { email: manager.email, password });
    for (let tries = 0; tries < 10; tries += 1) await signIn('wrong');

    await fill({ '8-digit code': await askForCode(manager), 'New password': 'a new password' });
    await tap('Set password');
    await shown(tile('L01'));

    expect((await signIn('a new password')).status).toBe(200);
  });
});
