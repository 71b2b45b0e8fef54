import { screen, waitFor } from '@testing-library/react-native';

import { gone, logPicks, openAs, shown, startApp, tap, tile } from './support/app';
import { drop, loseReply } from './support/network';
import { aWorkingMill, serverForFile } from './support/server';

const server = serverForFile();
const { at, ok } = backend;

/** Moves on to a time of day, and lets a phone that is offline notice. */
const offlineAt = (phone, time) => {
  server.setTime(at(time));
  phone.goOffline();
};

const reconnect = async (phone) => {
  await shown(/^Last updated/);
  phone.goOnline();
  await gone(/^Last updated|^Waiting$/);
};

describe('with no connection', () => {
  it('the app opens signed in, on the last floor, and says how old that is', async () => {
    const { supervisor, loom } = await aWorkingMill(server);
    await ok(supervisor.startStoppage(loom));
    const { phone, app } = await openAs(server, supervisor);
    app.unmount();
    offlineAt(phone, '07:45');

    startApp(phone);

    expect(await shown(tile('L01', 'Stopped · 45 min · Warp break'))).toBeOnTheScreen();
    expect(await shown('Last updated 07:00')).toBeOnTheScreen();
  });

  it('times are the factory’s, not the phone’s', async () => {
    const { supervisor } = await server.aMill({ timeZone: 'Asia/Kathmandu' });
    const { phone } = await openAs(server, supervisor);

    phone.goOffline();

    expect(await shown('Last updated 12:45')).toBeOnTheScreen();
  });

  const countOffline = async () => {
    const { phone } = await openAs(server, (await aWorkingMill(server)).operator);
    phone.goOffline();
    await logPicks('9000');
  };

  it('a count shows on its tile, marked as waiting', async () => {
    await countOffline();

    expect(await shown(tile('L01', '.* 25.0%'))).toBeOnTheScreen();
    expect(await shown('Waiting')).toBeOnTheScreen();
  });

  it('a count shows in the loom’s totals, marked as waiting', async () => {
    await countOffline();

    await tap(tile('L01', 'Running.* 25.0%'));

    expect(await shown('Picks: 9,000')).toBeOnTheScreen();
    expect(await shown(/With entries waiting to be sent/)).toBeOnTheScreen();
  });

  it('an operator works through a change of shift, and each entry lands in its own', async () => {
    const { manager, operator, loom, shifts, assign } = await aWorkingMill(server);
    await assign(operator, [loom], { shiftId: shifts.B.id });
    const { phone } = await openAs(server, operator);

    offlineAt(phone, '13:50');
    await tap('Stop: L01', 'Warp break', 'Confirm stop');
    await gone('Confirm stop');
    offlineAt(phone, '14:20');
    await tap('End stop: L01');
    await logPicks('900', 'A, just ended');
    await gone('Save');
    offlineAt(phone, '21:00');
    await shown(/1 h 0 min left/);
    await logPicks('70');
    await gone('Save');
    await reconnect(phone);

    const reportOf = ({ id }) => manager.report({ shiftId: id, operatorId: operator.userId });
    expect(await reportOf(shifts.A)).toMatchObject({ picks: 900, downtimeMinutes: 10 });
    expect(await reportOf(shifts.B)).toMatchObject({ picks: 70, downtimeMinutes: 20 });
  });
});

it('a stop whose reply is lost is sent again, and stored once', async () => {
  const { operator, loom } = await aWorkingMill(server);
  const { phone } = await openAs(server, operator);
  const route = `POST /looms/${loom.id}/stoppages`;
  const mend = phone.disturb(route, loseReply);
  await tap('Stop: L01', 'Warp break', 'Confirm stop');
  await shown('Saved on this phone');

  mend();
  phone.goOnline();

  await gone('Waiting');
  expect(phone.callsTo(route)).toBeGreaterThan(1);
  expect(screen.queryByText(/not sent/i)).toBeNull();
  expect(await operator.stoppages(loom)).toHaveLength(1);
});

it('a count made at 13:55 on a phone 20 minutes fast, and sent at 14:10, is in shift A', async () => {
  const { operator, shifts, storedCounts } = await aWorkingMill(server);
  const fastClock = { now: () => Date.parse(server.now()) + 20 * 60_000 };
  const { phone, app } = await openAs(server, operator, fastClock);
  app.unmount();
  offlineAt(phone, '13:55');
  startApp(phone);
  await logPicks('500');
  await shown('Saved on this phone');

  server.setTime(at('14:10'));
  await reconnect(phone);

  expect(await storedCounts()).toMatchObject([{ at: at('13:55'), shiftId: shifts.A.id }]);
});

const countOnAFullDisk = async () => {
  const { operator, storedCounts } = await aWorkingMill(server);
  const { phone } = await openAs(server, operator);
  const freeDisk = phone.storage.refuseKeys('outbox/');
  await logPicks('500');
  return { phone, freeDisk, storedCounts, error: await shown(/Check that it has free storage/) };
};

it('a count that the disk refuses shows an error, and never “Saved”', async () => {
  const { phone, error } = await countOnAFullDisk();

  expect(error).toBeOnTheScreen();
  expect(screen.queryByText(/^Saved/)).toBeNull();
  expect(phone.callsTo('POST /production')).toBe(0);
});

it('a count that the disk refused stays in its form, to be saved again', async () => {
  const { freeDisk, storedCounts } = await countOnAFullDisk();
  freeDisk();

  await tap('Save');

  await gone(/^(Save|Waiting)$/);
  expect(await storedCounts()).toMatchObject([{ picks: 500 }]);
});

it('shows an operator their looms after six days without contact', async () => {
  const { operator, loom, assign } = await aWorkingMill(server);
  await assign(operator, [loom], { repeat: true });
  const { phone, app } = await openAs(server, operator);
  app.unmount();
  phone.goOffline();
  server.setTime(at('08:00', '2027-01-17'));

  startApp(phone);

  expect(await shown('Stop: L01')).toBeOnTheScreen();
});

it('shows the banner while reads work and writes get no answer', async () => {
  const { phone } = await openAs(server, (await aWorkingMill(server)).operator);
  phone.disturb('POST /production', drop);

  await logPicks('500');
  await tap('1 waiting');

  expect(await shown('L01 · Count · 500 picks')).toBeOnTheScreen();
});

describe('an entry that has never left the phone', () => {
  const aWaitingCount = async () => {
    const { operator, storedCounts } = await aWorkingMill(server);
    const { phone } = await openAs(server, operator);
    phone.goOffline();
    await shown(/^Last updated/);
    await logPicks('5000');
    await tap(/1 waiting$/, 'L01 · Count · 5,000 picks');
    return { phone, storedCounts };
  };

  it('can be changed, even if the connection returns meanwhile', async () => {
    const { phone, storedCounts } = await aWaitingCount();
    await tap('Edit');
    phone.goOnline();

    await tap('Delete last digit', 'Save');

    await waitFor(async () => expect(await storedCounts()).toMatchObject([{ picks: 500 }]));
  });

  it('can be cancelled', async () => {
    const { phone } = await aWaitingCount();

    await tap('Discard', 'Yes, discard it');
    await shown('Everything is sent');

    expect(phone.callsTo('POST /production')).toBe(0);
  });
});
