import { describe, expect, it } from 'vitest';

import { at, ok, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { aGatewayLoom, reading } from '../../../test/readings';

const backend = backendForFile();

/** Its gateway was last heard at 06:10, with 5,000 picks woven. */
const silentUntil = async (time) => {
  backend.setTime(at('06:00'));
  const mill = await aGatewayLoom(backend);
  backend.setTime(at('06:10'));
  await mill.send(reading('06:00', 0), reading('06:10', 5000));
  backend.setTime(at(time));
  await backend.runRules();
  return mill;
};

it('keeps the morning’s backlog and its stops after the evening was counted by hand', async () => {
  const { manager, loom, shifts, send } = await silentUntil('14:30');
  await ok(manager.count(loom, 15_000));

  await send(
    reading('09:00', 95_000, 'stopped'),
    reading('09:10', 95_000),
    reading('14:00', 240_000),
    reading('14:30', 255_000),
  );

  expect(await manager.report({ shiftId: shifts.A.id })).toMatchObject({
    picks: 240_000,
    stoppageCount: 1,
  });
  expect((await manager.report({ shiftId: shifts.B.id })).picks).toBe(15_000);
});

describe('a hand count for an outage whose backlog then arrives', () => {
  const countedAs = async (picks) => {
    const mill = await silentUntil('06:48:24');
    const entry = await ok(mill.manager.count(mill.loom, picks));
    await mill.send(reading('06:48:24', 24_200));
    return { ...mill, entry, total: async () => (await mill.detail()).picks };
  };

  it('adds nothing if it was too low', async () => {
    const { total } = await countedAs(1920);

    expect(await total()).toBe(24_200);
  });

  it('adds nothing once that is corrected', async () => {
    const { manager, loom, entry, total } = await countedAs(1920);

    await ok(manager.count(loom, 19_200, { replaces: entry.id }));

    expect(await total()).toBe(24_200);
  });

  it('adds nothing if it was right, though the loom stopped just after it', async () => {
    const { send, total } = await countedAs(19_200);
    backend.setTime(at('07:00'));

    await send(
      reading('06:49', 24_500, 'stopped'),
      reading('06:59', 24_500),
      reading('07:00', 25_000),
    );

    expect(await total()).toBe(25_000);
  });

  it('adds what exceeds the gateway’s picks', async () => {
    const { total } = await countedAs(20_000);

    expect(await total()).toBe(25_000);
  });

  it('leaves the gateway’s own figure when it is voided', async () => {
    const { manager, entry, total } = await countedAs(20_000);

    await ok(manager.void('production', entry));

    expect(await total()).toBe(24_200);
  });

  it('gives the same if it waited on a phone until after the backlog', async () => {
    const { manager, loom, send, detail } = await silentUntil('06:50');
    await send(reading('06:48:24', 24_200));

    await ok(manager.count(loom, 20_000, { at: at('06:48:24') }));

    expect((await detail()).picks).toBe(25_000);
  });
});

describe('an operator’s stop inside one that the gateway reports', () => {
  const backlog = ({ send }) =>
    send(
      reading('06:20', 10_000, 'stopped'),
      reading('06:25', 10_000, 'stopped'),
      reading('06:30', 10_000),
    );
  const byHand = async ({ operator, loom }) => {
    const stoppage = await ok(operator.startStoppage(loom, { at: at('06:21'), note: 'Knot' }));
    await ok(operator.endStoppage(stoppage, { at: at('06:29') }));
  };
  const asOnePeriod = ({ operator, loom }) =>
    ok(operator.startStoppage(loom, { at: at('06:21'), endAt: at('06:29'), note: 'Knot' }));

  it.each([
    ['before', [byHand, backlog]],
    ['after', [backlog, asOnePeriod]],
  ])('is the same stop when it arrives %s the backlog', async (_order, steps) => {
    const mill = await silentUntil('06:40');
    await mill.assign(mill.operator, [mill.loom]);

    for (const step of steps) await step(mill);

    expect(await mill.manager.stoppages(mill.loom)).toMatchObject([
      { startAt: at('06:20'), endAt: at('06:30'), note: 'Knot' },
    ]);
    expect((await mill.manager.report()).reasons).toMatchObject([
      { label: 'Warp break', minutes: 10, count: 1 },
    ]);
  });
});

it('takes a count for the time before a running loom was linked', async () => {
  const { manager, loom, addGateway } = await backend.aMill();
  await ok(manager.start(loom));
  backend.setTime(at('10:00'));
  const gateway = await addGateway([loom]);
  backend.setTime(at('10:05'));
  await ok(gateway.send([reading('10:00', 0), reading('10:05', 3000)]));

  await ok(manager.count(loom, 120_000));

  expect((await manager.detail(loom)).picks).toBe(123_000);
});

describe('an outage across the bell, of which the gateway kept no readings', () => {
  /** It wove 30,000 picks from 13:00 to the bell, and none in the hour after. */
  const anOutage = async () => {
    const mill = await aGatewayLoom(backend);
    const { manager, loom, shifts, send } = mill;
    backend.setTime(at('13:00'));
    await send(reading('13:00', 0));
    backend.setTime(at('15:00'));
    return {
      ...mill,
      count: (picks) =>
        ok(manager.count(loom, picks, { shiftId: shifts.A.id, date: TODAY, at: at('14:05') })),
      comeBack: () => send(reading('15:00', 30_000)),
      picksByShift: async () => (await manager.report()).shifts.map(({ picks }) => picks),
    };
  };

  it('puts the picks where a hand count found them', async () => {
    const { count, comeBack, picksByShift } = await anOutage();
    await count(30_000);

    await comeBack();

    expect(await picksByShift()).toEqual([30_000, 0]);
  });

  it('does the same when the count arrives last', async () => {
    const { count, comeBack, picksByShift } = await anOutage();
    await comeBack();

    await count(30_000);

    expect(await picksByShift()).toEqual([30_000, 0]);
  });

  it.each([
    [20_000, 10_000],
    [30_000, 0],
  ])('follows counts of %i and %i for its two shifts', async (first, second) => {
    const { manager, loom, count, comeBack, picksByShift } = await anOutage();
    await count(first);
    await ok(manager.count(loom, second));

    await comeBack();

    expect(await picksByShift()).toEqual([first, second]);
  });

  it('adds nothing to a count that ends inside a quarter of an hour', async () => {
    const { manager, loom, comeBack } = await anOutage();
    await ok(manager.count(loom, 20_000, { at: at('13:37') }));

    await comeBack();

    expect((await manager.report()).picks).toBe(30_000);
  });

  it('follows a count from the loom’s panel', async () => {
    const { manager, loom, shifts, comeBack, picksByShift } = await anOutage();
    const panel = { runMinutes: 60, picksPerMin: 500, shiftId: shifts.A.id, date: TODAY };
    await ok(manager.write('/production', { loomId: loom.id, ...panel }));

    await comeBack();

    expect(await picksByShift()).toEqual([30_000, 0]);
  });

  it('follows a count in metres whose density is corrected afterwards', async () => {
    const { manager, loom, shifts, comeBack, picksByShift } = await anOutage();
    const run = { shiftId: shifts.A.id, date: TODAY };
    await ok(manager.write('/production', { loomId: loom.id, metres: 15, ...run }));
    await comeBack();
    const { id: styleId } = await ok(
      manager.post('/styles', { name: 'Voile', picksPerMetre: 1500 }),
    );

    await ok(manager.write('/style-changes', { styleId, loomIds: [loom.id], at: at('12:00') }));

    expect(await picksByShift()).toEqual([22_500, 7500]);
  });

  it('can still be counted once the gateway is back', async () => {
    const { manager, loom, shifts, comeBack, picksByShift } = await anOutage();
    await comeBack();
    backend.passMinutes(2);

    await ok(manager.count(loom, 30_000, { shiftId: shifts.A.id, date: TODAY }));

    expect(await picksByShift()).toEqual([30_000, 0]);
  });

  it('loses nothing to a count that is too low', async () => {
    const { count, comeBack, picksByShift } = await anOutage();
    await count(3000);

    await comeBack();

    expect(await picksByShift()).toEqual([15_000, 15_000]);
  });

  it('lies evenly again once the count is voided', async () => {
    const { manager, count, comeBack, picksByShift } = await anOutage();
    const entry = await count(30_000);
    await comeBack();

    await ok(manager.void('production', entry));

    expect(await picksByShift()).toEqual([15_000, 15_000]);
  });
});

it('doubts a stop that an outage kept open while the counter rose', async () => {
  const { manager, send } = await aGatewayLoom(backend);
  backend.setTime(at('14:00'));

  await send(reading('06:00', 0), reading('12:00', 180_000, 'stopped'), reading('14:00', 239_000));

  expect(await manager.checks()).toMatchObject([
    { kind: 'picks_while_stopped', startAt: at('12:00'), endAt: at('14:00') },
  ]);
});

it('adds a count for the part of a silence that its backlog left out', async () => {
  const { manager, loom, send } = await silentUntil('13:00');
  await send(reading('11:00', 150_000));

  await ok(manager.count(loom, 30_000, { from: at('11:00'), at: at('12:00') }));

  expect((await manager.report()).picks).toBe(180_000);
});

it('asks for a count up to a reset that came late in a silence', async () => {
  const { manager, send } = await silentUntil('14:00');

  await send(reading('08:00', 600), reading('08:01', 1200), reading('14:00', 180_000));

  expect(await manager.checks()).toMatchObject([
    { kind: 'missing_count', startAt: at('06:10'), endAt: at('07:59') },
  ]);
});
