import { screen, waitFor } from '@testing-library/react-native';

import {
  chooseHall,
  fill,
  gone,
  openAs,
  serverForFile,
  shown,
  startApp,
  tap,
  tapKeys,
  tile,
} from './support/app';

const server = serverForFile();
const { at, ok, TODAY } = backend;

const NEXT = 'Save and go to the next loom';

const enter = async (digits) => {
  await tapKeys(digits);
  await tap(NEXT);
};

describe('shift-end counts', () => {
  it('take one number and one tap for each loom of the run that just ended', async () => {
    const { manager, operator, loom, addLoom, assign, shifts } = await server.aMill();
    const looms = [loom, await addLoom('L02')];
    await assign(operator, looms);
    for (const each of looms) await ok(operator.start(each));
    server.setTime(at('14:05'));
    await openAs(server, operator);

    await tap('Shift-end counts');

    await enter('216000');
    await shown(/^L02 · Picks:$/);
    await enter('144000');

    expect(await shown('Every loom is counted')).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await manager.report({ shiftId: shifts.A.id })).picks).toBe(360_000),
    );
  });

  it('take 0 for a loom that wove nothing', async () => {
    const { supervisor, loom } = await server.aMill();
    await openAs(server, supervisor);
    await tap('Shift-end counts');

    await enter('0');

    await waitFor(async () =>
      expect(await supervisor.detail(loom)).toMatchObject({ picks: 0, lastCountAt: at('07:00') }),
    );
  });

  it('pass over a loom that someone else has just counted', async () => {
    const { manager, supervisor, loom, addLoom } = await server.aMill();
    await addLoom('L02');
    await ok(manager.count(loom, 27_000));
    await openAs(server, supervisor);

    await tap('Shift-end counts');

    expect(await shown(/^L02 · Picks:$/)).toBeOnTheScreen();
  });

  it('show the efficiency that a number implies before it is saved', async () => {
    await openAs(server, (await server.aMill()).supervisor);
    await tap('Shift-end counts');

    await tapKeys('27000');

    expect(await shown('75.0%')).toBeOnTheScreen();
  });

  it('keep a half-typed number through a restart with no network', async () => {
    const { phone, app } = await openAs(server, (await server.aMill()).supervisor);
    phone.goOffline();
    await tap('Shift-end counts');
    await tapKeys('270');
    app.unmount();

    startApp(phone);
    await tap('Shift-end counts');

    expect(await shown(/^L01 · Picks: 270$/)).toBeOnTheScreen();
  });

  describe('on a loom that takes counter readings', () => {
    const aDialAt = async (reading) => {
      const { manager, loom } = await server.aMill();
      await ok(manager.patch(`/looms/${loom.id}`, { counterMultiplier: 100 }));
      await ok(manager.write('/production', { loomId: loom.id, reading, at: at('06:00') }));
      await openAs(server, manager);
      await tap('Shift-end counts');
      return async () => (await manager.detail(loom)).picks;
    };

    it('work the picks out from the previous reading', async () => {
      const storedPicks = await aDialAt(4000);
      await shown('Previous reading 4000 (×100)');

      await enter('4270');

      await waitFor(async () => expect(await storedPicks()).toBe(27_000));
    });

    it('ask whether a lower reading means a reset', async () => {
      const storedPicks = await aDialAt(4000);

      await enter('120');
      await tap('Yes, it was reset');

      await waitFor(async () => expect(await storedPicks()).toBe(12_000));
    });
  });
});

describe('corrections', () => {
  it('correct a count with an extra zero in one step, and keep the original in view', async () => {
    const { supervisor, loom } = await server.aMill();
    await ok(supervisor.count(loom, 270_000, { at: at('06:59') }));
    await openAs(server, supervisor);

    await tap(tile('L01'), 'Counts and stoppages', '270,000 picks', 'Correct');

    await fill({ 'Picks woven': '27000' });
    await shown(/75\.0% efficiency/);
    await tap('Save');

    expect(await shown('27,000 picks')).toBeOnTheScreen();
    expect(await shown(/Corrected by Test Supervisor, 07:00/)).toBeOnTheScreen();
    expect(screen.getByText('270,000 picks')).toHaveStyle({ textDecorationLine: 'line-through' });
    expect((await supervisor.report()).picks).toBe(27_000);
  });

  it('restart a loom whose open stoppage is voided', async () => {
    const { supervisor, loom } = await server.aMill();
    await ok(supervisor.startStoppage(loom, { at: at('06:40') }));
    await openAs(server, supervisor);

    await tap(tile('L01'), 'Counts and stoppages', 'Stoppages', /^Since 06:40/, 'Void');
    await fill({ 'Why is it wrong?': 'Wrong loom' });
    await tap('Void it');
    await gone('Void it');
    await tap('Back');

    expect(await shown(/^Running/)).toBeOnTheScreen();
    expect(await shown(/^Downtime: 0\.0/)).toBeOnTheScreen();
  });
});

describe('a power cut', () => {
  const aHall = async () => {
    const { manager, loom, addLooms } = await server.aMill();
    const [first, second, third] = await addLooms(4, { hall: 'North' });
    for (const each of [loom, first, second]) await ok(manager.start(each));
    await ok(manager.startStoppage(third));
    await ok(manager.post('/stop-reasons', { label: 'Power cut' }));
    await openAs(server, manager);
    return manager;
  };

  const stopNorth = async () => {
    await aHall();
    await tap('Actions', 'Stop a hall');
    chooseHall('North');
    await tap('Power cut', 'Stop North');
  };

  it('stops a hall, and names the looms that it left alone', async () => {
    await stopNorth();

    expect(await shown('2 looms stopped')).toBeOnTheScreen();
    expect(screen.getByLabelText('Already stopped, left alone (1): M3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Idle, left alone (1): M4')).toBeOnTheScreen();
  });

  it('leaves the other halls running', async () => {
    await stopNorth();

    await tap('Done');

    expect(await shown(tile('L01', 'Running'))).toBeOnTheScreen();
  });

  it('is resumed in one action, which leaves other stoppages open', async () => {
    const manager = await aHall();
    await tap('Actions', 'Stop a hall', 'Power cut', 'Stop all looms', 'Done');
    server.passMinutes(10);

    await tap('Resume');

    await waitFor(async () => {
      const statuses = (await manager.floor()).looms.map(({ status }) => status);
      expect(statuses).toEqual(['running', 'running', 'running', 'stopped', 'idle']);
    });
  });

  it('can be entered afterwards', async () => {
    const manager = await aHall();
    await tap('Actions', 'Stop a hall', 'Power cut', 'Earlier');

    await fill({ From: '6.10', Until: '640' });
    await tap('Stop all looms', 'Done');

    expect((await manager.report()).reasons[0]).toMatchObject({
      label: 'Power cut',
      minutes: 4 * 30,
    });
  });
});

describe('a day off', () => {
  const aDayMarkedAfterwards = async () => {
    const { manager, loom } = await server.aMill({
      shifts: [{ name: 'A', start: '06:00', end: '14:00' }],
    });
    await ok(manager.count(loom, 259_200));
    await openAs(server, manager);
    await tap('Settings', 'Days off', 'Mark a day off');
    await fill({ Occasion: 'Festival' });
    server.setTime(at('20:00', '2027-01-12'));
    await tap('Save');
    await shown('Festival');
    return { bothDays: async () => (await manager.report({ from: TODAY })).efficiencyPct };
  };

  it('marked afterwards takes the closed day out of the report', async () => {
    const { bothDays } = await aDayMarkedAfterwards();

    expect(await bothDays()).toBe(90);
  });

  it('can be undone', async () => {
    const { bothDays } = await aDayMarkedAfterwards();

    await tap('Festival', 'Make it a working day');

    await shown('No days off');
    expect(await bothDays()).toBe(45);
  });
});

describe('a beam', () => {
  const aBeamWovenFrom = async () => {
    const { supervisor, loom } = await server.aMill();
    await openAs(server, supervisor);
    await tap(tile('L01'), 'Load a beam');
    await fill({ 'Style (optional)': 'Poplin', 'Metres of cloth on the beam (optional)': '60' });
    await tap('Save');
    await shown('Poplin');
    server.setTime(at('07:10'));
    await ok(supervisor.count(loom, 42_000));
  };

  it('shows its metres left', async () => {
    await aBeamWovenFrom();

    expect(await shown('57.0 of 60 m')).toBeOnTheScreen();
  });

  it('shows its run-out under “Running out”', async () => {
    await aBeamWovenFrom();

    await tap('Back', 'Actions', 'Running out');

    expect(await shown('57.0 m left Poplin')).toBeOnTheScreen();
    expect(await shown('10:20')).toBeOnTheScreen();
  });
});
