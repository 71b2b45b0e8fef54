import { countBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { aPhone, at, call, ok, PASSWORD, personWith, refused } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { aGatewayLoom, reading } from '../../../test/readings';

const backend = backendForFile();

const titlesTo = async (phone) => (await backend.pushesTo(phone)).map(({ title }) => title);

const aMillWithAFitter = async (more?) => {
  const mill = await backend.aMill();
  const fitter = await mill.addMember('operator', 'Fitter');
  await ok(mill.manager.patch(`/members/${fitter.userId}`, { fitter: true, ...more }));
  return {
    ...mill,
    fitter,
    breakDown: () => ok(mill.supervisor.startStoppage(mill.loom, { kind: 'breakdown' })),
  };
};

describe('a push', () => {
  it('still reaches a phone after its owner has signed in on a tablet, and out', async () => {
    const { supervisor, breakDown } = await aMillWithAFitter();
    const phone = await aPhone(supervisor);
    const onTablet = personWith(
      backend,
      await ok(
        call(backend, 'POST', '/auth/login', { email: supervisor.email, password: PASSWORD }),
      ),
    );
    await aPhone(onTablet);
    await ok(call(backend, 'POST', '/auth/logout', onTablet.tokens));
    await breakDown();

    expect(await titlesTo(phone)).toEqual(['Breakdown on L01']);
  });

  it('is not sent for the stops of a backlog that arrives in batches', async () => {
    const { manager, send } = await aGatewayLoom(backend);
    const phone = await aPhone(manager);
    await send(reading('07:00', 0));
    backend.setTime(at('10:00'));
    for (const batch of [
      [reading('07:30', 9, 'breakdown')],
      [reading('08:00', 9), reading('08:30', 99, 'stopped')],
      [reading('09:00', 99), reading('10:00', 999)],
    ]) {
      await send(...batch);
      await backend.runRules();
      await backend.deliver();
    }

    expect(await titlesTo(phone)).toEqual([]);
  });

  it('is sent for a backlog’s last stop once a current reading bears it out', async () => {
    const { manager, send } = await aGatewayLoom(backend);
    const phone = await aPhone(manager);
    await send(reading('06:00', 0), reading('06:30', 9, 'breakdown'));
    await send(reading('07:00', 9, 'breakdown'));
    await backend.runRules();

    expect(await titlesTo(phone)).toEqual(['Breakdown on L01']);
  });

  it.each([
    [0, 0],
    [1, 1],
  ])('for a person’s late stop waits: after %i minutes there are %i', async (minutes, pushes) => {
    const { manager, loom } = await backend.aMill();
    const phone = await aPhone(manager);
    await ok(manager.startStoppage(loom, { kind: 'breakdown', at: at('06:30') }));
    backend.passMinutes(minutes);
    await backend.runRules();

    expect(await titlesTo(phone)).toHaveLength(pushes);
  });

  it('is dropped if its stop is over by the time the relay is back', async () => {
    const { manager, breakDown } = await aMillWithAFitter();
    const phone = await aPhone(manager);
    const stoppage = await breakDown();
    backend.passMinutes(10);
    await ok(manager.endStoppage(stoppage));

    expect(await titlesTo(phone)).toEqual([]);
  });

  it('is dropped after an hour', async () => {
    const { manager, breakDown } = await aMillWithAFitter();
    const phone = await aPhone(manager);
    await breakDown();
    backend.passMinutes(61);

    expect(await titlesTo(phone)).toEqual([]);
  });

  it('tells an operator who asks for it of a long stop on their own loom', async () => {
    const { operator, manager, loom, assign, addLoom } = await backend.aMill();
    await assign(operator, [loom]);
    const phone = await aPhone(operator);
    await ok(operator.patch('/me', { ownStopsPush: true }));
    for (const stopped of [loom, await addLoom('L02')]) await ok(manager.startStoppage(stopped));
    backend.passMinutes(5);
    await backend.runRules();

    expect(await titlesTo(phone)).toEqual(['L01 stopped']);
  });
});

describe('an alert', () => {
  it('that was resolved is open again when the gateway says “breakdown”', async () => {
    const { manager, send } = await aGatewayLoom(backend);
    await send(reading('06:59', 0), reading('07:00', 9, 'stopped'));
    backend.passMinutes(5);
    await backend.runRules();
    await ok(manager.patch(`/alerts/${(await manager.alerts())[0].id}`, { state: 'resolved' }));
    await send(reading('07:05', 9, 'breakdown'));

    expect(await manager.alerts()).toMatchObject([{ type: 'breakdown', state: 'open' }]);
  });

  it.each([
    [119, 0],
    [120, 1],
  ])('waits for its reason’s own 120 minutes: after %i there are %i', async (minutes, alerts) => {
    const { manager, loom, reason } = await backend.aMill();
    await ok(manager.patch(`/stop-reasons/${reason.id}`, { stopMinutes: 120 }));
    await ok(manager.startStoppage(loom));
    backend.passMinutes(minutes);
    await backend.runRules();

    expect(await manager.alerts()).toHaveLength(alerts);
  });

  it('is not raised for an idle loom that falls silent', async () => {
    const { manager, loom, send } = await aGatewayLoom(backend);
    await send(reading('06:59', 0));
    await ok(manager.idle(loom));
    backend.passMinutes(10);
    await backend.runRules();

    expect(await manager.alerts()).toEqual([]);
  });

  it('of a late quality issue says when it was made, and by whom', async () => {
    const { manager, supervisor, loom } = await backend.aMill();
    const { id: defectTypeId } = await ok(manager.post('/defect-types', { label: 'Slub' }));
    backend.setTime(at('08:40'));
    await ok(
      supervisor.write('/quality-issues', {
        loomId: loom.id,
        defectTypeId,
        metres: 2,
        at: at('07:48'),
      }),
    );

    expect(await manager.alerts()).toMatchObject([
      { createdAt: at('07:48'), raisedByName: 'Test Supervisor' },
    ]);
  });
});

describe('a silent gateway of 120 looms', () => {
  const anOutage = async () => {
    const mill = await aMillWithAFitter();
    await mill.breakDown();
    await mill.addGateway(await mill.addLooms(120));
    backend.passMinutes(10);
    await backend.runRules();
    return mill;
  };

  it('is one group, which buries no other alert', async () => {
    const alerts = await (await anOutage()).manager.alerts('?groups=whole');

    expect(Object.values(countBy(alerts, ({ groupId }) => groupId))).toEqual([120, 1]);
  });

  it('is acknowledged in one call', async () => {
    const { manager } = await anOutage();
    await ok(
      manager.patch(`/alert-groups/${(await manager.alerts())[0].groupId}`, {
        state: 'acknowledged',
      }),
    );

    expect(await manager.alerts('?state=open')).toMatchObject([{ type: 'breakdown' }]);
  });
});

describe('a fitter', () => {
  it.each([
    ['A', 1],
    ['B', 0],
  ])('of shift %s gets %i pushes for a breakdown in shift A', async (name, pushes) => {
    const { manager, fitter, shifts, breakDown } = await aMillWithAFitter();
    await ok(manager.patch(`/members/${fitter.userId}`, { shiftIds: [shifts[name].id] }));
    const phone = await aPhone(fitter);
    await breakDown();

    expect(await titlesTo(phone)).toHaveLength(pushes);
  });

  it('leaves the tile if it turns out to be a plain stop', async () => {
    const { manager, fitter, breakDown } = await aMillWithAFitter();
    const { id } = await breakDown();
    await ok(fitter.write(`/stoppages/${id}/take`));

    const { tiles } = await ok(manager.patch(`/stoppages/${id}`, { kind: 'stop' }));

    expect(tiles).toMatchObject([{ status: 'stopped', fitterName: null }]);
  });

  it('shows on the tile once they are on it', async () => {
    const { fitter, breakDown } = await aMillWithAFitter();

    expect(
      (await ok(fitter.write(`/stoppages/${(await breakDown()).id}/take`))).tiles,
    ).toMatchObject([{ fitterName: 'Fitter' }]);
  });

  it('leaves the time until they came, and the time to repair', async () => {
    const { manager, fitter, breakDown } = await aMillWithAFitter();
    const { id } = await breakDown();
    backend.passMinutes(8);
    await ok(fitter.write(`/stoppages/${id}/take`));
    backend.passMinutes(25);
    await ok(fitter.write(`/stoppages/${id}/repair`, { part: 'Belt' }));

    expect(await manager.report({}, '/reports/repairs')).toMatchObject({
      breakdowns: 1,
      minutesToCome: 8,
      minutesToRepair: 25,
    });
  });

  it('cannot end a plain stop on another’s loom', async () => {
    const { manager, fitter, loom } = await aMillWithAFitter();

    expect(
      await fitter.endStoppage(await ok(manager.startStoppage(loom, { at: at('06:58') }))),
    ).toMatchObject(refused(403, 'not_your_loom'));
  });

  it('is the only operator who can take a breakdown', async () => {
    const { operator, breakDown } = await aMillWithAFitter();

    expect(await operator.write(`/stoppages/${(await breakDown()).id}/take`)).toMatchObject(
      refused(403, 'not_a_fitter'),
    );
  });
});

it('two fitters’ repairs keep both parts, and the earlier stands', async () => {
  const { manager, fitter, breakDown } = await aMillWithAFitter();
  const path = `/stoppages/${(await breakDown()).id}/repair`;
  backend.setTime(at('07:30'));
  await ok(manager.write(path, { part: 'V belt' }));

  const { repair } = await ok(fitter.write(path, { part: 'Clutch', at: at('07:20') }));

  expect(repair).toMatchObject({ part: 'V belt; Clutch', repaired: { by: { name: 'Fitter' } } });
});

describe('with escalation after 10 minutes, a manager', () => {
  const aBreakdown = async ({ isHeard = true } = {}) => {
    const mill = await aMillWithAFitter();
    await ok(mill.manager.patch('/alert-rules', { escalateMinutes: 10 }));
    const phone = await aPhone(mill.manager);
    if (isHeard) await aPhone(mill.supervisor);
    const stoppage = await mill.breakDown();

    /** Two servers apply the rules at once. */
    const pushesAfter = async (minutes) => {
      backend.passMinutes(minutes);
      await Promise.all([backend.runRules(), backend.runRules()]);
      return (await titlesTo(phone)).length;
    };
    return { ...mill, stoppage, pushesAfter };
  };

  it('is not pushed before then', async () => {
    expect(await (await aBreakdown()).pushesAfter(9)).toBe(0);
  });

  it('is then pushed once, by two servers', async () => {
    expect(await (await aBreakdown()).pushesAfter(10)).toBe(1);
  });

  it('is never pushed about an alert that was acknowledged', async () => {
    const { supervisor, pushesAfter } = await aBreakdown();
    await ok(
      supervisor.patch(`/alerts/${(await supervisor.alerts())[0].id}`, { state: 'acknowledged' }),
    );

    expect(await pushesAfter(30)).toBe(0);
  });

  it('is never pushed about a breakdown that a fitter is on', async () => {
    const { fitter, stoppage, pushesAfter } = await aBreakdown();
    await ok(fitter.write(`/stoppages/${stoppage.id}/take`));

    expect(await pushesAfter(30)).toBe(0);
  });

  it('is pushed at once if nobody else would hear', async () => {
    expect(await (await aBreakdown({ isHeard: false })).pushesAfter(0)).toBe(1);
  });
});

it('a stop that is given a slow reason after its alert does not escalate early', async () => {
  const { manager, supervisor, loom } = await backend.aMill();
  await ok(manager.patch('/alert-rules', { escalateMinutes: 10 }));
  const slow = await ok(manager.post('/stop-reasons', { label: 'Beam change', stopMinutes: 120 }));
  const [phone] = [await aPhone(manager), await aPhone(supervisor)];
  const stoppage = await ok(supervisor.startStoppage(loom));
  backend.passMinutes(5);
  await backend.runRules();
  await ok(supervisor.patch(`/stoppages/${stoppage.id}`, { reasonId: slow.id }));

  backend.passMinutes(15);
  await backend.runRules();

  expect(await titlesTo(phone)).toEqual([]);
});
