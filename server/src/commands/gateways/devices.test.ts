import { describe, expect, it } from 'vitest';

import { at, ok } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { aGatewayLoom, reading } from '../../../test/readings';

const backend = backendForFile();

/** Readings a minute apart from that time. Each is a counter, or a counter with more fields. */
const eachMinute = (from, values) =>
  values.map((value, minute) => ({
    loom: 'L01',
    status: 'running',
    at: Date.parse(at(from)) + minute * 60_000,
    ...(typeof value === 'number' ? { counter: value } : value),
  }));

const after = async (readings) => {
  const mill = await aGatewayLoom(backend);
  backend.setTime(new Date(readings.at(-1).at).toISOString());
  await mill.send(...readings);
  return {
    ...mill,
    row: async () => (await ok(mill.manager.get(`/gateways/${mill.gateway.id}/looms`)))[0],
  };
};

describe('a counter', () => {
  const oldSavedValue = [
    ...eachMinute('07:00', [200_000]),
    ...eachMinute('09:00', [150_000, 150_600]),
  ];
  const asleep = (counter) => Array(30).fill({ counter, status: 'stopped' });

  it.each([
    ['falls back to an old saved value', oldSavedValue, 600],
    [
      'reads 65535 while its loom sleeps',
      eachMinute('07:00', [20_000, ...asleep(65_535), 20_000, 20_600]),
      600,
    ],
    [
      'reads any other wrong value while its loom sleeps',
      eachMinute('07:00', [20_000, ...asleep(60_000), 20_000, 20_600]),
      600,
    ],
    [
      'repeats a stale value',
      eachMinute('07:00', [...Array(11).fill(50_000), 56_600, 57_200]),
      7200,
    ],
    ['has a fraction', eachMinute('07:00', [1_024_000, 1024099.9999999999]), 100],
  ])('that %s counts what was woven', async (_fault, readings, picks) => {
    const { detail } = await after(readings);

    expect((await detail()).picks).toBe(picks);
  });

  it('that is read as signed counts on below zero', async () => {
    const values = [
      { counter: 32_400 },
      { counter: -32_536 },
      { counter: -31_936, status: 'breakdown' },
    ];

    const { detail } = await after(
      eachMinute(
        '07:00',
        values.map((value) => ({ ...value, wrapsAt: 65_536 })),
      ),
    );

    expect(await detail()).toMatchObject({ picks: 1200, status: 'breakdown' });
  });

  it('that restarts at each bell counts from zero at a bell that it missed', async () => {
    const readings = [...eachMinute('13:30', [270_000]), ...eachMinute('14:30', [18_000, 18_600])];

    const { detail } = await after(readings.map((one) => ({ ...one, perShift: true })));

    expect((await detail()).picks).toBe(18_600);
  });

  it.each([
    ['stands still on a running loom', eachMinute('07:00', Array(60).fill(500))],
    ['went on from a value that cannot be explained', oldSavedValue],
  ])('that %s goes to To check', async (_fault, readings) => {
    const { manager, loom } = await after(readings);

    expect(await manager.checks()).toMatchObject([{ kind: 'counter', loomId: loom.id }]);
  });

  it('that stands still leaves the speed unknown', async () => {
    const { detail } = await after(eachMinute('07:00', [0, ...Array(11).fill(600)]));

    expect((await detail()).picksPerMin).toBe(0);
  });

  it.each([
    ['dropped', [50_000, 300]],
    ['jumped', [50_000, 9_000_000]],
    ['failed_read', [50_000, 65_535]],
    ['no_picks', Array(11).fill(50_000)],
  ])('is shown as %s beside the last value that was believed', async (problem, values) => {
    const { row } = await after(eachMinute('07:00', values));

    expect(await row()).toMatchObject({ code: 'L01', problem, believed: 50_000 });
  });
});

describe('a bad field costs only itself', () => {
  it('so a reading with a bad counter still stops its loom', async () => {
    const { detail } = await after(eachMinute('07:00', [0, { counter: 'ERR', status: 'stopped' }]));

    expect((await detail()).status).toBe('stopped');
  });

  it('so a reading with a bad status still counts', async () => {
    const { detail } = await after(eachMinute('07:00', [0, { counter: 600, status: 7 }]));

    expect((await detail()).picks).toBe(600);
  });
});

it('lets a loom go offline that its gateway cannot read at all', async () => {
  const { detail } = await after(
    eachMinute('07:00', Array(11).fill({ status: null, counter: null })),
  );

  await backend.runRules();

  expect((await detail()).status).toBe('offline');
});

it('counts once the batches without a time that are sent again at once', async () => {
  const { send, detail } = await aGatewayLoom(backend);

  for (const step of [0, 1, 2, 3, 4, 5, 6, -2, -3, 7, 8, 9, 10]) {
    backend.passMinutes(step < 0 ? 0.005 : 1 / 6);
    await send({ loom: 'L01', status: 'running', counter: Math.abs(step) * 100 });
  }

  expect((await detail()).picks).toBe(1000);
});

describe('a body', () => {
  const one = reading('07:00', 0);
  const post = async (body, type = 'application/json') => {
    const { manager, gateway } = await aGatewayLoom(backend);
    const headers = { authorization: `Bearer ${gateway.credential}`, 'content-type': type };
    const response = await fetch(`${backend.url}/gateway/readings`, {
      method: 'POST',
      headers,
      body,
    });
    const [listed] = await ok(manager.get('/gateways'));
    return { manager, listed, answer: await response.json() };
  };

  it.each(['ISO-8859-1', 'utf8', 'us-ascii'])('may be labelled charset=%s', async (charset) => {
    const { answer } = await post(
      JSON.stringify({ readings: [one] }),
      `application/json; charset=${charset}`,
    );

    expect(answer.accepted).toBe(1);
  });

  it.each([
    ['a bare list', [one]],
    ['one reading', one],
  ])('may be %s', async (_shape, body) => {
    const { answer } = await post(JSON.stringify(body));

    expect(answer.accepted).toBe(1);
  });

  it('with a bare nan is shown to the manager', async () => {
    const { manager, listed } = await post(
      '{"readings":[{"loom":"L01","status":"running","counter":nan}]}',
    );

    expect(listed.problem.kind).toBe('unreadable');
    expect(await manager.checks()).toMatchObject([{ kind: 'gateway', gatewayId: listed.id }]);
  });

  it('from a clock that is 5 minutes fast has that named as the cause', async () => {
    const { listed } = await post(JSON.stringify([reading('07:05', 0)]));

    expect(listed.problem).toMatchObject({ kind: 'clock_fast', minutes: 5 });
  });
});
