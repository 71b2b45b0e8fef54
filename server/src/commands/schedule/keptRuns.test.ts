import { describe, expect, it } from 'vitest';

import { at, ok, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { aGatewayLoom, reading } from '../../../test/readings';

const backend = backendForFile();

const hoursOfRuns = async (person, date) =>
  (await ok(person.get(`/runs?date=${date}`))).map(({ startAt, endAt }) =>
    [startAt, endAt].map((time) => time.slice(11, 16)),
  );

describe.each([
  ['its end is set to 18:00', { end: '18:00' }],
  ['it is retired', { retired: true }],
])('a day whose looms run, when at 18:30 %s,', (_name, change) => {
  const anEditedDay = async () => {
    const mill = await backend.aMill({ shifts: [{ name: 'Day', start: '07:00', end: '19:00' }] });
    await ok(mill.manager.start(mill.loom));
    backend.setTime(at('18:30'));
    await ok(mill.manager.patch(`/shifts/${mill.shifts.Day.id}`, change));
    return mill;
  };

  it('keeps its hours', async () => {
    const { manager } = await anEditedDay();

    expect(await hoursOfRuns(manager, TODAY)).toEqual([['07:00', '19:00']]);
  });

  it('can be counted', async () => {
    const { manager, loom } = await anEditedDay();

    expect((await manager.count(loom, 350_000)).status).toBe(201);
  });
});

describe('the hours of all shifts', () => {
  const twoShifts = async () => {
    const { manager, shifts } = await backend.aMill({
      shifts: [
        { name: 'Day', start: '08:00', end: '20:00' },
        { name: 'Night', start: '20:00', end: '08:00' },
      ],
    });
    const change = (nightStart) =>
      manager.patch('/shifts', {
        shifts: [
          { id: shifts.Day.id, start: '07:00', end: '19:00' },
          { id: shifts.Night.id, start: nightStart, end: '07:00' },
        ],
      });
    return { change, hours: () => hoursOfRuns(manager, '2027-01-13') };
  };

  it('can be changed in one save', async () => {
    const { change, hours } = await twoShifts();

    await ok(change('19:00'));

    expect(await hours()).toEqual([
      ['07:00', '19:00'],
      ['19:00', '07:00'],
    ]);
  });

  it('stay as they were if two would overlap, and the refusal names both', async () => {
    const { change, hours } = await twoShifts();

    const { body } = await change('18:00');

    expect(body.message).toBe('Shifts may not overlap: Day, Night');
    expect(await hours()).toEqual([
      ['08:00', '20:00'],
      ['20:00', '08:00'],
    ]);
  });
});

describe('a past day on which a gateway loom wove for a minute', () => {
  const markedOff = async () => {
    const { manager, send } = await aGatewayLoom(backend);
    await send(reading('06:59', 0), reading('07:00', 600, 'stopped'));
    backend.setTime(at('07:00', '2027-01-12'));
    const dayOff = await ok(manager.post('/days-off', { date: TODAY, label: 'Holiday' }));
    return { manager, dayOff, report: () => manager.report({ from: TODAY, to: TODAY }) };
  };

  it('can be marked off, and its picks are then outside shifts', async () => {
    const { report } = await markedOff();

    expect(await report()).toMatchObject({ picks: 0, picksOutsideShifts: 600 });
  });

  it('gets them back if that is undone', async () => {
    const { manager, dayOff, report } = await markedOff();

    await ok(manager.call('DELETE', `/days-off/${dayOff.id}`));

    expect(await report()).toMatchObject({ picks: 600, picksOutsideShifts: 0 });
  });
});
