import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { applyTimedRules } from '../src/commands/alerts/applyTimedRules';
import { catchUpFactory } from '../src/commands/schedule/catchUpFactory';
import { forgetOldWrites } from '../src/commands/writes/forgetOldWrites';
import { GatewayBucket } from '../src/db/models/GatewayBucket';
import { Loom } from '../src/db/models/Loom';
import { StaleFigure } from '../src/db/models/StaleFigure';
import { Write } from '../src/db/models/Write';
import { startDeliveries } from '../src/jobs/deliveries';
import { at, TODAY } from './backend';
import { backendForFile } from './backendForFile';
import { anEmail } from './mill';
import { aPhone, ok } from './person';
import { aGatewayLoom, reading } from './readings';

const backend = backendForFile();

describe.each([
  ['5.5 hours', at('18:35')],
  ['a year', at('13:05', '2028-01-11')],
])('after the clock was briefly %s ahead', (_jump, ahead) => {
  /** At 13:05 the clock jumps. L01 reports a stop meanwhile, and L02 is marked offline. */
  const afterTheJump = async () => {
    backend.setTime(at('13:04'));
    const mill = await backend.aMill();
    const { send } = await mill.addGateway([mill.loom, await mill.addLoom('L02')]);
    const report = (counter) =>
      ok(send(['L01', 'L02'].map((loom) => ({ loom, status: 'running', counter }))));
    await report(0);

    backend.setTime(ahead);
    await ok(send([{ loom: 'L01', status: 'stopped', counter: 0 }]));
    await applyTimedRules(await catchUpFactory(backend.services, mill.manager), Infinity);
    await mill.manager.report({ from: TODAY, to: TODAY });
    backend.setTime(at('13:06'));
    await report(0);
    return { ...mill, report };
  };

  it('looms are running again', async () => {
    const { manager } = await afterTheJump();

    expect((await manager.floor()).looms).toMatchObject([
      { status: 'running' },
      { status: 'running' },
    ]);
  });

  it('readings count', async () => {
    const { manager, report } = await afterTheJump();
    backend.passMinutes(1);
    await report(600);
    backend.setTime(at('14:01'));

    expect((await manager.report()).picks).toBe(1200);
  });

  it('the coming runs follow the shifts', async () => {
    const { manager, shifts } = await afterTheJump();
    await ok(manager.patch(`/shifts/${shifts.B.id}`, { start: '15:00' }));
    backend.setTime(at('15:30'));

    expect((await manager.floor()).shift).toMatchObject({ name: 'B', startAt: at('15:00') });
  });
});

describe('one delivery that hangs', () => {
  const withHanging = async (sender) => {
    let release;
    const hanging = new Promise((resolve) => (release = resolve));
    const spy = vi.spyOn(sender, 'send').mockReturnValue(hanging);
    const stop = await startDeliveries(backend.services);
    onTestFinished(async () => {
      release('sent');
      await stop();
      spy.mockRestore();
    });
    return () => vi.waitFor(() => expect(spy).toHaveBeenCalledTimes(3), { timeout: 30_000 });
  };
  const invite = (manager, email = anEmail()) =>
    ok(manager.post('/invites', { email, role: 'operator' }));

  it('of mail holds up no push', async () => {
    const { manager, loom } = await backend.aMill();
    const token = await aPhone(manager);
    const allWorkersHang = await withHanging(backend.services.mailer);
    await Promise.all(range(12).map(() => invite(manager)));
    await allWorkersHang();

    await ok(manager.startStoppage(loom, { kind: 'breakdown' }));

    await expect
      .poll(() => backend.services.push.caught, { timeout: 30_000 })
      .toContainEqual(expect.objectContaining({ token }));
  });

  it('of pushes holds up no mail', async () => {
    const { manager, supervisor, loom, addMember } = await backend.aMill();
    await Promise.all([manager, supervisor, await addMember('supervisor', 'Third')].map(aPhone));
    const allWorkersHang = await withHanging(backend.services.push);
    await ok(manager.startStoppage(loom, { kind: 'breakdown' }));
    await allWorkersHang();

    const { email: to } = await invite(manager);

    await expect
      .poll(() => backend.services.mailer.caught, { timeout: 30_000 })
      .toContainEqual(expect.objectContaining({ to }));
  });
});

describe('while one loom is locked', () => {
  const whileLocked = (loom, during) =>
    backend.services.db.sequelize.transaction(async (transaction) => {
      await Loom.findByPk(loom.id, { lock: true, transaction });
      return during();
    });

  it('the readings of another are taken', async () => {
    const { loom, addLoom, addGateway } = await backend.aMill();
    const { send } = await addGateway([loom, await addLoom('L02')]);
    let held;

    const answer = await whileLocked(loom, () => {
      held = send([reading('07:00', 0)]);
      return ok(send([{ ...reading('07:00', 0), loom: 'L02' }]));
    });

    expect([answer, await ok(held)]).toMatchObject([{ accepted: 1 }, { accepted: 1 }]);
  });

  it('the writes that wait for it leave connections for another factory', async () => {
    const [busy, other] = [await backend.aMill(), await backend.aMill()];
    let held;

    const answer = await whileLocked(busy.loom, async () => {
      held = range(30).map(() => busy.manager.start(busy.loom));
      await busy.manager.floor();
      return other.manager.startStoppage(other.loom);
    });
    await Promise.all(held);

    expect(answer.status).toBe(201);
  });
});

it('a gateway that returns after 30 days stores a bucket for each run, not for each quarter of an hour', async () => {
  const { send, loom, manager } = await aGatewayLoom(backend);
  await send(reading('06:00', 0));
  backend.setTime(at('06:00', '2027-02-10'));
  await send({ loom: 'L01', status: 'running', counter: 90 * 240_000 });

  expect(await GatewayBucket.count({ where: { loomId: loom.id } })).toBe(90);
  expect((await manager.report({ from: '2027-01-20', to: '2027-01-20' })).picks).toBe(3 * 240_000);
});

it('assigning one shift into the past makes only its own figures stale', async () => {
  const { manager, operator, loom, assign } = await backend.aMill();
  backend.setTime(at('07:00', '2027-01-14'));
  await manager.report({ from: TODAY });

  await assign(operator, [loom], { date: TODAY, repeat: true });

  expect(await StaleFigure.count({ where: { loomId: loom.id } })).toBe(4);
});

it('a factory cannot have more looms than the limit', async () => {
  const { manager, addLooms } = await backend.aMill();
  await addLooms(5000);
  const more = {
    codes: range(5000).map((number) => `N${number}`),
    ratedPicksPerMin: 600,
    picksPerMetre: 2000,
  };

  expect((await manager.post('/looms/batch', more)).body.message).toBe(
    'That is more than a factory can have: 10000',
  );
});

it.each([
  [92, 1],
  [94, 0],
])('after %i days, %i stored replies are left', async (days, left) => {
  const { manager, loom } = await backend.aMill();
  const { id } = await ok(manager.start(loom));
  backend.passMinutes(days * 24 * 60);

  await forgetOldWrites(backend.services);

  expect(await Write.count({ where: { id } })).toBe(left);
});
