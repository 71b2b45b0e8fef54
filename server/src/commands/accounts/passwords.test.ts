import { describe, expect, it } from 'vitest';

import { call, ok, PASSWORD, refused } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { anEmail, signUp } from '../../../test/mill';
import { sql } from '../../db/sql/query';

const backend = backendForFile();

const NEW_PASSWORD = 'a new password';
const post = (path, body, token?) => call(backend, 'POST', path, body, token);
const logIn = (email, password) => post('/auth/login', { email, password });
const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
const reset = (email, code) => post('/auth/reset', { email, code, password: NEW_PASSWORD });
const lastCode = async (email) => /\b\d{8}\b/.exec((await backend.mailTo(email)).at(-1).text)[0];

const aForgottenPassword = async () => {
  const email = anEmail();
  const tokens = await signUp(backend, { email });
  await ok(post('/auth/forgot', { email }));
  return { email, tokens, code: await lastCode(email) };
};

describe('asking for a reset code', () => {
  it('gets the same answer for any address, with no tokens', async () => {
    const { email } = await aForgottenPassword();

    expect(await post('/auth/forgot', { email })).toEqual({ status: 202, body: {} });
    expect(await post('/auth/forgot', { email: anEmail() })).toEqual({ status: 202, body: {} });
  });

  it('mails an address at most five times an hour', async () => {
    const { email } = await aForgottenPassword();

    await Promise.all(Array.from({ length: 8 }, () => post('/auth/forgot', { email })));

    expect(await backend.mailTo(email)).toHaveLength(5);
  });
});

describe('a reset code', () => {
  it('sets the password', async () => {
    const { email, code } = await aForgottenPassword();

    await ok(reset(email, code));

    expect((await logIn(email, NEW_PASSWORD)).status).toBe(200);
    expect((await logIn(email, PASSWORD)).status).toBe(401);
  });

  it('signs the account out everywhere else', async () => {
    const { email, code, tokens } = await aForgottenPassword();

    const newTokens = await ok(reset(email, code));

    expect((await refresh(tokens)).status).toBe(401);
    expect((await refresh(newTokens)).status).toBe(200);
  });

  it('works once', async () => {
    const { email, code } = await aForgottenPassword();
    await ok(reset(email, code));

    expect(await reset(email, code)).toMatchObject(refused(400, 'bad_reset_code'));
  });

  it('lasts 10 minutes', async () => {
    const { email, code } = await aForgottenPassword();

    backend.passMinutes(10);

    expect(await reset(email, code)).toMatchObject(refused(400, 'bad_reset_code'));
  });

  it('does not work for another account', async () => {
    const [own, other] = [await aForgottenPassword(), await aForgottenPassword()];

    expect(await reset(other.email, own.code)).toMatchObject(refused(400, 'bad_reset_code'));
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries at once gets %i', async (tries, status) => {
    const { email, code } = await aForgottenPassword();
    const wrong = code.replace(/^./, (digit) => String(9 - Number(digit)));

    await Promise.all(Array.from({ length: tries }, () => reset(email, wrong)));

    expect((await reset(email, code)).status).toBe(status);
  });
});

describe('changing a password', () => {
  const change = ({ accessToken }, currentPassword) =>
    post('/me/password', { currentPassword, password: NEW_PASSWORD }, accessToken);

  it('takes the current one', async () => {
    expect(await change(await signUp(backend), 'a guess')).toMatchObject(
      refused(400, 'wrong_password'),
    );
  });

  it('signs out every phone but this one', async () => {
    const email = anEmail();
    const [phone, tablet] = [await signUp(backend, { email }), await ok(logIn(email, PASSWORD))];

    await ok(change(phone, PASSWORD));

    expect((await refresh(phone)).status).toBe(200);
    expect((await refresh(tablet)).status).toBe(401);
  });
});

describe('the database', () => {
  it('holds no secret in the clear, even in mail that waits to be sent', async () => {
    const { manager, addGateway } = await backend.aMill();
    const { credential } = await addGateway([]);
    const invited = anEmail();
    await ok(manager.post('/invites', { email: invited, role: 'operator' }));
    await ok(post('/auth/forgot', { email: manager.email }));

    const [{ stored }] = await sql(
      backend.services,
      `SELECT schema_to_xml('public', false, false, '')::text
              || schema_to_xml('graphile_worker', false, false, '') AS stored`,
    );

    const [, invite] = /token=(\S+)/.exec((await backend.mailTo(invited))[0].text);
    const code = await lastCode(manager.email);
    const secrets = [PASSWORD, manager.tokens.refreshToken, credential, invite, code];
    expect(stored).toContain('$argon2id$');
    expect(secrets.filter((secret) => stored.includes(secret))).toEqual([]);
  });
});
