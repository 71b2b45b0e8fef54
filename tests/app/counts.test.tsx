import { waitFor } from '@testing-library/react-native';

import { fill, logPicks, openAs, shown, tap, tapKeys, tile } from './support/app';
import { slowReply } from './support/network';
import { aWorkingMill, serverForFile } from './support/server';

const server = serverForFile();
const { at, ok, TODAY } = backend;

const NEXT = 'Save and go to the next loom';

const storedPicks = (mill, picks) =>
  waitFor(async () => expect((await mill.manager.report()).picks).toBe(picks));

describe('a count that waited on a phone while a supervisor entered it too', () => {
  const askedLater = async () => {
    const mill = await aWorkingMill(server);
    server.setTime(at('13:58'));
    const { phone } = await openAs(server, mill.operator);
    phone.goOffline();
    await logPicks('250000');
    await shown('Saved on this phone');
    await ok(mill.supervisor.count(mill.loom, 250_000));
    phone.goOnline();
    await tap('1 not sent', 'L01 · Count · 250,000 picks');
    await shown('Test Supervisor entered 250,000 picks at 13:58');
    return mill;
  };

  it('counts once if it is the same count', async () => {
    const mill = await askedLater();

    await tap('It is the same count');

    await shown('Everything is sent');
    await storedPicks(mill, 250_000);
  });

  it('is added if its author says so', async () => {
    const mill = await askedLater();

    await tap('Add mine too');

    await storedPicks(mill, 500_000);
  });
});

it('asks the second of two people who have the sheet open', async () => {
  const mill = await aWorkingMill(server);
  await openAs(server, mill.operator);
  await tap('Log: L01', ...'9000');
  await ok(mill.supervisor.count(mill.loom, 9000));
  await shown(/50\.0% efficiency/);

  await tap('Save');

  expect(await shown(/^This loom has been counted since you looked/)).toBeOnTheScreen();
});

it('shows how a supervisor’s count will be shared, before it is saved', async () => {
  const mill = await aWorkingMill(server);
  await mill.assign(await mill.addMember('operator', 'Relief'), [mill.loom], { from: at('13:00') });
  server.setTime(at('14:05'));
  await openAs(server, mill.supervisor);

  await tap(tile('L01'), 'Log production');
  await fill({ 'Picks woven': '240000' });

  expect(await shown('Test Operator 210,000 · Relief 30,000')).toBeOnTheScreen();
});

it('preselects the ended run for an operator who has both shifts and last counted at 13:05', async () => {
  const { operator, loom, assign, shifts } = await aWorkingMill(server);
  await assign(operator, [loom], { shiftId: shifts.B.id });
  server.setTime(at('14:03'));
  await ok(operator.count(loom, 200_000, { at: at('13:05') }));
  await openAs(server, operator);

  await tap('Log: L01');

  expect(await shown('A, just ended')).toBeChecked();
});

describe('the Floor', () => {
  it('leaves looms that are not counted yet out of its figure, and says how many', async () => {
    const { manager, addLoom } = await aWorkingMill(server);
    await ok(manager.count(await addLoom('L02'), 32_040));

    await openAs(server, manager);

    expect(await shown('Floor efficiency: 89.0% · 1 not counted yet')).toBeOnTheScreen();
  });

  it('shows a tile’s figure at its last count, once that is old', async () => {
    const { manager, loom } = await aWorkingMill(server);
    await ok(manager.count(loom, 10_180, { at: at('06:19') }));

    await openAs(server, manager);

    expect(await shown(/89\.3% at 06:19/)).toBeOnTheScreen();
  });
});

describe('the round', () => {
  it.each([
    ['was counted at 11:00', '11:00', false],
    ['was counted at 13:46', '13:46', false],
    ['had its closing count voided', '13:58', true],
  ])('at 14:02 still has to count a loom that %s', async (_name, time, isVoided) => {
    const { supervisor, loom } = await aWorkingMill(server);
    server.setTime(at('14:02'));
    const entry = await ok(supervisor.count(loom, 1000, { at: at(time) }));
    if (isVoided) await ok(supervisor.void('production', entry));
    await openAs(server, supervisor);

    await tap('Shift-end counts');

    expect(await shown('Picks · 0 of 1')).toBeOnTheScreen();
  });

  const atTheBell = async (settings = {}) => {
    const mill = await aWorkingMill(server);
    await ok(mill.manager.patch(`/looms/${mill.loom.id}`, settings));
    await ok(mill.manager.start(await mill.addLoom('L02')));
    server.setTime(at('14:02'));
    const { phone } = await openAs(server, mill.supervisor);
    await tap('Shift-end counts');
    return { ...mill, phone };
  };

  it('takes the next number while the last one’s reply is still on its way', async () => {
    const mill = await atTheBell();
    const slow = slowReply();
    mill.phone.disturb('POST /production', slow.fault);

    await tap(...'100', NEXT, '1');
    slow.release();
    await tap(...'31505', NEXT);

    await storedPicks(mill, 100 + 131_505);
  });

  it('brings a refusal back to its row', async () => {
    const { manager, loom, shifts } = await atTheBell();
    await tapKeys('100');
    await ok(manager.count(loom, 100, { shiftId: shifts.A.id, date: TODAY }));

    await tap(NEXT);
    await shown('1 not sent');
    await tap('L01');

    expect(await shown('It is the same count')).toBeOnTheScreen();
  });

  it('takes run time, stops and speed from a loom’s panel', async () => {
    const mill = await atTheBell({ countedByPanel: true });

    await tap(...'712', 'Next', ...'20', 'Next', ...'550', NEXT);

    await storedPicks(mill, (7 * 60 + 12) * 550);
  });

  it('refuses a run time that is longer than the run', async () => {
    await atTheBell({ countedByPanel: true });

    await tap(...'812', 'Next', ...'20', 'Next', ...'550', NEXT);

    expect(await shown('That run time is longer than the shift')).toBeOnTheScreen();
  });
});

it('prefills the speed that a loom’s panel showed last', async () => {
  const { manager, loom } = await aWorkingMill(server);
  await ok(manager.patch(`/looms/${loom.id}`, { countedByPanel: true }));
  server.setTime(at('13:55'));
  await ok(manager.count(loom, undefined, { runMinutes: 400, picksPerMin: 545 }));
  server.setTime(at('21:55'));
  await openAs(server, manager);

  await tap(tile('L01'), 'Log production');

  expect(await shown('Speed: 545')).toBeOnTheScreen();
});

describe('To check', () => {
  const aMissingCount = async (prepare) => {
    const mill = await aWorkingMill(server, {
      shifts: [{ name: 'A', start: '06:00', end: '14:00' }],
    });
    await prepare(mill);
    server.setTime(at('16:00'));
    await openAs(server, mill.manager);
    await tap('Reports', 'To check', 'L01 · Count missing', 'Enter the count');
    return mill;
  };

  it('takes the missing count of a retired loom', async () => {
    const mill = await aMissingCount(({ manager, loom }) =>
      ok(manager.patch(`/looms/${loom.id}`, { retired: true })),
    );

    await fill({ 'Picks woven': '30000' });
    await tap('Save');

    await storedPicks(mill, 30_000);
  });

  it('takes 0 for a loom that wove nothing', async () => {
    await aMissingCount(() => {});

    await fill({ 'Picks woven': '0' });
    await tap('Save');

    expect(await shown('Nothing to check')).toBeOnTheScreen();
  });

  it('asks about a mistyped reading', async () => {
    await aMissingCount(async ({ manager, loom }) => {
      await ok(manager.patch(`/looms/${loom.id}`, { counterMultiplier: 1000 }));
      await ok(manager.count(loom, undefined, { reading: 3592, at: at('06:00') }));
    });
    await shown('Previous reading 3592 (×1000)');

    await fill({ 'Counter reading': '4416' });
    await tap('Save');

    expect(await shown('Is this right?')).toBeOnTheScreen();
  });

  it('takes “It is right”', async () => {
    const { manager, loom } = await aWorkingMill(server);
    await ok(manager.count(loom, 40_000));
    await openAs(server, manager);

    await tap('Actions', 'To check', 'L01 · Above capacity', 'It is right');

    expect(await shown('Nothing to check')).toBeOnTheScreen();
  });
});

it('a count from a loom’s past shift is for that shift', async () => {
  const { manager, shifts, storedCounts } = await aWorkingMill(server);
  server.setTime(at('21:00'));
  await openAs(server, manager);

  await tap(tile('L01'), 'Previous', 'Log production');
  await fill({ 'Picks woven': '200000' });
  await tap('Save');

  await waitFor(async () => expect(await storedCounts()).toMatchObject([{ shiftId: shifts.A.id }]));
});

it('a shift’s total that is typed after an early count is questioned', async () => {
  const { operator, supervisor, loom } = await aWorkingMill(server);
  server.setTime(at('13:30'));
  await ok(supervisor.count(loom, 130_000));
  server.setTime(at('13:58'));
  await openAs(server, operator);

  await logPicks('135000');

  expect(
    await shown(/^135,000 picks is more than L01 can have woven since 13:30/),
  ).toBeOnTheScreen();
});

it('a stop that nobody ended goes to To check with the count that it has no time for', async () => {
  const { manager, loom } = await aWorkingMill(server);
  await ok(manager.startStoppage(loom));
  server.setTime(at('13:55'));
  await ok(manager.count(loom, 230_000));
  await openAs(server, manager);

  await tap('Actions', 'To check');

  expect(await shown('L01 · Picks while stopped')).toBeOnTheScreen();
});

it('a loom that is weaving is offered a last count before it is retired', async () => {
  await openAs(server, (await aWorkingMill(server)).manager);

  await tap('Settings', 'Looms', 'L01', 'Retire');

  expect(await shown('Log production: L01')).toBeOnTheScreen();
});
