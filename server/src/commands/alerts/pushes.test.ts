import { describe, expect, it, vi } from 'vitest';

import { aPhone, call, ok, statusesOf } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { requeueWaitingPushes } from './queuePushes';

const backend = backendForFile();

const breakDown = ({ operator, assign }, loom) =>
  assign(operator, [loom]).then(() => ok(operator.startStoppage(loom, { kind: 'breakdown' })));
const pushCounts = async (phones) => {
  const counts = [];
  for (const phone of phones) counts.push((await backend.pushesTo(phone)).length);
  return counts;
};
const aManagerWithAPhone = async () => {
  const mill = await backend.aMill();
  return { ...mill, phone: await aPhone(mill.manager) };
};

describe('a push', () => {
  it('goes to managers and supervisors, and not to operators', async () => {
    const mill = await backend.aMill();
    const phones = await Promise.all([mill.manager, mill.supervisor, mill.operator].map(aPhone));

    await breakDown(mill, mill.loom);

    expect(await pushCounts(phones)).toEqual([1, 1, 0]);
  });

  it.each([
    ['A', 1],
    ['B', 0],
  ])('in shift A reaches a supervisor of shift %s %i times', async (name, count) => {
    const mill = await backend.aMill();
    const shiftIds = [mill.shifts[name].id];
    await ok(mill.manager.patch(`/members/${mill.supervisor.userId}`, { shiftIds }));
    const phone = await aPhone(mill.supervisor);

    await breakDown(mill, mill.loom);

    expect(await backend.pushesTo(phone)).toHaveLength(count);
  });

  it('is not sent to someone who turned it off', async () => {
    const mill = await aManagerWithAPhone();
    await ok(mill.manager.patch('/me', { pushEnabled: false }));

    await breakDown(mill, mill.loom);

    expect(await backend.pushesTo(mill.phone)).toEqual([]);
  });

  it('is worded in the language of its reader', async () => {
    const mill = await aManagerWithAPhone();
    await ok(mill.manager.patch('/me', { language: 'hi' }));

    await breakDown(mill, mill.loom);

    expect(await backend.pushesTo(mill.phone)).toMatchObject([{ title: 'L01 में खराबी' }]);
  });

  it.each([
    [3, Array(3).fill(expect.any(String))],
    [4, [undefined]],
  ])('stands for several alerts only above three: %i', async (loomCount, alertIds) => {
    const { manager, phone, addLooms } = await aManagerWithAPhone();
    for (const loom of await addLooms(loomCount)) await ok(manager.startStoppage(loom));

    backend.passMinutes(5);
    await backend.runRules();

    expect((await backend.pushesTo(phone)).map(({ alertId }) => alertId)).toEqual(alertIds);
  });

  it('that the relay could not take is sent when the relay is back', async () => {
    const mill = await aManagerWithAPhone();
    const outage = vi.spyOn(backend.services.push, 'send').mockRejectedValue(new Error('Down'));
    await breakDown(mill, mill.loom);
    const duringOutage = await backend.pushesTo(mill.phone);
    outage.mockRestore();
    backend.passMinutes(30);

    await requeueWaitingPushes(backend.services);

    expect(duringOutage).toEqual([]);
    expect(await backend.pushesTo(mill.phone)).toMatchObject([{ title: 'Breakdown on L01' }]);
  });
});

describe('a push token', () => {
  it('belongs to whoever gave it last', async () => {
    const mill = await aManagerWithAPhone();
    await ok(mill.operator.patch('/me', { pushToken: mill.phone }));

    await breakDown(mill, mill.loom);

    expect(await backend.pushesTo(mill.phone)).toEqual([]);
  });

  it('can be given by several people at once', async () => {
    const { manager, supervisor, operator } = await backend.aMill();
    const people = [manager, supervisor, operator, manager, supervisor, operator];

    const calls = people.map((person) => person.patch('/me', { pushToken: manager.factoryId }));

    expect(await statusesOf(calls)).toEqual(Array(6).fill(200));
  });

  it('is cleared by signing out', async () => {
    const mill = await aManagerWithAPhone();
    await ok(call(backend, 'POST', '/auth/logout', mill.manager.tokens));

    await breakDown(mill, mill.loom);

    expect(await backend.pushesTo(mill.phone)).toEqual([]);
  });

  it('is dropped once the relay says that it is unregistered', async () => {
    const mill = await aManagerWithAPhone();
    const gone = vi.spyOn(backend.services.push, 'send').mockResolvedValue('unregistered');
    await breakDown(mill, mill.loom);
    await backend.deliver();
    gone.mockRestore();

    await breakDown(mill, await mill.addLoom('L02'));

    expect(await backend.pushesTo(mill.phone)).toEqual([]);
  });
});
