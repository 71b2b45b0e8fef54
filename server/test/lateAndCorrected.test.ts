import { describe, expect, it } from 'vitest';

import { aPhone, at, ok, refused, TODAY } from './backend';
import { backendForFile } from './backendForFile';
import { aGatewayLoom, reading } from './readings';

const backend = backendForFile();

it('a second panel count, after a handover, is shared between both operators', async () => {
  const { manager, operator, loom, shifts, assign, addMember } = await backend.aMill();
  const relief = await addMember('operator', 'Relief');
  const copy = (person, runMinutes) =>
    ok(
      person.count(loom, undefined, {
        runMinutes,
        picksPerMin: 500,
        shiftId: shifts.A.id,
        date: TODAY,
      }),
    );
  await assign(operator, [loom]);
  backend.setTime(at('14:02'));
  await assign(relief, [loom], { from: at('13:55') });
  await copy(operator, 475);

  await copy(relief, 480);

  expect((await manager.report({ shiftId: shifts.A.id })).operators).toMatchObject([
    { name: 'Test Operator', picks: 237_500 },
    { name: 'Relief', picks: 2500 },
  ]);
});

describe('idle time that ended a stop, on a loom that has been started since,', () => {
  const idleUntilTen = async () => {
    const { manager, loom } = await backend.aMill();
    backend.setTime(at('12:00'));
    await ok(manager.startStoppage(loom, { at: at('08:00') }));
    const idle = await ok(manager.idle(loom, { at: at('08:30') }));
    await ok(manager.start(loom, { at: at('10:00') }));
    return { manager, loom, idle };
  };

  it('still ends it once it is corrected', async () => {
    const { manager, loom, idle } = await idleUntilTen();

    await ok(manager.idle(loom, { replaces: idle.id, endAt: at('09:45') }));

    expect(await manager.detail(loom)).toMatchObject({ status: 'running', downtimeMinutes: 30 });
  });

  it('leaves the stop going on only until that start once it is voided', async () => {
    const { manager, loom, idle } = await idleUntilTen();

    await ok(manager.void('idle-periods', idle));

    expect(await manager.detail(loom)).toMatchObject({ status: 'running', downtimeMinutes: 120 });
  });
});

it('idle time that is corrected to begin after the bell makes the stop that it ended last until then', async () => {
  const { manager, loom } = await backend.aMill();
  backend.setTime(at('19:00'));
  await ok(manager.startStoppage(loom, { at: at('13:00') }));
  const idle = await ok(manager.idle(loom, { at: at('13:30') }));
  await ok(manager.start(loom, { at: at('18:00') }));

  await ok(manager.idle(loom, { replaces: idle.id, at: at('14:30') }));

  expect((await manager.report()).downtimeMinutes).toBe(90);
});

it('a gateway’s backlog ends idle time whose end was only a guess', async () => {
  const { manager, loom, send, detail } = await aGatewayLoom(backend);
  await send(reading('07:00', 0));
  backend.setTime(at('10:30'));
  await ok(manager.startStoppage(loom, { at: at('10:00') }));
  await ok(manager.idle(loom, { at: at('08:00') }));

  await send(reading('08:30', 30_000));

  expect((await detail()).idleMinutes).toBe(30);
});

it('a gateway’s backlog does not cut idle time to which a person gave an end', async () => {
  const { manager, loom, send, detail } = await aGatewayLoom(backend);
  await send(reading('07:00', 0));
  backend.setTime(at('10:30'));
  await ok(manager.idle(loom, { at: at('08:00'), endAt: at('10:00') }));

  await send(
    reading('08:01', 30_000),
    reading('08:02', 30_000, 'stopped'),
    reading('10:00', 30_000),
  );

  expect(await detail()).toMatchObject({ idleMinutes: 120, downtimeMinutes: 0 });
});

describe('a hall stop', () => {
  const sinceHalfPastSix = async () => {
    const { manager, loom, reason } = await backend.aMill();
    await ok(manager.start(loom));
    const stopHall = (more?) => ok(manager.write('/floor-stops', { reasonId: reason.id, ...more }));
    const { id } = await stopHall({ at: at('06:30') });
    const [stoppage] = await manager.stoppages(loom);
    return { manager, loom, id, stoppage, stopHall };
  };

  it('that is corrected keeps the end of a loom that was restarted on its own', async () => {
    const { manager, loom, id, stoppage, stopHall } = await sinceHalfPastSix();
    await ok(manager.endStoppage(stoppage, { at: at('06:50') }));

    await stopHall({ replaces: id, note: 'The feeder' });

    expect(await manager.detail(loom)).toMatchObject({ status: 'running', downtimeMinutes: 20 });
  });

  it('that is corrected keeps what was corrected for one loom', async () => {
    const { manager, loom, id, stoppage, stopHall } = await sinceHalfPastSix();
    await ok(
      manager.startStoppage(loom, { replaces: stoppage.id, at: at('06:20'), kind: 'breakdown' }),
    );

    await stopHall({ replaces: id, note: 'The feeder' });

    expect(await manager.detail(loom)).toMatchObject({ status: 'breakdown', downtimeMinutes: 40 });
  });

  it('that is given an end by its correction ends on a loom with a reason of its own', async () => {
    const { manager, loom, id, stoppage, stopHall } = await sinceHalfPastSix();
    await ok(manager.startStoppage(loom, { replaces: stoppage.id, kind: 'breakdown' }));

    await stopHall({ replaces: id, at: at('06:30'), endAt: at('06:45') });

    expect(await manager.detail(loom)).toMatchObject({ status: 'running', downtimeMinutes: 15 });
  });

  it.each([
    ['to end before it', { at: at('06:30'), endAt: at('06:45') }],
    ['to another hour', { at: at('06:00'), endAt: at('06:10') }],
  ])('leaves a loom’s own later stop alone when it is corrected %s', async (_name, times) => {
    const { manager, loom, id, stoppage, stopHall } = await sinceHalfPastSix();
    await ok(manager.startStoppage(loom, { replaces: stoppage.id, at: at('06:50') }));

    await stopHall({ replaces: id, ...times });

    expect(await manager.detail(loom)).toMatchObject({ status: 'stopped', downtimeMinutes: 10 });
  });

  it('that is corrected keeps a loom’s repair', async () => {
    const { manager, loom, id, stoppage, stopHall } = await sinceHalfPastSix();
    const own = await ok(manager.startStoppage(loom, { replaces: stoppage.id, kind: 'breakdown' }));
    await ok(manager.write(`/stoppages/${own.id}/repair`, { note: 'New fuse' }));

    await stopHall({ replaces: id, note: 'The feeder' });

    const standing = (await manager.stoppages(loom)).filter(({ voided }) => !voided);
    expect(standing).toMatchObject([{ repair: { note: 'New fuse' } }]);
  });

  it('is resumed on a loom whose part of it was corrected', async () => {
    const { manager, loom, id, stoppage } = await sinceHalfPastSix();
    await ok(manager.startStoppage(loom, { replaces: stoppage.id, at: at('06:28') }));

    await ok(manager.write(`/floor-stops/${id}/end`));

    expect(await manager.detail(loom)).toMatchObject({ status: 'running', downtimeMinutes: 32 });
  });
});

describe('a dial reading that waited on a phone', () => {
  const readAfterTheBell = async () => {
    const { manager, shifts, addLoom } = await backend.aMill();
    const loom = await addLoom('D01', { counterMultiplier: 100 });
    const ofRun = { loomId: loom.id, shiftId: shifts.A.id, date: TODAY };
    backend.setTime(at('14:10'));
    return {
      shifts,
      enter: (count) => manager.write('/production', { ...ofRun, ...count }),
      picks: async () => (await manager.report({ shiftId: shifts.A.id })).picks,
    };
  };

  it('goes before a later one that stands at the same bell', async () => {
    const { enter, picks } = await readAfterTheBell();
    await ok(enter({ reading: 3000, at: at('06:00') }));
    await ok(enter({ reading: 5605 }));

    await ok(enter({ reading: 5600, at: at('14:03') }));

    expect(await picks()).toBe(260_500);
  });

  it('that opens a run takes nothing from the run that closed at the same bell', async () => {
    const { enter, picks, shifts } = await readAfterTheBell();
    await ok(enter({ reading: 3000, at: at('06:00') }));
    await ok(enter({ reading: 5600 }));

    await ok(enter({ reading: 5600, shiftId: shifts.B.id, at: at('14:00') }));

    expect(await picks()).toBe(260_000);
  });

  it('is asked about if its time has been counted as an amount since', async () => {
    const { enter } = await readAfterTheBell();
    await ok(enter({ reading: 4000 }));
    await ok(enter({ picks: 250_000 }));

    expect(await enter({ reading: 1500, at: at('06:05') })).toMatchObject(
      refused(409, 'already_counted'),
    );
  });
});

it('correcting a beam does not undo a style change that was made for the same instant', async () => {
  const { manager, loom } = await backend.aMill();
  const satin = await ok(manager.post('/styles', { name: 'Satin', picksPerMetre: 3000 }));
  const voile = await ok(manager.post('/styles', { name: 'Voile', picksPerMetre: 2000 }));
  const loadBeam = (more) =>
    ok(manager.write(`/looms/${loom.id}/beams`, { styleId: satin.id, ...more }));
  const beam = await loadBeam({ at: at('06:00') });
  await ok(
    manager.write('/style-changes', { loomIds: [loom.id], styleId: voile.id, at: at('06:00') }),
  );
  await ok(manager.count(loom, 30_000));

  await loadBeam({ replaces: beam.id, warpLot: '7' });

  expect((await manager.report()).styles).toMatchObject([{ name: 'Voile', metres: 15 }]);
});

it('a breakdown that was taken before its alert was due does not escalate', async () => {
  const { manager, supervisor, loom } = await backend.aMill();
  const [phone] = [await aPhone(manager), await aPhone(supervisor)];
  await ok(manager.patch('/alert-rules', { breakdownImmediate: false, escalateMinutes: 10 }));
  const { id } = await ok(supervisor.startStoppage(loom, { kind: 'breakdown' }));
  await ok(supervisor.write(`/stoppages/${id}/take`));

  for (const time of ['07:05', '07:20']) {
    backend.setTime(at(time));
    await backend.runRules();
  }

  expect(await manager.alerts()).toMatchObject([{ state: 'acknowledged' }]);
  expect(await backend.pushesTo(phone)).toEqual([]);
});

it('the first period is refused if it would leave out an earlier advance', async () => {
  const { manager, operator } = await backend.aMill();
  await ok(manager.post('/piece-rates', { styleId: null, per: 'metre', amount: '2', from: TODAY }));
  await ok(
    manager.write('/pay-adjustments', {
      operatorId: operator.userId,
      date: '2027-01-10',
      amount: '-500',
      note: 'Rent',
    }),
  );
  backend.setTime(at('07:00', '2027-01-12'));

  expect(await manager.post('/pay-periods', { from: TODAY, to: TODAY })).toMatchObject(
    refused(409, 'adjusted_before_period'),
  );
});

it('a corrected assignment moves the defects too', async () => {
  const { manager, operator, loom, assign, addMember } = await backend.aMill();
  const relief = await addMember('operator', 'Relief');
  const { id: defectTypeId } = await ok(manager.post('/defect-types', { label: 'Slub' }));
  await assign(operator, [loom]);
  await ok(manager.write('/quality-issues', { loomId: loom.id, defectTypeId, metres: 2 }));

  await assign(relief, [loom]);

  expect((await manager.report({ operatorId: operator.userId })).defects).toEqual([]);
  expect((await manager.report({ operatorId: relief.userId })).defects).toMatchObject([
    { metres: 2 },
  ]);
});
