import { describe, expect, it } from 'vitest';

import { at, ok, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { aGatewayLoom, reading } from '../../../test/readings';

const backend = backendForFile();

const between = (start, end) => ({ at: at(start), endAt: at(end) });

/** A mill at 21:30, whose loom has run since the morning. */
const anEvening = async () => {
  const mill = await backend.aMill();
  await ok(mill.manager.start(mill.loom));
  backend.setTime(at('21:30'));
  return mill;
};

describe('a past period over a shorter stop', () => {
  const aCoveredStop = async () => {
    const { manager, loom } = await anEvening();
    await ok(manager.startStoppage(loom, between('16:10', '16:13')));
    return {
      manager,
      loom,
      period: await ok(manager.startStoppage(loom, between('16:00', '18:00'))),
    };
  };

  it('is kept whole, and counts as one stoppage', async () => {
    const { manager } = await aCoveredStop();

    expect(await manager.report()).toMatchObject({ downtimeMinutes: 120, stoppageCount: 1 });
  });

  it('leaves the shorter one listed', async () => {
    const { manager, loom } = await aCoveredStop();

    expect(await manager.stoppages(loom)).toMatchObject([
      { startAt: at('16:10'), covered: true },
      { covered: false },
    ]);
  });

  it('gives the shorter one back when it is voided', async () => {
    const { manager, period } = await aCoveredStop();

    await ok(manager.void('stoppages', period));

    expect(await manager.report()).toMatchObject({ downtimeMinutes: 3, stoppageCount: 1 });
  });
});

describe('a hall stop', () => {
  it.each([
    ['inside it', between('19:05', '19:07'), 120],
    ['across its edge', between('18:58', '19:02'), 122],
  ])('for the past keeps every minute on a loom with a stop %s', async (_where, times, minutes) => {
    const { manager, loom, reason } = await anEvening();
    await ok(manager.startStoppage(loom, times));

    await ok(manager.write('/floor-stops', { reasonId: reason.id, ...between('19:00', '21:00') }));

    expect((await manager.report()).downtimeMinutes).toBe(minutes);
  });

  const overAGatewayStop = async () => {
    const { manager, send } = await aGatewayLoom(backend);
    const powerCut = await ok(manager.post('/stop-reasons', { label: 'Power cut' }));
    await send(reading('06:00', 0), reading('06:50', 30_000, 'stopped'));
    return { manager, stop: await ok(manager.write('/floor-stops', { reasonId: powerCut.id })) };
  };

  it('gives its reason to a loom that its gateway has already stopped', async () => {
    const { manager, stop } = await overAGatewayStop();

    expect(stop.stopped).toMatchObject([{ code: 'L01' }]);
    expect((await manager.report()).reasons).toMatchObject([
      { label: 'Power cut', minutes: 10, count: 1 },
    ]);
  });

  it('takes only that reason back when it is voided', async () => {
    const { manager, stop } = await overAGatewayStop();

    await ok(manager.void('floor-stops', stop));

    expect((await manager.report()).reasons).toMatchObject([{ label: 'Unassigned', minutes: 10 }]);
  });
});

describe('a stop with no end that arrives the next morning, after the evening was counted', () => {
  const aLateStop = async () => {
    const { manager, loom } = await anEvening();
    await ok(manager.count(loom, 260_000));
    backend.setTime(at('06:30', '2027-01-12'));
    const stoppage = await ok(manager.startStoppage(loom, { at: at('13:55') }));
    return {
      manager,
      loom,
      stoppage,
      minutes: async () => (await manager.report({ from: TODAY })).downtimeMinutes,
    };
  };

  it('ends with its own run', async () => {
    const { minutes } = await aLateStop();

    expect(await minutes()).toBe(5);
  });

  it('goes to To check', async () => {
    const { manager, loom } = await aLateStop();

    expect(await manager.checks()).toContainEqual(
      expect.objectContaining({ kind: 'unknown_end', loomId: loom.id }),
    );
  });

  it('takes its true end when that arrives too', async () => {
    const { manager, stoppage, minutes } = await aLateStop();

    await ok(manager.endStoppage(stoppage, { at: at('14:10') }));

    expect(await minutes()).toBe(15);
  });
});

it('lets whoever started a stop end it after the loom was handed over', async () => {
  const { manager, operator, loom, assign } = await backend.aMill();
  await assign(operator, [loom]);
  backend.setTime(at('11:55'));
  await assign(null, [loom], { from: at('09:55') });
  const stoppage = await ok(operator.startStoppage(loom, { at: at('09:50') }));

  await ok(operator.endStoppage(stoppage, { at: at('09:58') }));

  expect((await manager.report()).downtimeMinutes).toBe(8);
});

it('names the stoppage that a late start falls into, so that its author can end that instead', async () => {
  const { manager, loom } = await anEvening();
  const { id } = await ok(manager.startStoppage(loom, between('09:30', '10:30')));

  const { body } = await manager.startStoppage(loom, { at: at('09:35') });

  expect(body).toMatchObject({ code: 'loom_already_stopped', details: { stoppage: { id } } });
});

describe('a reason whose kind is breakdown', () => {
  const aGatewayStop = async (stopCode?) => {
    const mill = await aGatewayLoom(backend);
    const fault = await ok(
      mill.manager.post('/stop-reasons', {
        label: 'Mechanical fault',
        kind: 'breakdown',
        code: '31',
      }),
    );
    await mill.send(reading('06:00', 0), { ...reading('07:00', 30_000, 'stopped'), stopCode });
    const [{ id }] = await mill.manager.stoppages(mill.loom);
    return {
      ...mill,
      explain: (more?) =>
        ok(mill.manager.patch(`/stoppages/${id}`, { reasonId: fault.id, ...more })),
    };
  };

  it('makes a breakdown and its alert when a gateway sends its code', async () => {
    const { manager, detail } = await aGatewayStop('31');

    expect((await detail()).status).toBe('breakdown');
    expect(await manager.alerts()).toMatchObject([{ type: 'breakdown' }]);
  });

  it('makes a breakdown and its alert when it is given later', async () => {
    const { manager, detail, explain } = await aGatewayStop();

    await explain();

    expect((await detail()).status).toBe('breakdown');
    expect(await manager.alerts()).toMatchObject([{ type: 'breakdown' }]);
  });

  it('makes a plain stop if the person says so', async () => {
    const { detail, explain } = await aGatewayStop();

    await explain({ kind: 'stop' });

    expect((await detail()).status).toBe('stopped');
  });
});

it('keeps a gateway’s breakdown a breakdown, whatever reason it is given', async () => {
  const { manager, loom, reason, send, detail } = await aGatewayLoom(backend);
  await send(reading('06:00', 0), reading('07:00', 30_000, 'breakdown'));
  const [{ id }] = await manager.stoppages(loom);

  await ok(manager.patch(`/stoppages/${id}`, { reasonId: reason.id }));

  expect((await detail()).status).toBe('breakdown');
});
