import { describe, expect, it } from 'vitest';

import { call, ok, PASSWORD, personWith, refused, statusesOf } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { anEmail, signUp } from '../../../test/mill';

const backend = backendForFile();

const post = (path, body) => call(backend, 'POST', path, body);
const accept = (token) =>
  post('/auth/accept-invite', { token, name: 'Asha', password: 'her own password' });
const BAD_INVITE = refused(400, 'bad_invite');

describe('an invite', () => {
  it('is mailed as a link and as text to paste', async () => {
    const email = anEmail();
    const token = await (await backend.aMill()).invite('operator', email);

    const [{ text }] = await backend.mailTo(email);

    expect(text.split('\n')).toEqual(
      expect.arrayContaining([`weftwatch://invite?token=${token}`, token]),
    );
  });

  it('gives the role that it has when it is accepted', async () => {
    const { manager, invite } = await backend.aMill();
    const token = await invite('operator');
    const [{ id }] = await ok(manager.get('/invites'));
    await ok(manager.patch(`/invites/${id}`, { role: 'supervisor' }));

    const { member } = await ok(accept(token));

    expect(member).toMatchObject({ factoryId: manager.factoryId, role: 'supervisor' });
  });

  it('works once, even when it is sent twice at once', async () => {
    const token = await (await backend.aMill()).invite('operator');

    expect(await statusesOf([accept(token), accept(token)])).toEqual([200, 400]);
  });

  it('lasts 7 days', async () => {
    const token = await (await backend.aMill()).invite('operator');

    backend.passMinutes(7 * 24 * 60);

    expect(await accept(token)).toMatchObject(BAD_INVITE);
  });

  it('can be revoked', async () => {
    const { manager, invite } = await backend.aMill();
    const token = await invite('operator');
    const [{ id }] = await ok(manager.get('/invites'));

    await ok(manager.patch(`/invites/${id}`, { revoked: true }));

    expect(await accept(token)).toMatchObject(BAD_INVITE);
  });

  it('is replaced when it is resent', async () => {
    const { invite } = await backend.aMill();
    const email = anEmail();

    const [first, second] = [await invite('operator', email), await invite('operator', email)];

    expect(await accept(first)).toMatchObject(BAD_INVITE);
    expect((await accept(second)).status).toBe(200);
  });

  it('goes to one address at most ten times an hour', async () => {
    const { manager } = await backend.aMill();
    const invite = { email: anEmail(), role: 'operator' };

    const calls = Array.from({ length: 11 }, () => manager.post('/invites', invite));

    expect(await statusesOf(calls)).toEqual([...Array(10).fill(201), 429]);
  });

  it('is not sent to a member', async () => {
    const { manager, operator } = await backend.aMill();

    const response = await manager.post('/invites', { email: operator.email, role: 'manager' });

    expect(response).toMatchObject(refused(409, 'already_member'));
  });
});

describe('an invite to an existing account', () => {
  it('locks out whoever had signed up with that address', async () => {
    const email = anEmail();
    const { refreshToken } = await signUp(backend, { email });

    await ok(accept(await (await backend.aMill()).invite('manager', email)));

    expect((await post('/auth/refresh', { refreshToken })).status).toBe(401);
    expect((await post('/auth/login', { email, password: PASSWORD })).status).toBe(401);
  });

  it('moves the sole member of a factory with no looms', async () => {
    const { manager, invite } = await backend.aMill();
    const email = anEmail();
    const founder = personWith(backend, await signUp(backend, { email }));
    await ok(founder.post('/factory', { name: 'Oops', timeZone: 'UTC', targetEfficiencyPct: 85 }));

    const { member } = await ok(accept(await invite('operator', email)));

    expect(member).toMatchObject({ factoryId: manager.factoryId, role: 'operator' });
  });

  it('changes nothing for a member of a working factory', async () => {
    const { email } = (await backend.aMill()).operator;

    const response = await accept(await (await backend.aMill()).invite('operator', email));

    expect(response).toMatchObject(refused(409, 'already_in_factory'));
    expect((await post('/auth/login', { email, password: PASSWORD })).status).toBe(200);
  });

  it('brings a removed member back as the same person', async () => {
    const { manager, operator, invite } = await backend.aMill();
    await ok(operator.patch('/me', { language: 'gu' }));
    await ok(manager.patch(`/members/${operator.userId}`, { active: false }));

    const { member } = await ok(accept(await invite('supervisor', operator.email)));

    expect(member).toMatchObject({ userId: operator.userId, active: true, language: 'gu' });
  });

  it('is no way back in for a member who was removed after it was sent', async () => {
    const { manager, operator, invite } = await backend.aMill();
    const setActive = (active) => ok(manager.patch(`/members/${operator.userId}`, { active }));
    await setActive(false);
    const token = await invite('operator', operator.email);
    await setActive(true);

    await setActive(false);

    expect(await accept(token)).toMatchObject(BAD_INVITE);
  });
});
