import { screen, waitFor } from '@testing-library/react-native';

import { fill, gone, openAs, shown, tap, tile } from './support/app';
import { aWorkingMill, serverForFile } from './support/server';

const server = serverForFile();
const { at, ok, TODAY } = backend;

const openRecords = (...labels) => tap(tile('L01'), 'Counts and stoppages', ...labels);

const reportBecomes = ({ manager }, figures) =>
  waitFor(async () => expect(await manager.report({ from: TODAY })).toMatchObject(figures));

describe('a count', () => {
  const COUNTED_AT = 'Counted at (optional)';

  const onADialFirstReadAtSeven = async () => {
    const mill = await aWorkingMill(server);
    await ok(mill.manager.patch(`/looms/${mill.loom.id}`, { counterMultiplier: 1 }));
    await ok(mill.manager.count(mill.loom, undefined, { reading: 50_000 }));
    return mill;
  };

  const enterTheReadingOfSix = async ({ manager }) => {
    server.setTime(at('08:00'));
    const { phone } = await openAs(server, manager);
    phone.goOffline();
    await tap(tile('L01'), 'Log production', 'It is for an earlier time or shift');
    await fill({ 'Counter reading': '20000', [COUNTED_AT]: '600' });
    await tap('Save');
    await gone('Save');
    phone.goOnline();
  };

  it('that was typed as a dial reading stays one when its time changes', async () => {
    const mill = await onADialFirstReadAtSeven();

    await enterTheReadingOfSix(mill);

    await reportBecomes(mill, { picks: 30_000 });
  });

  it('from a dial is asked about if its time has been counted in picks', async () => {
    const mill = await onADialFirstReadAtSeven();
    await ok(mill.manager.count(mill.loom, 29_000));

    await enterTheReadingOfSix(mill);

    await tap('1 not sent', /^L01 · Count/);
    expect(await shown('Add mine too')).toBeOnTheScreen();
  });

  it('is given a time after midnight, offline, in the night shift', async () => {
    const shifts = [{ name: 'A', start: '07:00', end: '04:00' }];
    const { supervisor, storedCounts } = await aWorkingMill(server, { shifts });
    server.setTime(at('03:00', '2027-01-12'));
    const { phone } = await openAs(server, supervisor);
    phone.goOffline();
    await tap(tile('L01'), 'Log production', 'It is for an earlier time or shift');

    await fill({ [COUNTED_AT]: '200', 'Picks woven': '9000' });
    await tap('Save');
    await gone('Save');
    phone.goOnline();

    await waitFor(async () =>
      expect(await storedCounts()).toMatchObject([{ at: at('02:00', '2027-01-12'), date: TODAY }]),
    );
  });

  it('that is moved to the next shift keeps the time at which it was made', async () => {
    const { supervisor, loom, shifts, storedCounts } = await aWorkingMill(server);
    server.setTime(at('14:40'));
    await ok(supervisor.count(loom, 9000, { shiftId: shifts.A.id, date: TODAY }));
    await openAs(server, supervisor);
    await openRecords('9,000 picks', 'Correct', 'It is for an earlier time or shift');

    await tap('Shift', 'B', 'Save');

    await shown(/Corrected by Test Supervisor/);
    expect(await storedCounts()).toContainEqual(
      expect.objectContaining({ shiftId: shifts.B.id, countedAt: at('14:40') }),
    );
  });

  it('for an older shift, entered offline, is asked about if that shift has a count', async () => {
    const { supervisor, loom, shifts } = await aWorkingMill(server);
    server.setTime(at('20:00'));
    await ok(supervisor.count(loom, 9000, { shiftId: shifts.A.id, date: TODAY }));
    await ok(supervisor.count(loom, 50_000));
    const { phone } = await openAs(server, supervisor);
    await tap(tile('L01'), 'Log production', 'It is for an earlier time or shift', 'Shift');
    await shown('06:00–14:00');
    phone.goOffline();
    await tap('06:00–14:00');
    await fill({ [COUNTED_AT]: '1300', 'Picks woven': '9000' });
    await tap('Save');
    await gone('Save');

    phone.goOnline();

    await tap('1 not sent', /^L01 · Count/);
    expect(await shown('Add mine too')).toBeOnTheScreen();
  });

  it('cannot be given a time outside its shift', async () => {
    await openAs(server, (await aWorkingMill(server)).supervisor);
    await tap(tile('L01'), 'Log production', 'It is for an earlier time or shift');

    await fill({ [COUNTED_AT]: '530' });

    expect(await shown('That time is not in this shift')).toBeOnTheScreen();
  });
  it('that is corrected offline shows once on its tile', async () => {
    const mill = await aWorkingMill(server);
    server.setTime(at('10:00'));
    await ok(mill.supervisor.count(mill.loom, 106_000));
    const { phone } = await openAs(server, mill.supervisor);
    await openRecords('106,000 picks', 'Correct');
    phone.goOffline();

    await fill({ 'Picks woven': '96000' });
    await tap('Save');
    await gone('Save');
    await tap('Back');

    expect(await shown('Picks: 96,000')).toBeOnTheScreen();
  });

  it('is entered by a supervisor for an earlier time', async () => {
    const { supervisor, storedCounts } = await aWorkingMill(server);
    await openAs(server, supervisor);
    await tap(tile('L01'), 'Log production', 'It is for an earlier time or shift');

    await fill({ [COUNTED_AT]: '630', 'Picks woven': '9000' });
    await tap('Save');

    await waitFor(async () => expect(await storedCounts()).toMatchObject([{ at: at('06:30') }]));
  });

  it('is moved to another time by its correction', async () => {
    const { supervisor, loom, storedCounts } = await aWorkingMill(server);
    await ok(supervisor.count(loom, 9000));
    await openAs(server, supervisor);
    await openRecords('9,000 picks', 'Correct', 'It is for an earlier time or shift');

    await fill({ [COUNTED_AT]: '630' });
    await tap('Save');

    await shown(/Corrected by Test Supervisor/);
    expect(await storedCounts()).toContainEqual(expect.objectContaining({ at: at('06:30') }));
  });

  it('from a dial is corrected against the reading before it, with no question', async () => {
    const mill = await aWorkingMill(server);
    const { manager, loom } = mill;
    await ok(manager.patch(`/looms/${loom.id}`, { counterMultiplier: 1 }));
    server.setTime(at('08:00'));
    for (const [time, reading] of [
      ['06:00', 100_000],
      ['07:00', 112_700],
      ['08:00', 154_000],
    ]) {
      await ok(manager.count(loom, undefined, { reading, at: at(time) }));
    }
    await openAs(server, manager);
    await openRecords('12,700 picks', 'Correct');
    await shown('Previous reading 100000 (×1) · Next 154000');

    await fill({ 'Counter reading': '127000' });
    await tap('Save');

    await waitFor(() => expect(screen.getAllByText('27,000 picks')).toHaveLength(2));
  });
});

describe('a stoppage', () => {
  it('of over two days shows its end’s date, and keeps its length when it is corrected', async () => {
    const mill = await aWorkingMill(server);
    const endAt = at('08:10', '2027-01-13');
    server.setTime(endAt);
    await ok(mill.manager.startStoppage(mill.loom, { at: at('07:00'), endAt }));
    await openAs(server, mill.manager);

    await openRecords('Stoppages', /^Jan 11, 07:00 – Jan 13, 08:10/, 'Correct', 'Save');

    await shown(/Corrected by Test Manager/);
    await reportBecomes(mill, { downtimeMinutes: 49 * 60 + 10 });
  });

  it('keeps its seconds when it is corrected', async () => {
    const mill = await aWorkingMill(server);
    await ok(mill.manager.startStoppage(mill.loom, { at: at('06:10'), endAt: at('06:12:20') }));
    await ok(mill.manager.startStoppage(mill.loom, { at: at('06:12:45') }));
    await openAs(server, mill.manager);

    await openRecords('Stoppages', /^Since 06:12/, 'Correct', 'Breakdown', 'Save');

    await shown(/Corrected by Test Manager/);
    expect(await mill.manager.detail(mill.loom)).toMatchObject({
      status: 'breakdown',
      statusSince: at('06:12:45'),
    });
  });

  it('keeps an end that its operator gave while it was being corrected', async () => {
    const { manager, operator, loom } = await aWorkingMill(server);
    const { id } = await ok(manager.startStoppage(loom, { at: at('06:30') }));
    await openAs(server, manager);
    await openRecords('Stoppages', /^Since 06:30/, 'Correct', 'Breakdown');
    await ok(operator.write(`/stoppages/${id}/end`));

    await tap('Save');

    await shown(/Corrected by Test Manager/);
    expect((await manager.detail(loom)).status).toBe('running');
  });

  const enterEarlier = async (now, times, before?) => {
    const mill = await aWorkingMill(server);
    server.setTime(now);
    await before?.(mill);
    await openAs(server, mill.manager);
    await tap(tile('L01'), 'Start stoppage', 'Warp break', 'Earlier');
    await fill(times);
    return mill;
  };

  it('for a past period says what it will cover before it is saved', async () => {
    await enterEarlier(at('19:00'), { From: '1600', Until: '1800' }, ({ manager, loom }) =>
      ok(manager.startStoppage(loom, { at: at('16:10'), endAt: at('16:13') })),
    );

    expect(await shown(/^1 stoppage is already in this time.*1 h 57 min/)).toBeOnTheScreen();
  });

  it('typed as 23:30 to 23:50, just after midnight, is yesterday’s', async () => {
    const mill = await enterEarlier(at('00:20', '2027-01-12'), { From: '2330', Until: '2350' });

    await tap('Confirm stop');

    await reportBecomes(mill, { downtimeMinutes: 20 });
  });

  it('from yesterday with no end is asked about', async () => {
    await enterEarlier(at('07:00', '2027-01-12'), { From: '900' });

    await tap('Confirm stop');

    expect(await shown('Is it still stopped?')).toBeOnTheScreen();
  });

  it('that a supervisor entered too long can be ended where an offline phone saw it end', async () => {
    const mill = await aWorkingMill(server);
    server.setTime(at('09:35'));
    const { phone } = await openAs(server, mill.operator);
    phone.goOffline();
    await tap('Stop: L01', 'Warp break', 'Confirm stop');
    await gone('Confirm stop');
    server.setTime(at('09:45'));
    await tap('End stop: L01');
    await shown('Stop: L01');
    server.setTime(at('10:30'));
    await ok(mill.supervisor.startStoppage(mill.loom, { at: at('09:30'), endAt: at('10:30') }));
    phone.goOnline();

    await tap('2 not sent', 'L01 · Stoppage · Warp break', 'End that stoppage at 09:45 instead');

    await reportBecomes(mill, { downtimeMinutes: 15 });
  });
});

it('corrects a hall stop on all of its looms', async () => {
  const mill = await aWorkingMill(server);
  await ok(mill.manager.start(await mill.addLoom('L02')));
  await ok(
    mill.manager.write('/floor-stops', {
      reasonId: mill.reason.id,
      at: at('06:00'),
      endAt: at('06:50'),
    }),
  );
  await openAs(server, mill.manager);

  await openRecords('Stoppages', /^06:00–06:50/, 'Correct on all its looms');
  await fill({ Until: '605' });
  await tap('Save');

  await reportBecomes(mill, { downtimeMinutes: 10 });
});

it('corrects idle time', async () => {
  const mill = await aWorkingMill(server);
  await ok(mill.manager.idle(mill.loom, { at: at('06:10') }));
  await openAs(server, mill.manager);

  await openRecords('Idle time', /^Since 06:10/, 'Correct');
  await fill({ Until: '625' });
  await tap('Save');

  await reportBecomes(mill, { idleMinutes: 15 });
});

describe('a quality issue of 25,000 m', () => {
  it('is asked about', async () => {
    const { manager, operator } = await aWorkingMill(server);
    await ok(manager.post('/defect-types', { label: 'Float' }));
    await openAs(server, operator);

    await tap('Quality issue: L01', 'Float', ...'25000', 'Raise issue');

    expect(await shown('Is this right?')).toBeOnTheScreen();
  });

  it('can be voided by its author', async () => {
    const mill = await aWorkingMill(server);
    const { id: defectTypeId } = await ok(mill.manager.post('/defect-types', { label: 'Float' }));
    await ok(
      mill.operator.write('/quality-issues', {
        loomId: mill.loom.id,
        defectTypeId,
        metres: 25_000,
      }),
    );
    await openAs(server, mill.operator);

    await openRecords('Defects', 'Float', 'Void');
    await fill({ 'Why is it wrong?': 'Typed the picks' });
    await tap('Void it');

    await reportBecomes(mill, { defects: [] });
  });
});
