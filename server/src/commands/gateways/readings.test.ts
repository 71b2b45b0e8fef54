import { describe, expect, it } from 'vitest';

import { at, ok, refused, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { aGatewayLoom, reading } from '../../../test/readings';

const backend = backendForFile();

describe('a batch', () => {
  const twoReadings = [reading('06:59', 100_000), reading('07:00', 100_540)];

  it('counts a loom from its first running reading', async () => {
    const { send, detail } = await aGatewayLoom(backend);

    expect(await send(...twoReadings)).toEqual({ accepted: 2, skipped: 0, rejected: [] });
    expect(await detail()).toMatchObject({ picks: 540, picksPerMin: 540, efficiencyPct: 90 });
  });

  it('wakes a new loom at its first running reading, not at its first reading', async () => {
    const { send, detail } = await aGatewayLoom(backend);

    await send(reading('06:50', 0, 'stopped'), reading('06:55', 0));

    expect((await detail()).statusSince).toBe(at('06:55'));
  });

  it('changes nothing when it is sent again', async () => {
    const { send, detail } = await aGatewayLoom(backend);
    await send(...twoReadings);
    const before = await detail();

    expect(await send(...twoReadings)).toEqual({ accepted: 0, skipped: 2, rejected: [] });
    expect(await detail()).toEqual(before);
  });

  it('counts once when its copies arrive together', async () => {
    const { send, detail } = await aGatewayLoom(backend);

    await Promise.all(Array.from({ length: 10 }, () => send(...twoReadings)));

    expect((await detail()).picks).toBe(540);
  });

  it('cannot stop a loom with a reading that is older than its last', async () => {
    backend.setTime(at('10:06'));
    const { send, detail } = await aGatewayLoom(backend);

    await send(reading('10:05', 0));
    await send(reading('10:02', 0, 'stopped'));

    expect(await detail()).toMatchObject({ status: 'running', downtimeMinutes: 0 });
  });

  it('rejects only the readings dated 1970 and ten years ahead', async () => {
    const { send } = await aGatewayLoom(backend);
    const dated = (instant) => ({ ...reading('07:00', 5), at: instant });

    expect(await send(dated(0), ...twoReadings, dated(at('07:00', '2037-01-11')))).toMatchObject({
      accepted: 2,
      rejected: [
        { index: 0, code: 'reading_too_old' },
        { index: 3, code: 'time_ahead' },
      ],
    });
  });

  it('rejects a reading for a loom that is not linked to its gateway', async () => {
    const { send, addLoom } = await aGatewayLoom(backend);
    await addLoom('L02');

    const result = await send(...['L02', ' l01'].map((loom) => ({ ...reading('07:00', 0), loom })));

    expect(result).toMatchObject({ accepted: 1, rejected: [{ index: 0, code: 'unknown_loom' }] });
  });

  it('uses only the last of the readings that a loom has without a time', async () => {
    const { send, detail } = await aGatewayLoom(backend);
    await send(reading('06:59', 0));

    const result = await send(
      { loom: 'L01', status: 'stopped', counter: 300 },
      { loom: 'L01', status: 'running', counter: 500 },
    );

    expect(result).toMatchObject({ accepted: 1, skipped: 1 });
    expect(await detail()).toMatchObject({ picks: 500, stoppageCount: 0 });
  });

  it('holds up to 5,000 readings', async () => {
    const { gateway } = await aGatewayLoom(backend);
    const batchOf = (size) => gateway.send(Array(size).fill(reading('07:00', 0)));

    expect((await batchOf(5000)).status).toBe(200);
    expect(await batchOf(5001)).toMatchObject(refused(413, 'too_many_readings'));
  });

  it('may be labelled as plain text', async () => {
    const { gateway } = await aGatewayLoom(backend);

    const response = await fetch(`${backend.url}/gateway/readings`, {
      method: 'POST',
      headers: { authorization: `Bearer ${gateway.credential}`, 'content-type': 'text/plain' },
      body: JSON.stringify({ readings: twoReadings }),
    });

    expect(await response.json()).toMatchObject({ accepted: 2 });
  });
});

describe('in a mill that works from 06:00 to 22:00, picks', () => {
  const TOMORROW = '2027-01-12';
  const aDayMill = () =>
    aGatewayLoom(backend, { shifts: [{ name: 'Day', start: '06:00', end: '22:00' }] });

  it('from a silence between 21:50 and 06:00 all go to the evening', async () => {
    const { manager, send } = await aDayMill();
    backend.setTime(at('06:00', TOMORROW));

    await send(reading('21:50', 0));
    await send({ loom: 'L01', status: 'running', counter: 6000 });

    expect(await manager.report({ from: TODAY })).toMatchObject({
      picksOutsideShifts: 0,
      days: [{ picks: 6000 }, { picks: 0 }],
    });
  });

  it('from the night are reported apart from the totals', async () => {
    const { manager, send } = await aDayMill();
    backend.setTime(at('23:00'));

    await send(reading('22:30', 0), reading('22:40', 6000));

    expect(await manager.report()).toMatchObject({ picks: 0, picksOutsideShifts: 6000 });
  });

  it('that a fast clock dates in the coming run join it when it begins', async () => {
    const { manager, send } = await aDayMill();
    backend.setTime(at('05:59:30', TOMORROW));
    const early = (time, counter) => ({ ...reading(time, counter), at: at(time, TOMORROW) });

    await send(early('06:00', 0), early('06:01', 600));

    backend.setTime(at('06:01', TOMORROW));
    expect(await manager.report()).toMatchObject({ picks: 600, picksOutsideShifts: 0 });
  });
});

describe('a backlog', () => {
  it('puts right a shift that was already reported', async () => {
    const { manager, shifts, send } = await aGatewayLoom(backend);
    await send(reading('06:00', 0));
    backend.setTime(at('16:00'));
    await backend.runRules();
    await manager.report();

    await send(reading('12:00', 216_000, 'stopped'), reading('15:00', 216_000));

    expect(await manager.report({ shiftId: shifts.A.id })).toMatchObject({
      efficiencyPct: 75,
      downtimeMinutes: 120,
    });
  });
});

describe('a stop that a gateway reports', () => {
  it('takes the reason that has its code', async () => {
    const { manager, send, detail } = await aGatewayLoom(backend);
    await ok(manager.post('/stop-reasons', { label: 'Weft break', code: '12' }));

    await send(reading('06:40', 0), { ...reading('06:50', 0, 'stopped'), stopCode: 12 });

    expect((await detail()).topReasons).toMatchObject([{ label: 'Weft break', minutes: 10 }]);
  });

  const aStopWithAnUnknownCode = async () => {
    const mill = await aGatewayLoom(backend);
    await mill.assign(mill.operator, [mill.loom]);
    await mill.send(reading('06:40', 0), {
      ...reading('06:50', 0, 'stopped'),
      stopCode: 'unknown',
    });
    return mill;
  };

  it('is "Unassigned" when its code is unknown', async () => {
    const { manager } = await aStopWithAnUnknownCode();

    expect((await manager.report()).reasons).toMatchObject([{ label: 'Unassigned', minutes: 10 }]);
  });

  it('takes a reason from the operator', async () => {
    const { manager, operator, reason } = await aStopWithAnUnknownCode();
    const [{ id }] = (await ok(operator.get('/stoppages?unassigned'))).items;

    await ok(operator.patch(`/stoppages/${id}`, { reasonId: reason.id }));

    expect((await manager.report()).reasons).toMatchObject([{ label: 'Warp break', minutes: 10 }]);
  });
});
