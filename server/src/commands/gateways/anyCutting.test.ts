import { chunk, omit, pick } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { seeded } from '../../../../domain/test/seeded';
import { at, ok, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

const WRAPS_AT = 65_536;
const SHIFTS = [
  { name: 'A', start: '06:10', end: '07:40' },
  { name: 'B', start: '08:20', end: '23:30' },
];

const steps = fc.array(
  fc.record({
    seconds: fc.oneof(fc.integer({ min: 1, max: 90 }), fc.integer({ min: 1, max: 1400 })),
    speed: fc.integer({ min: 0, max: 700 }),
    status: fc.constantFrom('running', 'running', 'stopped', 'breakdown'),
    fault: fc.constantFrom(null, null, null, 'reset', 'glitch', 'failed read'),
    stopCode: fc.constantFrom(null, '7'),
  }),
  { minLength: 2, maxLength: 40, size: 'max' },
);

const streamOf = (loom, someSteps) => {
  let time = Date.parse(at('07:00'));
  let counter = 60_000;
  return someSteps.map(({ seconds, speed, fault, ...signal }) => {
    time += seconds * 1000;
    counter = ((fault === 'reset' ? 0 : counter) + Math.round((speed * seconds) / 60)) % WRAPS_AT;
    const read = { glitch: { counter: 0 }, 'failed read': { counter: null } }[fault];
    return { loom: loom.code, at: time, wrapsAt: WRAPS_AT, counter, ...signal, ...read };
  });
};

it('stores the same result however a stream of readings is cut and repeated', async () => {
  const { manager, addLoom, addGateway } = await backend.aMill({ shifts: SHIFTS });
  await ok(manager.post('/stop-reasons', { label: 'Weft break', code: '7' }));
  const gateway = await addGateway([]);
  backend.setTime(at('23:00'));
  let loomCount = 0;

  const storedAfter = async (someSteps, batchesOf) => {
    const loom = await addLoom(`G${(loomCount += 1)}`, { gatewayId: gateway.id });
    const outsideBefore = (await manager.report()).picksOutsideShifts;
    for (const batch of batchesOf(streamOf(loom, someSteps))) await ok(gateway.send(batch));

    const csv = await manager.report({ to: TODAY }, '/reports/export.csv');
    return {
      rows: csv.split('\r\n').flatMap((row) => row.split(`,${loom.code},`).slice(1)),
      detail: omit(await manager.detail(loom), ['id', 'code', 'openStoppageId', 'revision']),
      stoppages: (await manager.stoppages(loom)).map((stoppage) =>
        pick(stoppage, ['startAt', 'endAt', 'kind', 'reasonId']),
      ),
      outside: (await manager.report()).picksOutsideShifts - outsideBefore,
    };
  };

  const sizes = fc.integer({ min: 1, max: 9 });
  const property = fc.asyncProperty(steps, sizes, fc.nat(12), async (someSteps, size, repeated) => {
    const inOverlappingBatches = (stream) =>
      chunk(stream, size).map((_, index) =>
        stream.slice(Math.max(0, index * size - repeated), (index + 1) * size).reverse(),
      );

    expect(await storedAfter(someSteps, inOverlappingBatches)).toEqual(
      await storedAfter(someSteps, (stream) => [stream]),
    );
  });
  await fc.assert(property, { ...seeded(10), endOnFailure: true });
});
