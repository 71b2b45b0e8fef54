import { screen, waitFor } from '@testing-library/react-native';

import { keysUnder } from '@/services/storage/stores';

import { fill, gone, logPicks, openAs, shown, tap, tile } from './support/app';
import { answerWith } from './support/network';
import { aWorkingMill, serverForFile } from './support/server';

const server = serverForFile();
const { ok } = backend;

const TOO_HIGH = 'That is more than any loom can weave in this shift';
const ENTRY = 'L01 · Count · 9,876 picks';

const anOperator = async () => {
  const mill = await aWorkingMill(server);
  const { phone } = await openAs(server, mill.operator);
  const outboxEmpties = () =>
    waitFor(async () => expect(await keysUnder(phone.storage, 'outbox/')).toEqual([]));
  return { ...mill, phone, outboxEmpties };
};

/** Answers counts with a real refusal, at once, so that a slow test machine cannot miss the sheet. */
const refuseCounts = async ({ operator, loom, phone }) => {
  const { status, body } = await operator.count(loom, 987654);
  return phone.disturb('POST /production', answerWith(status, body));
};

describe('a count that is refused after its sheet has closed', () => {
  const refusedLater = async () => {
    const mill = await anOperator();
    const mend = await refuseCounts(mill);
    mill.phone.goOffline();
    await logPicks('9876');
    await shown('Saved on this phone');
    mill.phone.goOnline();
    await shown(/1 not sent$/);
    mend();
    return mill;
  };

  it('shows a toast with the reason, and leaves its tile', async () => {
    await refusedLater();

    expect(await shown(`Not sent: ${ENTRY}`)).toBeOnTheScreen();
    expect(await shown(TOO_HIGH)).toBeOnTheScreen();
    expect(await shown('No count yet')).toBeOnTheScreen();
  });

  it('can be edited from the banner, and keeps the time at which it was made', async () => {
    const { storedCounts, outboxEmpties } = await refusedLater();
    server.passMinutes(10);

    await tap('1 not sent', ENTRY, 'Edit', 'Delete last digit', 'Delete last digit', 'Save');

    await outboxEmpties();
    expect(await storedCounts()).toMatchObject([{ picks: 98, at: backend.at('07:00') }]);
  });

  it('is kept until its discarding is confirmed', async () => {
    const { phone } = await refusedLater();

    await tap('1 not sent', ENTRY, 'Discard');

    await shown('Discard this entry?');
    expect(await keysUnder(phone.storage, 'outbox/')).toHaveLength(1);
  });

  it('can be discarded', async () => {
    const { outboxEmpties } = await refusedLater();

    await tap('1 not sent', ENTRY, 'Discard', 'Yes, discard it');

    await outboxEmpties();
    expect(await shown('Everything is sent')).toBeOnTheScreen();
  });
});

describe('a count that is refused while its sheet is open', () => {
  const refusedInSheet = async () => {
    const mill = await anOperator();
    const mend = await refuseCounts(mill);
    await logPicks('9876');
    await shown(TOO_HIGH);
    mend();
    return mill;
  };

  it('shows the reason there, with no toast', async () => {
    await refusedInSheet();

    expect(await shown('Save')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Not sent:|Saved)/)).toBeNull();
  });

  it('is dropped only once its author confirms that they are leaving', async () => {
    const { phone, outboxEmpties } = await refusedInSheet();

    await tap('Close');
    await shown('Discard what you entered?');
    expect(await keysUnder(phone.storage, 'outbox/')).toHaveLength(1);
    await tap('Discard');

    await outboxEmpties();
  });

  it('is replaced by its correction, even one that the disk refused at first', async () => {
    const { phone, storedCounts, outboxEmpties } = await refusedInSheet();
    const mend = phone.storage.refuseKeys('outbox/');
    await tap('Delete last digit', 'Delete last digit', 'Save');
    await shown(/free storage/);
    mend();

    await tap('Save');

    await outboxEmpties();
    expect(await storedCounts()).toMatchObject([{ picks: 98 }]);
  });
});

it('a count from a clock that jumped ahead takes the true time when it is edited', async () => {
  const { phone, storedCounts, outboxEmpties } = await anOperator();
  phone.now = () => Date.parse(backend.at('07:30'));
  phone.goOffline();
  await logPicks('500');
  await shown('Saved on this phone');
  phone.goOnline();
  await shown(/7 h 0 min left/);

  await tap('1 not sent', 'L01 · Count · 500 picks', 'Edit', 'Save');

  await outboxEmpties();
  expect(await storedCounts()).toMatchObject([{ picks: 500, at: backend.at('07:00') }]);
});

describe('a refused stop', () => {
  /** Someone else stopped the loom while its operator, offline, stopped, restarted and counted it. */
  const refusedStop = async () => {
    const mill = await anOperator();
    mill.phone.goOffline();
    const other = await ok(mill.supervisor.startStoppage(mill.loom));
    await tap('Stop: L01', 'Warp break', 'Confirm stop');
    await gone('Confirm stop');
    server.passMinutes(5);
    await tap('End stop: L01');
    await logPicks('500');
    await gone('Save');
    mill.phone.goOnline();
    await tap('2 not sent');
    await gone(/^(Waiting for a connection|Sent, and waiting)/);
    return { ...mill, other };
  };

  it('holds back its end, but not a later count', async () => {
    const { storedCounts } = await refusedStop();

    expect(await shown('Waiting for an earlier entry')).toBeOnTheScreen();
    expect(await storedCounts()).toMatchObject([{ picks: 500 }]);
  });

  it('can be sent again, and its end then follows', async () => {
    const { supervisor, other, outboxEmpties } = await refusedStop();
    await ok(supervisor.write(`/stoppages/${other.id}/void`, { note: 'Wrong loom' }));
    server.passMinutes(5);

    await tap('L01 · Stoppage · Warp break', 'Send again');

    await outboxEmpties();
    expect(await supervisor.report()).toMatchObject({ stoppageCount: 1, downtimeMinutes: 5 });
  });
});

it('a stop from a clock that jumped ahead keeps its length when it is sent again', async () => {
  const { phone, supervisor, outboxEmpties } = await anOperator();
  phone.now = () => Date.parse(backend.at('07:30'));
  phone.goOffline();
  await tap('Stop: L01', 'Warp break', 'Confirm stop');
  await gone('Confirm stop');
  phone.now = () => Date.parse(backend.at('07:40'));
  await tap('End stop: L01');
  await shown('Stop: L01');
  phone.goOnline();
  await shown(/7 h 0 min left/);

  await tap('2 not sent', 'L01 · Stoppage · Warp break', 'Send again');
  await outboxEmpties();

  expect((await supervisor.report()).downtimeMinutes).toBe(10);
});

it('a refused stop for an earlier time opens on that time', async () => {
  const { manager, supervisor, loom } = await aWorkingMill(server);
  const { phone } = await openAs(server, supervisor);
  phone.goOffline();
  await ok(manager.idle(loom, { at: backend.at('06:10') }));
  await tap(tile('L01'), 'Start stoppage', 'Warp break', 'Earlier');
  await fill({ From: '640' });
  await tap('Confirm stop');
  await gone('Confirm stop');
  phone.goOnline();

  await tap('1 not sent', 'L01 · Stoppage · Warp break', 'Edit');

  expect(await screen.findByDisplayValue('06:40')).toBeOnTheScreen();
});

it('idle time that waits can be edited', async () => {
  const { supervisor } = await aWorkingMill(server);
  const { phone } = await openAs(server, supervisor);
  phone.goOffline();
  await shown(/^Last updated/);
  await tap(tile('L01'), 'Set idle', 'Yes, set idle');
  await shown('Saved on this phone');
  await tap(/1 waiting$/, /^L01 · Idle/, 'Edit');
  await fill({ From: '640' });
  await tap('Yes, set idle');
  await gone('From');

  phone.goOnline();

  await waitFor(async () => expect((await supervisor.report()).idleMinutes).toBe(20));
});
