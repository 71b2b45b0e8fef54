import { addToDate, DAY, HOUR } from '@weftwatch/domain/time';
import { uniq } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';

import { at, call, ok, personWith, startBackend } from '../../server/test/backend';
import { catchUp } from './catchUp';
import { demoLogins } from './logins';

const TIME_TO_SEED = 300_000;

let backend, manager;

const signIn = async (login) =>
  personWith(backend, await ok(call(backend, 'POST', '/auth/login', login)));

const startAt = async (instant) => {
  await catchUp(backend.services.db, Date.parse(instant));
  backend.setTime(instant);
  manager = await signIn(demoLogins.manager);
};

const reportOfLast = (days) => manager.report({ from: addToDate(backend.today(), -days) });
const timeUntil = (instant) => Date.parse(instant) - Date.parse(backend.now());

const entriesOf = async (code) => {
  const loom = (await manager.floor()).looms.find((tile) => tile.code === code);
  return (await ok(manager.get(`/production?loomId=${loom.id}`))).items;
};

const itLooksAlive = () => {
  it('has run at about 82%', async () => {
    expect(Math.abs((await reportOfLast(60)).efficiencyPct - 82)).toBeLessThan(2);
  });

  it('has counted the manual looms within the hour', async () => {
    const { looms } = await manager.floor();
    const manual = looms.filter(({ gatewayId, status }) => !gatewayId && status !== 'idle');

    expect(Math.min(...manual.map((loom) => timeUntil(loom.lastCountAt)))).toBeGreaterThan(-HOUR);
  });

  it('has a beam that runs out within a day', async () => {
    const [soonest] = await ok(manager.get('/beams'));

    expect(timeUntil(soonest.runOutAt)).toBeLessThan(DAY);
  });

  it('has a short list of stops that need a reason', async () => {
    const { items } = await ok(manager.get('/stoppages?unassigned'));

    expect(items.length).toBeGreaterThan(0);
    expect(items.length).toBeLessThan(25);
  });
};

beforeAll(async () => {
  backend = await startBackend();
  return backend.stop;
});

describe('on its first start', () => {
  beforeAll(() => startAt(at('07:00')), TIME_TO_SEED);

  itLooksAlive();

  it('shows every status', async () => {
    expect(uniq((await manager.floor()).looms.map(({ status }) => status))).toHaveLength(5);
  });

  it('has alerts in every state', async () => {
    const alerts = [...(await manager.alerts()), ...(await manager.alerts('?state=resolved'))];

    expect(uniq(alerts.map(({ state }) => state))).toHaveLength(3);
  });

  it('gives the test operator looms in every shift', async () => {
    const operator = await signIn(demoLogins.operator);

    const { runs } = await ok(operator.get('/floor/plan'));

    expect(uniq(runs.map(({ crew }) => crew[0].loomIds.length))).toEqual([8]);
  });

  it('has dial readings', async () => {
    expect((await entriesOf('C07'))[0].reading).toBeGreaterThan(0);
  });

  it('has a voided count with its replacement', async () => {
    const entries = await entriesOf('C05');
    const slip = entries.find(({ voided }) => voided);

    expect(entries.map(({ picks }) => picks)).toContain(slip.picks / 10);
  });

  it('has a past power cut', async () => {
    expect((await reportOfLast(7)).reasons.map(({ label }) => label)).toContain('Power cut');
  });

  it('has a day off on which nothing was woven', async () => {
    const [{ date }] = await ok(manager.get('/days-off'));

    const report = await manager.report({ from: date, to: date });

    expect(report).toMatchObject({ efficiencyPct: null, picksOutsideShifts: 0 });
  });

  it('has one warp lot that stops most', async () => {
    const { warpLots } = await manager.report(
      { from: addToDate(backend.today(), -7) },
      '/reports/styles',
    );

    expect(warpLots[0].name).toBe('Lot 2291');
  });

  it('has only a few things to check', async () => {
    expect((await manager.checks()).length).toBeLessThan(10);
  });

  it('has a closed pay period', async () => {
    expect(await ok(manager.get('/pay-periods'))).toHaveLength(1);
  });

  it('has a fitter who comes to breakdowns', async () => {
    const repairs = await manager.report(
      { from: addToDate(backend.today(), -7) },
      '/reports/repairs',
    );

    expect(repairs.minutesToCome).toBeGreaterThan(4);
  });

  it('has a handover note in its brief', async () => {
    expect((await ok(manager.get('/brief'))).notes).toHaveLength(1);
  });

  it('has a member whose language is Hindi', async () => {
    expect((await ok(manager.get('/members'))).map(({ language }) => language)).toContain('hi');
  });
});

describe.each([
  ['days', '2027-01-14'],
  ['months', '2027-06-01'],
])('started again %s later', (_later, date) => {
  beforeAll(() => startAt(at('11:00', date)), TIME_TO_SEED);

  itLooksAlive();
});
