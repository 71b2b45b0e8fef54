import { describe, expect, it } from 'vitest';

import { at, call, ok, personWith, refused, statusesOf } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { signUp } from '../../../test/mill';

const backend = backendForFile();

const edit = (manager, member, change) => manager.patch(`/members/${member.userId}`, change);

describe('creating a factory', () => {
  const create = async (timeZone, founder?) =>
    (founder ?? personWith(backend, await signUp(backend))).post('/factory', {
      name: 'Surat Mill',
      timeZone,
      targetEfficiencyPct: 85,
    });

  it('makes its creator the manager of an empty floor', async () => {
    const manager = personWith(backend, await ok(create('Asia/Kolkata')));

    expect(manager.role).toBe('manager');
    expect(await manager.floor()).toMatchObject({ shift: null, efficiencyPct: null, looms: [] });
  });

  it.each(['Asia/Surat', '+05:30'])('refuses the zone %s', async (timeZone) => {
    expect(await create(timeZone)).toMatchObject(refused(400, 'unknown_time_zone'));
  });

  it('is refused to a member of another', async () => {
    const { operator } = await backend.aMill();

    expect(await create('UTC', operator)).toMatchObject(refused(409, 'already_in_factory'));
  });
});

describe('the last manager', () => {
  it.each([{ role: 'supervisor' }, { active: false }])('cannot become %j', async (change) => {
    const { manager } = await backend.aMill();

    expect(await edit(manager, manager, change)).toMatchObject(refused(409, 'last_manager'));
  });

  it('remains when two step down at the same moment', async () => {
    const { manager, addMember } = await backend.aMill();
    const both = [manager, await addMember('manager', 'Partner')];

    const statuses = await statusesOf(both.map((one) => edit(one, one, { role: 'operator' })));

    expect(statuses).toEqual([200, 409]);
  });
});

describe('a member', () => {
  it.each([{ role: 'manager' }, { active: false }])('gets 401 at once after %j', async (change) => {
    const { manager, operator } = await backend.aMill();

    await ok(edit(manager, operator, change));

    const response = await call(backend, 'GET', '/floor', undefined, operator.tokens.accessToken);
    expect(response.status).toBe(401);
  });

  it('has a new role after one refresh', async () => {
    const { manager, operator } = await backend.aMill();

    await ok(edit(manager, operator, { role: 'supervisor' }));

    expect((await operator.get('/members')).status).toBe(200);
  });

  it('cannot choose their own role', async () => {
    const { operator } = await backend.aMill();

    expect(await ok(operator.patch('/me', { role: 'manager' }))).toHaveProperty('role', 'operator');
  });
});

describe('a removed member', () => {
  it('no longer sees the factory', async () => {
    const { manager, operator } = await backend.aMill();

    await ok(edit(manager, operator, { active: false }));

    expect(await operator.get('/floor')).toMatchObject(refused(403, 'no_factory'));
  });

  it('keeps their name and their figures up to that moment', async () => {
    const { manager, operator, loom, assign } = await backend.aMill();
    await assign(operator, [loom], { repeat: true });
    await ok(operator.count(loom, 27_000));

    await ok(edit(manager, operator, { active: false }));

    backend.setTime(at('12:00', '2027-01-12'));
    expect((await manager.report({ from: '2027-01-11' })).operators).toMatchObject([
      { name: 'Test Operator', picks: 27_000, efficiencyPct: 75 },
      { operatorId: null },
    ]);
  });

  it('leaves a planned handover to a colleague standing', async () => {
    const { manager, operator, loom, assign, addMember } = await backend.aMill();
    const relief = await addMember('operator', 'Relief');
    await assign(operator, [loom]);
    await assign(relief, [loom], { from: at('10:00') });

    await ok(edit(manager, operator, { active: false }));

    backend.setTime(at('10:00'));
    expect((await manager.detail(loom)).operator).toMatchObject({ name: 'Relief' });
  });

  it('cannot be pulled back from another factory', async () => {
    const { manager, operator } = await backend.aMill();
    await ok(edit(manager, operator, { active: false }));
    await ok(operator.post('/factory', { name: 'Own', timeZone: 'UTC', targetEfficiencyPct: 85 }));

    const response = await edit(manager, operator, { active: true });

    expect(response).toMatchObject(refused(409, 'already_in_factory'));
  });
});
