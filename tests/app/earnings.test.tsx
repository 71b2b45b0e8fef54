import { screen } from '@testing-library/react-native';

import { i18n } from '@/locales';

import { fill, gone, openAs, shown, tap } from './support/app';
import { loseReply } from './support/network';
import { moveApp } from './support/phone';
import { aWorkingMill, serverForFile } from './support/server';

const server = serverForFile();
const { at, ok, TODAY } = backend;

const AFTER_THE_PERIOD = at('07:00', '2027-01-16');

/** The operator wove 100 m in the mill's only shift of the half month. */
const aShiftWoven = async () => {
  const mill = await aWorkingMill(server, {
    shifts: [{ name: 'A', start: '06:00', end: '14:00', weekdays: [1] }],
  });
  server.setTime(at('14:00'));
  const run = { shiftId: mill.shifts.A.id, date: TODAY };
  return { ...mill, entry: await ok(mill.operator.count(mill.loom, 200_000, run)) };
};

const aShiftPaid = async () => {
  const mill = await aShiftWoven();
  await ok(
    mill.manager.post('/piece-rates', { styleId: null, per: 'metre', amount: '1.85', from: TODAY }),
  );
  return mill;
};

it('Reports offer no earnings until there is a rate', async () => {
  await openAs(server, (await aShiftWoven()).manager);

  await tap('Reports');

  await shown('Picks: 200,000');
  expect(screen.queryByText('Earnings')).toBeNull();
});

it('a rate that is typed with a comma gives the earnings', async () => {
  await openAs(server, (await aShiftWoven()).manager);

  await tap('Settings', 'Piece rates', 'Set a rate');
  await fill({ Amount: '1,85' });
  await tap('Save');
  await gone('Save');
  await tap('Back', 'Reports', 'Earnings');

  expect(await shown('Total: ₹185.00')).toBeOnTheScreen();
});

it('a supervisor is offered no earnings', async () => {
  await openAs(server, (await aShiftPaid()).supervisor);

  await tap('Reports');

  await shown('Picks: 200,000');
  expect(screen.queryByText('Earnings')).toBeNull();
});

it('an advance whose reply is lost is taken off once', async () => {
  const { phone } = await openAs(server, (await aShiftPaid()).manager);
  await tap('Reports', 'Earnings', 'Test Operator');
  await shown('Weaving');
  await tap('Advance, deduction or bonus');
  await fill({ Amount: '50', Note: 'School fees' });
  const mend = phone.disturb('POST /pay-adjustments', loseReply);
  await tap('Save');
  await shown(/^The server cannot be reached/);

  mend();
  await tap('Save');
  await gone('Save');

  expect(await shown(/^Total: ₹135\.00/)).toBeOnTheScreen();
});

describe('a period', () => {
  const aClosedPeriod = async () => {
    const mill = await aShiftPaid();
    server.setTime(AFTER_THE_PERIOD);
    await openAs(server, mill.manager);
    await tap('Reports', 'Earnings', 'Previous', 'Close the period', 'Close at ₹185.00');
    return { ...mill, state: await shown('Closed') };
  };

  it('is closed at the amount that is shown', async () => {
    expect((await aClosedPeriod()).state).toBeOnTheScreen();
  });

  it('carries a later correction into the next', async () => {
    const { manager, loom, entry } = await aClosedPeriod();
    await ok(manager.count(loom, 220_000, { replaces: entry.id }));

    await tap('Following', 'Test Operator');

    expect(await shown('Counts or assignments changed · ₹185.00 → ₹203.50')).toBeOnTheScreen();
  });
});

it('what an operator still owes at closing is taken from the next period', async () => {
  const { manager, operator } = await aShiftPaid();
  const advance = { operatorId: operator.userId, date: TODAY, amount: '-200', note: 'Rent' };
  await ok(manager.write('/pay-adjustments', advance));
  server.setTime(AFTER_THE_PERIOD);
  await openAs(server, manager);

  await tap('Reports', 'Earnings', 'Previous', 'Close the period', 'Close at ₹0.00');
  await shown('Closed');
  await tap('Following');
  await shown('Not closed');
  await tap('Test Operator');

  expect(await shown('Owed from the last period')).toBeOnTheScreen();
});

it('an operator sees the last half month before any period is closed', async () => {
  const { operator } = await aShiftPaid();
  server.setTime(AFTER_THE_PERIOD);
  await openAs(server, operator);

  await tap('Profile', 'My earnings', 'Previous');

  expect(await shown(/^Total: ₹185\.00/)).toBeOnTheScreen();
});

it('a slip is shared in its operator’s language', async () => {
  const { manager, operator } = await aShiftPaid();
  await ok(operator.patch('/me', { language: 'hi' }));
  const { phone } = await openAs(server, manager);

  await tap('Reports', 'Earnings');
  await shown('Total: ₹185.00');
  await tap('Export', 'Share slips as PDF');
  await gone('Share slips as PDF');

  expect(phone.sharing.sharePdf.mock.lastCall[1]).toContain(i18n.t('earnings.slip', { lng: 'hi' }));
});

describe('an operator’s own earnings', () => {
  const openMyEarnings = async () => {
    const { phone } = await openAs(server, (await aShiftPaid()).operator);
    await tap('Profile', 'My earnings');
    return { phone, total: await shown(/^Total: ₹185\.00/) };
  };

  it('are in their Profile', async () => {
    expect((await openMyEarnings()).total).toBeOnTheScreen();
  });

  it('are not saved on the phone', async () => {
    const { phone } = await openMyEarnings();

    moveApp('background');

    expect([...phone.storage.values.values()].join()).not.toContain('185.00');
  });
});
