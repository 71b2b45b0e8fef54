import { describe, expect, it } from 'vitest';

import { call, ok, PASSWORD, refused, statusesOf } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { anEmail, signUp } from '../../../test/mill';
import { forgetExpired } from './forgetExpired';
import { signIn } from './signIn';

const backend = backendForFile();

const DAY = 24 * 60;
const post = (path, body) => call(backend, 'POST', path, body);
const logIn = (email, password = PASSWORD) => post('/auth/login', { email, password });
const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
const statusWith = async ({ accessToken }) =>
  (await call(backend, 'GET', '/time-zones', undefined, accessToken)).status;
const anAccount = async () => {
  const email = anEmail();
  await signUp(backend, { email });
  return email;
};

describe('signing in', () => {
  it('gives a new user tokens and no membership', async () => {
    expect(await ok(logIn(await anAccount()))).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      member: null,
    });
  });

  it('ignores case and outer spaces in the e-mail', async () => {
    const email = await anAccount();

    expect((await logIn(` ${email.toUpperCase()} `)).status).toBe(200);
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const wrongPassword = await logIn(await anAccount(), 'something else');

    expect(wrongPassword).toMatchObject(refused(401, 'wrong_details'));
    expect(await logIn(anEmail())).toEqual(wrongPassword);
  });

  it('takes a password however the keyboard composes its accents', async () => {
    const email = anEmail();
    await ok(post('/auth/register', { name: 'Zoë', email, password: 'caf\u00e9 au lait' }));

    expect((await logIn(email, 'cafe\u0301 au lait')).status).toBe(200);
  });

  it('lets only one of two sign-ups have an address', async () => {
    const details = { name: 'Asha', email: anEmail(), password: PASSWORD };

    const statuses = await statusesOf([1, 2].map(() => post('/auth/register', details)));

    expect(statuses).toEqual([201, 409]);
  });
});

describe('ten wrong passwords', () => {
  const aLockedAccount = async () => {
    const email = await anAccount();
    await Promise.all(Array.from({ length: 10 }, () => logIn(email, 'a guess')));
    return email;
  };

  it('lock the account at that address', async () => {
    expect(await logIn(await aLockedAccount())).toMatchObject(refused(429, 'too_many_tries'));
  });

  it('lock it for no more than 15 minutes', async () => {
    const email = await aLockedAccount();

    backend.passMinutes(15);

    expect((await logIn(email)).status).toBe(200);
  });

  it('do not lock it at another address', async () => {
    const details = { email: await aLockedAccount(), password: PASSWORD };

    expect(await signIn(backend.services, details, 'elsewhere')).toHaveProperty('accessToken');
  });

  it('do not lock out the rest of a mill that shares the address', async () => {
    await aLockedAccount();
    const colleague = await anAccount();

    const statuses = await statusesOf(Array.from({ length: 11 }, () => logIn(colleague)));

    expect(new Set(statuses)).toEqual(new Set([200]));
  });
});

describe('an access token', () => {
  it.each([
    [14, 200],
    [15, 401],
  ])('that is %i minutes old gets %i', async (minutes, status) => {
    const tokens = await signUp(backend);

    backend.passMinutes(minutes);

    expect(await statusWith(tokens)).toBe(status);
  });

  it('is refused with the signature of another', async () => {
    const [own, other] = [await signUp(backend), await signUp(backend)];

    const accessToken = own.accessToken.replace(/[^.]+$/, other.accessToken.split('.')[2]);

    expect(await statusWith({ accessToken })).toBe(401);
  });
});

describe('a refresh token', () => {
  it('still works the next day when its reply was lost', async () => {
    const tokens = await signUp(backend);
    await ok(refresh(tokens));

    backend.passMinutes(DAY);

    expect(await statusWith(await ok(refresh(tokens)))).toBe(200);
  });

  it('can be sent five times at once', async () => {
    const tokens = await signUp(backend);

    const statuses = await statusesOf(Array.from({ length: 5 }, () => refresh(tokens)));

    expect(statuses).toEqual([200, 200, 200, 200, 200]);
  });

  it('revokes its chain when it is used after its successor', async () => {
    const first = await signUp(backend);
    const third = await ok(refresh(await ok(refresh(first))));

    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third)).status).toBe(401);
    expect(await statusWith(third)).toBe(401);
  });

  it.each([
    [89, 200],
    [90, 401],
  ])('that is %i days old gets %i', async (days, status) => {
    const tokens = await signUp(backend);

    backend.passMinutes(days * DAY);
    await forgetExpired(backend.services);

    expect((await refresh(tokens)).status).toBe(status);
  });

  it('ends with signing out, on that phone alone', async () => {
    const email = await anAccount();
    const [phone, tablet] = [await ok(logIn(email)), await ok(logIn(email))];

    const response = await post('/auth/logout', { refreshToken: phone.refreshToken });

    expect(response.status).toBe(204);
    expect((await refresh(phone)).status).toBe(401);
    expect((await refresh(tablet)).status).toBe(200);
  });
});
