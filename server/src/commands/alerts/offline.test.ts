import { chunk } from 'es-toolkit';
import { describe, expect, it, onTestFinished } from 'vitest';

import { aPhone, at, ok, serverOn } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { requeueWaitingPushes } from './queuePushes';

const backend = backendForFile();

const report = (gateway, looms, status = 'running') =>
  ok(gateway.send(looms.map(({ code }) => ({ loom: code, status, counter: 0 }))));

/** Its looms have just reported that they are running. */
const aWiredMill = async (loomCount = 1, options?) => {
  const mill = await backend.aMill(options);
  const looms = await mill.addLooms(loomCount);
  const gateway = await mill.addGateway(looms);
  await report(gateway, looms);
  return { ...mill, looms, loom: looms[0], gateway };
};
const runRulesAt = (instant, server = backend) => {
  server.setTime(instant);
  return server.runRules();
};

describe('a silent gateway loom', () => {
  it('goes offline with an alert after offlineMinutes, and no sooner', async () => {
    const { manager, loom } = await aWiredMill();

    await runRulesAt(at('07:09:59'));
    await runRulesAt(at('07:10'));

    expect(await manager.detail(loom)).toMatchObject({
      status: 'offline',
      statusSince: at('07:10'),
    });
    expect(await manager.alerts()).toMatchObject([{ type: 'offline', createdAt: at('07:10') }]);
  });

  it('is judged on its own, from its linking if it has never reported', async () => {
    const { manager, looms, gateway, addLoom } = await aWiredMill();
    await addLoom('Mute', { gatewayId: gateway.id });
    backend.setTime(at('07:09'));
    await report(gateway, looms);

    await runRulesAt(at('07:10'));

    expect(await manager.alerts()).toMatchObject([{ loomCode: 'Mute' }]);
  });

  it('is restored by its next reading, which resolves the alert', async () => {
    const { manager, loom, gateway } = await aWiredMill();
    await runRulesAt(at('07:10'));
    backend.setTime(at('07:20'));

    await report(gateway, [loom]);

    expect((await manager.detail(loom)).status).toBe('running');
    expect(await manager.alerts('?state=resolved')).toMatchObject([{ type: 'offline' }]);
  });

  it('keeps its stoppage going', async () => {
    const { manager, loom, gateway } = await aWiredMill();
    backend.setTime(at('07:01'));
    await report(gateway, [loom], 'stopped');

    await runRulesAt(at('07:11'));

    backend.setTime(at('07:31'));
    expect(await manager.detail(loom)).toMatchObject({ status: 'offline', downtimeMinutes: 30 });
  });

  it('has one alert for each silence, even after a person resolves it', async () => {
    const { manager, loom, gateway } = await aWiredMill();
    await runRulesAt(at('07:10'));
    await ok(manager.patch(`/alerts/${(await manager.alerts())[0].id}`, { state: 'resolved' }));
    await runRulesAt(at('07:30'));

    await report(gateway, [loom]);
    await runRulesAt(at('07:40'));

    expect(await manager.alerts('?state=resolved')).toHaveLength(1);
    expect(await manager.alerts()).toMatchObject([{ createdAt: at('07:40') }]);
  });

  it('shows offline between runs, while its alert waits for work to resume', async () => {
    const shifts = [{ name: 'Day', start: '09:00', end: '17:00' }];
    const { manager, loom } = await aWiredMill(1, { shifts });

    for (const time of ['07:10', '09:09', '09:10']) await runRulesAt(at(time));

    expect((await manager.detail(loom)).statusSince).toBe(at('07:10'));
    expect(await manager.alerts()).toMatchObject([{ createdAt: at('09:10') }]);
  });

  it('is no longer offline once its gateway is revoked', async () => {
    const { manager, loom, gateway } = await aWiredMill();
    await runRulesAt(at('07:10'));

    await ok(manager.patch(`/gateways/${gateway.id}`, { revoked: true }));
    await runRulesAt(at('08:00'));

    expect((await manager.detail(loom)).status).toBe('running');
    expect(await manager.alerts()).toEqual([]);
  });
});

describe('a server that was down for 30 minutes', () => {
  it('raises an alert only for the one loom in 201 that stays silent', async () => {
    const { manager, looms, gateway } = await aWiredMill(201);
    const restarted = await serverOn(backend.services.db, at('07:30'));
    onTestFinished(restarted.stop);

    await restarted.runRules();
    backend.setTime(at('07:31'));
    await report(gateway, looms.slice(1));
    await runRulesAt(at('07:40'), restarted);

    expect(await manager.alerts()).toMatchObject([{ loomCode: 'M1', createdAt: at('07:40') }]);
    expect(await manager.alerts('?state=resolved')).toEqual([]);
  });
});

describe('the push for silent looms', () => {
  const runJobsEveryTenSeconds = async (from, times) => {
    backend.setTime(from);
    for (let done = 0; done < times; done += 1) {
      await requeueWaitingPushes(backend.services);
      await backend.deliver();
      await backend.runRules();
      await backend.deliver();
      backend.passMinutes(1 / 6);
    }
  };

  it('is one for each person when 400 go silent together', async () => {
    const { manager, supervisor } = await aWiredMill(400);
    const phones = [await aPhone(manager), await aPhone(supervisor)];

    await runRulesAt(at('07:10'));

    for (const phone of phones) {
      expect(await backend.pushesTo(phone)).toMatchObject([{ title: '400 looms offline' }]);
    }
  });

  it('is still one when they fall silent over a minute', async () => {
    const { manager, looms, gateway } = await aWiredMill(400);
    const phone = await aPhone(manager);
    for (const some of chunk(looms, 60)) {
      await report(gateway, some);
      backend.passMinutes(1 / 6);
    }

    await runJobsEveryTenSeconds(at('07:10'), 10);

    expect(await backend.pushesTo(phone)).toMatchObject([{ title: '400 looms offline' }]);
  });

  it('goes out when the loom that it was waiting for reports after all', async () => {
    const { manager, looms, gateway } = await aWiredMill(2);
    const phone = await aPhone(manager);
    backend.setTime(at('07:00:30'));
    await report(gateway, [looms[1]]);
    await runRulesAt(at('07:10'));

    await report(gateway, [looms[1]]);
    await runJobsEveryTenSeconds(at('07:10'), 10);

    expect(await backend.pushesTo(phone)).toMatchObject([{ title: 'M1 offline' }]);
  });
});
