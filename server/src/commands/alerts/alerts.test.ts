import { describe, expect, it, onTestFinished } from 'vitest';

import { aPhone, at, ok, refused, serverOn } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

const TOMORROW = '2027-01-12';

/** L01 stops at the clock's time, and the manager has a phone. */
const aStoppage = async (kind = 'stop', options?) => {
  const mill = await backend.aMill(options);
  const phone = await aPhone(mill.manager);
  const stoppage = await ok(mill.manager.startStoppage(mill.loom, { kind }));
  return { ...mill, phone, stoppage };
};
const alertsAt = async (person, instant) => {
  backend.setTime(instant);
  await backend.runRules();
  return person.alerts();
};
const move = (person, alert, state) => person.patch(`/alerts/${alert.id}`, { state });

describe('a stoppage alert', () => {
  it('is raised after stopMinutes, and no sooner', async () => {
    const { manager, loom } = await aStoppage();

    expect(await alertsAt(manager, at('07:04:59'))).toEqual([]);
    expect(await alertsAt(manager, at('07:05'))).toMatchObject([
      { type: 'stoppage', state: 'open', loomId: loom.id, message: 'L01 stopped: Warp break' },
    ]);
  });

  it('follows a change to stopMinutes', async () => {
    const { manager } = await aStoppage();

    await ok(manager.patch('/alert-rules', { stopMinutes: 1 }));

    expect(await alertsAt(manager, at('07:01'))).toHaveLength(1);
  });

  it('is raised and pushed once by two servers', async () => {
    const { manager, phone } = await aStoppage();
    backend.setTime(at('07:05'));
    const second = await serverOn(backend.services.db, at('07:05'));
    onTestFinished(second.stop);

    await Promise.all([backend, second, backend, second].map((server) => server.runRules()));

    const pushes = await Promise.all([backend.pushesTo(phone), second.pushesTo(phone)]);
    expect(await manager.alerts()).toHaveLength(1);
    expect(pushes.flat()).toHaveLength(1);
  });

  it('is resolved when the stoppage ends', async () => {
    const { manager, stoppage } = await aStoppage();
    await alertsAt(manager, at('07:05'));

    await ok(manager.endStoppage(stoppage));

    expect(await manager.alerts()).toEqual([]);
    expect(await manager.alerts('?state=resolved')).toMatchObject([{ resolvedAt: at('07:05') }]);
  });

  it('is not raised again after a person resolves it', async () => {
    const { manager } = await aStoppage();
    const [alert] = await alertsAt(manager, at('07:05'));

    await ok(move(manager, alert, 'resolved'));

    expect(await alertsAt(manager, at('08:00'))).toEqual([]);
  });

  it('is not delayed by a change of shift', async () => {
    backend.setTime(at('13:58'));
    const { manager } = await aStoppage();

    expect(await alertsAt(manager, at('14:03'))).toHaveLength(1);
  });

  it('waits between runs, and counts its minutes afresh when work resumes', async () => {
    backend.setTime(at('13:58'));
    const shifts = [{ name: 'A', start: '06:00', end: '14:00' }];
    const { manager } = await aStoppage('stop', { shifts });

    expect(await alertsAt(manager, at('23:00'))).toEqual([]);
    expect(await alertsAt(manager, at('06:04', TOMORROW))).toEqual([]);
    expect(await alertsAt(manager, at('06:05', TOMORROW))).toHaveLength(1);
  });

  it('never waits in a factory with no shifts', async () => {
    const { manager } = await aStoppage('stop', { shifts: [] });

    expect(await alertsAt(manager, at('07:05'))).toHaveLength(1);
  });
});

describe('a breakdown alert', () => {
  it('is raised at once, and is the only one of its stoppage', async () => {
    const { manager } = await aStoppage('breakdown');

    expect(await manager.alerts()).toMatchObject([{ type: 'breakdown' }]);
    expect(await alertsAt(manager, at('08:00'))).toHaveLength(1);
  });

  it('waits stopMinutes with breakdownImmediate off', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.patch('/alert-rules', { breakdownImmediate: false }));

    await ok(manager.startStoppage(loom, { kind: 'breakdown' }));

    expect(await alertsAt(manager, at('07:04'))).toEqual([]);
    expect(await alertsAt(manager, at('07:05'))).toMatchObject([{ type: 'breakdown' }]);
  });

  it('upgrades the alert of a stop, and pushes it again', async () => {
    const { manager, loom, phone, addGateway } = await aStoppage();
    const [{ id }] = await alertsAt(manager, at('07:05'));
    await backend.deliver();

    await ok((await addGateway([loom])).send([{ loom: 'L01', status: 'breakdown', counter: 0 }]));

    expect(await manager.alerts()).toMatchObject([{ id, type: 'breakdown' }]);
    expect(await backend.pushesTo(phone)).toMatchObject([
      { alertId: id, title: 'L01 stopped' },
      { alertId: id, title: 'Breakdown on L01' },
    ]);
  });
});

describe('a quality issue', () => {
  it('raises one alert, however often it is sent', async () => {
    const { manager, loom } = await backend.aMill();
    const { id: defectTypeId } = await ok(manager.post('/defect-types', { label: 'Slub' }));
    const issue = { loomId: loom.id, defectTypeId, metres: 2.5, note: 'Near the edge' };

    const { id } = await ok(manager.write('/quality-issues', issue));
    await ok(manager.write('/quality-issues', { ...issue, id }));

    expect(await manager.alerts()).toMatchObject([
      { type: 'quality', cause: 'Slub', metres: 2.5, note: 'Near the edge' },
    ]);
  });
});

describe('an alert', () => {
  const anAlert = async () => {
    const mill = await aStoppage('breakdown');
    return { ...mill, alert: (await mill.manager.alerts())[0] };
  };

  it('keeps the first person to acknowledge it', async () => {
    const { manager, supervisor, alert } = await anAlert();

    await ok(move(supervisor, alert, 'acknowledged'));
    await ok(move(manager, alert, 'acknowledged'));

    expect(await manager.alerts()).toMatchObject([
      { state: 'acknowledged', ackBy: supervisor.userId, ackAt: at('07:00') },
    ]);
  });

  it('never moves back', async () => {
    const { manager, alert } = await anAlert();

    await ok(move(manager, alert, 'resolved'));

    expect(await move(manager, alert, 'acknowledged')).toMatchObject(
      refused(409, 'alert_moved_on'),
    );
  });

  it('does not restart its loom when it is resolved', async () => {
    const { manager, loom, alert } = await anAlert();

    await ok(move(manager, alert, 'resolved'));

    expect((await manager.detail(loom)).status).toBe('breakdown');
  });

  it('is shown to an operator only for their own loom', async () => {
    const { manager, operator, alert, addLoom, assign } = await anAlert();
    const own = await addLoom('L02');
    await assign(operator, [own]);

    await ok(manager.startStoppage(own, { kind: 'breakdown' }));

    expect(await operator.alerts()).toMatchObject([{ loomCode: 'L02' }]);
    expect((await operator.get(`/alerts/${alert.id}`)).status).toBe(403);
  });
});
