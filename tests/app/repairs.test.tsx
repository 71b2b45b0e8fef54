import { waitFor } from '@testing-library/react-native';

import { fill, gone, openAs, shown, tap, tile } from './support/app';
import { aWorkingMill, serverForFile } from './support/server';

const server = serverForFile();
const { ok } = backend;

const withAFitter = async () => {
  const mill = await aWorkingMill(server);
  const fitter = await mill.addMember('operator', 'Test Fitter');
  await ok(mill.manager.patch(`/members/${fitter.userId}`, { fitter: true }));
  return { ...mill, fitter };
};

/** The operator has logged it, and the fitter has its alert open. */
const aBreakdown = async () => {
  const mill = await withAFitter();
  const { app: operatorsApp } = await openAs(server, mill.operator);
  await tap('Stop: L01', 'Warp break', 'Breakdown', 'Confirm stop');
  await gone('Confirm stop');
  await gone('Waiting');
  server.passMinutes(6);
  const { phone } = await openAs(server, mill.fitter);
  await tap('Alerts, 1 open', 'Breakdown on L01');
  return { ...mill, phone, operatorsApp };
};

const repairIt = async () => {
  await tap('I’m on it');
  await gone('I’m on it');
  server.passMinutes(8);
  await tap('Repaired');
  await fill({ 'Part (optional)': 'V-belt' });
  await tap('Save');
  await gone('Save');
};

it('a manager marks a member as a fitter', async () => {
  const { manager, operator } = await server.aMill();
  await openAs(server, manager);

  await tap('Settings', 'Users', 'Test Operator', 'Fitter', 'Save');

  await waitFor(async () => expect((await ok(operator.get('/me'))).fitter).toBe(true));
});

describe('a breakdown', () => {
  it('shows its operator who is on it', async () => {
    const { operatorsApp } = await aBreakdown();

    await tap('I’m on it');

    expect(await operatorsApp.findByText(/^Test Fitter is on it/)).toBeTruthy();
  });

  it('goes from the operator to the fitter to the loom’s history', async () => {
    const { manager } = await aBreakdown();
    await repairIt();
    await openAs(server, manager);

    await tap(tile('L01', 'Running'), 'Counts and stoppages', 'Repairs');

    expect(
      await shown(/Test Fitter · Came in 6 min · Repaired in 8 min · V-belt/),
    ).toBeOnTheScreen();
  });

  it('that is repaired with no connection keeps its times', async () => {
    const { manager, phone } = await aBreakdown();
    phone.goOffline();
    await repairIt();

    server.passMinutes(30);
    phone.goOnline();

    await waitFor(async () =>
      expect(await manager.report({}, '/reports/repairs')).toMatchObject({
        minutesToCome: 6,
        minutesToRepair: 8,
      }),
    );
  });

  it('is counted in Machine analytics', async () => {
    const { manager } = await aBreakdown();
    await repairIt();
    await openAs(server, manager);

    await tap('Reports', 'Machine analytics', 'Reasons and repairs');

    expect(await shown('Came in 6 min · Repaired in 8 min')).toBeOnTheScreen();
  });
});

it('a fitter takes a whole hall’s breakdown in one tap', async () => {
  const { manager, operator, reason, addLoom } = await aWorkingMill(server);
  await ok(manager.start(await addLoom('L02')));
  await ok(manager.patch(`/members/${operator.userId}`, { fitter: true }));
  await ok(manager.write('/floor-stops', { reasonId: reason.id, kind: 'breakdown' }));
  await openAs(server, operator);

  await tap(/^Alerts/, /^2 looms broken down/, 'I’m on it');

  await waitFor(async () =>
    expect((await manager.floor()).looms.map(({ fitterName }) => fitterName)).toEqual([
      'Test Operator',
      'Test Operator',
    ]),
  );
});
