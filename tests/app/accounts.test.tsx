import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fill, gone, openAs, serverForFile, shown, startApp, tap, tile } from './support/app';
import { phoneFor } from './support/phone';

const server = serverForFile();
const { anEmail, ok, PASSWORD } = backend;

const signIn = async (email, password) => {
  await fill({ 'E-mail': email, Password: password });
  await tap('Sign in');
};

describe('signing in', () => {
  it('leads an operator to their own three tabs, whatever case the e-mail is typed in', async () => {
    const { operator } = await server.aMill();
    startApp(phoneFor(server));

    await signIn(` ${operator.email.toUpperCase()} `, PASSWORD);

    expect(await shown('No looms assigned to you now')).toBeOnTheScreen();
    expect(screen.getByLabelText('Profile')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Reports')).toBeNull();
  });

  it('shows wrong details inline', async () => {
    startApp(phoneFor(server));

    await signIn(anEmail(), 'not the password');

    expect(await shown('Wrong e-mail or password')).toBeOnTheScreen();
  });

  it('offers a retry when the server cannot be reached', async () => {
    const { manager } = await server.aMill();
    const phone = phoneFor(server);
    phone.goOffline();
    startApp(phone);
    await signIn(manager.email, PASSWORD);
    await shown(/^The server cannot be reached/);

    phone.goOnline();
    await tap('Retry');

    expect(await shown(tile('L01'))).toBeOnTheScreen();
  });

  it('works with a new password chosen by a mailed code', async () => {
    const { manager } = await server.aMill();
    startApp(phoneFor(server));
    await fill({ 'E-mail': manager.email });
    await tap('Forgot password?', 'Send code');
    await shown('8-digit code');
    const [code] = /\d{8}/.exec((await server.mailTo(manager.email)).at(-1).text);

    await fill({ '8-digit code': code, 'New password': 'a new password' });
    await tap('Set password');

    expect(await shown(tile('L01'))).toBeOnTheScreen();
  });
});

it('tells a stranger to ask for an invite once sign-up is closed', async () => {
  await server.aMill();
  const closed = jest.replaceProperty(server.services, 'isSignUpOpen', false);
  startApp(phoneFor(server));

  await tap('Sign up');
  await fill({ 'Your name': 'Stranger', 'E-mail': anEmail(), Password: PASSWORD });
  await tap('Create account');

  expect(await screen.findByRole('alert')).toHaveTextContent(/invite/);
  closed.restore();
});

describe('an invite', () => {
  const join = async () => {
    await fill({ 'Your name': 'New Weaver', 'New password': PASSWORD });
    await tap('Join the factory');
  };

  it('is accepted from the link that starts the app', async () => {
    const token = await (await server.aMill()).invite('operator');
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`weftwatch://invite?token=${token}`);
    startApp(phoneFor(server));

    await join();

    expect(await shown('No looms assigned to you now')).toBeOnTheScreen();
  });

  it('is accepted from a pasted token', async () => {
    const token = await (await server.aMill()).invite('supervisor');
    startApp(phoneFor(server));
    await tap('I have an invite');

    await fill({ 'Invite link or token': ` ${token}\n` });
    await join();

    expect(await shown(tile('L01'))).toBeOnTheScreen();
  });

  it('is sent from Users, and listed as pending', async () => {
    const email = anEmail();
    await openAs(server, (await server.aMill()).manager);

    await tap('Settings', 'Users', 'Invite someone', 'Supervisor');
    await fill({ 'E-mail': email });
    await tap('Send invite');

    expect(await shown('Supervisor · Invite pending')).toBeOnTheScreen();
    expect(await server.mailTo(email)).toHaveLength(1);
  });

  it('can be resent', async () => {
    const { manager, invite } = await server.aMill();
    const email = anEmail();
    await invite('operator', email);
    await openAs(server, manager);

    await tap('Settings', 'Users', email, 'Resend invite');
    await shown('Invite sent');

    expect(await server.mailTo(email)).toHaveLength(2);
  });

  it('can be revoked', async () => {
    const { manager, invite } = await server.aMill();
    await invite('operator');
    await openAs(server, manager);

    await tap('Settings', 'Users', 'Operator · Invite pending', 'Revoke invite', 'Revoke invite');
    await gone('Operator · Invite pending');

    expect(await ok(manager.get('/invites'))).toEqual([]);
  });
});

describe('members', () => {
  it('a supervisor is given their shifts', async () => {
    const { manager, supervisor, shifts } = await server.aMill();
    await openAs(server, manager);

    await tap('Settings', 'Users', 'Test Supervisor', 'B', 'Save');
    await gone('Their shifts');

    expect((await ok(supervisor.get('/me'))).shiftIds).toEqual([shifts.B.id]);
  });

  it('the last manager cannot step down', async () => {
    await openAs(server, (await server.aMill()).manager);

    await tap('Settings', 'Users', /^Manager · /, 'Operator', 'Save', 'Yes, step down');

    expect(await shown('At least one manager must remain')).toBeOnTheScreen();
  });

  it('someone given another role gets its tabs without signing in again', async () => {
    const { manager, operator } = await server.aMill();
    await openAs(server, operator);

    await ok(manager.patch(`/members/${operator.userId}`, { role: 'supervisor' }));

    expect(await shown('Reports')).toBeOnTheScreen();
  });

  it('a supervisor reads the settings, and cannot change them', async () => {
    await openAs(server, (await server.aMill()).supervisor);

    await tap('Settings', 'Stop reasons');

    expect(await shown('Warp break')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add stop reason')).toBeNull();
  });

  it.each([
    ['a wrong one', 'That is not your current password'],
    [PASSWORD, 'Password changed'],
  ])('changing a password with “%s” as the current one says “%s”', async (current, words) => {
    await openAs(server, (await server.aMill()).operator);
    await tap('Profile', 'Change password');

    await fill({ 'Current password': current, 'New password': 'a new password' });
    await tap('Save');

    expect(await shown(words)).toBeOnTheScreen();
  });
});
