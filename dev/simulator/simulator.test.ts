import { DAY, HOUR, MINUTE } from '@weftwatch/domain/time';
import { expect, it } from 'vitest';

import { at } from '../../server/test/backend';
import { backendForFile } from '../../server/test/backendForFile';
import { counterFaults } from './faults';
import { simulateGateway } from './gateway';
import { simulateLoom } from './loom';

const backend = backendForFile();
const now = () => Date.parse(backend.now());
const next = (length) => ({ startAt: now(), endAt: now() + length });

const aLoom = (more?) =>
  simulateLoom({ code: 'L01', picksPerMin: 600, stopsPerHour: 3.2, shareByHand: 0.02, ...more });

const aGateway = async (options?) => {
  const mill = await backend.aMill();
  const { credential } = await mill.addGateway([mill.loom]);
  const setting = { serverUrl: backend.url, credential, looms: [aLoom()], from: now() };
  return { ...mill, gateway: simulateGateway({ ...setting, ...options }) };
};

it('gives a loom the same life every time', () => {
  expect(aLoom().stopsIn(next(DAY))).toEqual(aLoom().stopsIn(next(DAY)));
});

it('weaves about 82% of what an ordinary loom could', () => {
  const possible = (600 * 30 * DAY) / MINUTE;

  expect(aLoom().picksIn(next(30 * DAY)) / possible).toBeCloseTo(0.82, 1);
});

it('reports the picks woven across counter resets', async () => {
  const { manager, gateway } = await aGateway();
  const from = backend.today();
  const woven = aLoom().picksIn(next(7 * DAY));

  backend.passMinutes((7 * DAY) / MINUTE);
  await gateway.report(now());

  // What was woven between a reset and the reading before it is lost, as on a real loom.
  expect((await manager.report({ from })).picks / woven).toBeCloseTo(1, 2);
});

const slowForAnHour = (time) =>
  Math.abs(time - Date.parse(at('09:00'))) < HOUR / 2 ? -20 * MINUTE : 0;

it.each([
  ['a counter with every fault', { looms: [aLoom({ faults: counterFaults })] }],
  ['a 16-bit counter', { looms: [aLoom({ wrapsAt: 65_536 })] }],
  ['every batch sent twice', { sendsTwice: true }],
  ['a clock that steps back and forth', { clockErrorAt: slowForAnHour }],
])('reports what was really woven despite %s', async (_fault, options) => {
  // It starts and ends between two faults.
  backend.passMinutes(3);
  const { manager, gateway } = await aGateway(options);
  const shift = next(4 * HOUR);

  while (now() < shift.endAt) {
    backend.passMinutes(3);
    await gateway.report(now());
  }

  expect((await manager.report()).picks).toBeCloseTo(aLoom().picksIn(shift), -1);
});

it('sends nothing while its link is down', async () => {
  const { manager, gateway } = await aGateway({ isSilentAt: () => true });

  backend.passMinutes(30);
  await gateway.report(now());

  expect((await manager.report()).picks).toBe(0);
});

it('sends its backlog once the link is back', async () => {
  const outage = next(HOUR);
  const { manager, gateway } = await aGateway({ isSilentAt: (at) => at < outage.endAt });
  backend.passMinutes(30);
  await gateway.report(now());

  backend.passMinutes(30);
  await gateway.report(now());

  expect((await manager.report()).picks).toBeCloseTo(aLoom().picksIn(outage), -1);
});
