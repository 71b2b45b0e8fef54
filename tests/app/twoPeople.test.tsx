import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fill, followAtOnce, gone, openAs, shown, tap } from './support/app';
import { drop } from './support/network';
import { aWorkingMill, serverForFile } from './support/server';

const server = serverForFile();
const { at, ok } = backend;

beforeEach(followAtOnce);

const A_STOP_SINCE_0651 = [
  { loom: 'L01', status: 'running', counter: 0, at: at('06:50') },
  { loom: 'L01', status: 'stopped', counter: 600, at: at('06:51') },
];

describe('an open screen follows a change made elsewhere:', () => {
  const count = ({ manager, loom }) => ok(manager.count(loom, 9000));

  it.each([
    ['Reports', ['Reports'], 'No production recorded for this selection', count, 'Picks: 9,000'],

    [
      'Users',
      ['Settings', 'Users'],
      'Test Operator',
      (mill) => mill.addMember('operator', 'Newcomer'),
      'Newcomer',
    ],
    ['Looms', ['Settings', 'Looms'], /^600 picks\/min/, (mill) => mill.addLoom('L77'), 'L77'],
  ])('%s', async (_name, labels, before, change, after) => {
    const mill = await server.aMill();
    await openAs(server, mill.supervisor);
    await tap(...labels);
    await shown(before);

    await change(mill);

    expect(await shown(after)).toBeOnTheScreen();
  });

  it('Running out', async () => {
    const { manager, supervisor, loom, addLoom } = await server.aMill();
    const loadBeam = ({ id }, lengthMetres) =>
      ok(manager.write(`/looms/${id}/beams`, { lengthMetres }));
    await loadBeam(await addLoom('L02'), 90);
    await openAs(server, supervisor);
    await tap('Actions', 'Running out');
    await shown('90.0 m left');

    await loadBeam(loom, 60);

    expect(await shown('60.0 m left')).toBeOnTheScreen();
  });

  it('Needs a reason', async () => {
    const { supervisor, loom, addGateway } = await server.aMill();
    const gateway = await addGateway([loom]);
    await openAs(server, supervisor);
    await tap('Actions', 'Needs a reason');
    await shown('Every longer stoppage has a reason');

    await ok(gateway.send(A_STOP_SINCE_0651));

    expect(await shown('Since 06:51')).toBeOnTheScreen();
  });

  it('Machine analytics', async () => {
    const mill = await server.aMill();
    await count(mill);
    await openAs(server, mill.supervisor);
    await tap('Reports', 'Machine analytics');
    await shown(/0\.0 stops/);

    await count(mill);

    expect(await shown('50.0%')).toBeOnTheScreen();
  });
});

describe('an open report', () => {
  const openedAtSeven = async () => {
    const mill = await server.aMill();
    await ok(mill.manager.count(mill.loom, 9000));
    const { phone } = await openAs(server, mill.manager);
    await tap('Reports');
    await shown('Picks: 9,000');
    return { ...mill, phone };
  };

  it('says how old it is when it cannot be fetched again', async () => {
    const { manager, loom, phone } = await openedAtSeven();
    phone.disturb('GET /reports', drop);
    server.passMinutes(5);

    await ok(manager.count(loom, 500));

    expect(await shown('As of 07:00. Try again')).toBeOnTheScreen();
  });

  it('is exported with fresh figures', async () => {
    const { manager, loom, phone } = await openedAtSeven();
    phone.silenceSockets();
    await ok(manager.count(loom, 777));

    await tap('Export', 'Share as PDF');
    await gone('Share as PDF');

    expect(phone.sharing.sharePdf.mock.lastCall[1]).toContain('9,777');
  });
});

describe('a form leaves standing what a colleague changed while it was open:', () => {
  it('a loom’s speed', async () => {
    const { manager, loom } = await server.aMill();
    await openAs(server, manager);
    await tap('Settings', 'Looms', 'L01');
    await fill({ 'Hall (optional)': 'North' });
    await ok(manager.patch(`/looms/${loom.id}`, { ratedPicksPerMin: 720 }));

    await tap('Save');
    await gone('Save');

    expect(await manager.detail(loom)).toMatchObject({ hall: 'North', ratedPicksPerMin: 720 });
  });

  it('an alert rule', async () => {
    const { manager } = await server.aMill();
    await openAs(server, manager);
    await tap('Settings', 'Alert rules');
    await fill({ 'Minutes stopped before an alert': '8' });
    await ok(manager.patch('/alert-rules', { offlineMinutes: 30 }));

    await tap('Save');
    await gone('Save');

    expect(await ok(manager.get('/alert-rules'))).toMatchObject({
      stopMinutes: 8,
      offlineMinutes: 30,
    });
  });
});

it('shows a supervisor the reason that was given since they opened the stop', async () => {
  const mill = await server.aMill();
  const { manager, loom } = mill;
  const weft = await ok(manager.post('/stop-reasons', { label: 'Weft break' }));
  const gateway = await mill.addGateway([mill.loom]);
  await ok(gateway.send(A_STOP_SINCE_0651));
  await openAs(server, mill.supervisor);
  await tap('Actions', 'Needs a reason', 'Since 06:51');
  const [{ id }] = await manager.stoppages(loom);
  await ok(manager.patch(`/stoppages/${id}`, { reasonId: weft.id }));

  await tap('Warp break');

  expect(
    await shown('Someone has given this stop a reason since you looked: Weft break'),
  ).toBeOnTheScreen();
});

describe('the second half of a double tap', () => {
  /** Presses at one spot, with the phone's clock held, as the two halves of a double tap are. */
  const pressAtOnce = async (label, pageY) => {
    const control = await shown(label);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(1);
    fireEvent.press(control, { nativeEvent: { pageX: 100, pageY } });
    clock.mockRestore();
  };

  it('on End stop does not open Stop', async () => {
    const { operator, loom } = await aWorkingMill(server);
    await ok(operator.startStoppage(loom, { at: at('06:50') }));
    await openAs(server, operator);

    await pressAtOnce('End stop: L01', 100);
    await pressAtOnce('Stop: L01', 100);

    expect(screen.queryByText('Confirm stop')).toBeNull();
  });

  it('on Resume does not start a second hall', async () => {
    const { manager, reason, addLoom } = await server.aMill();
    for (const hall of ['North', 'South']) {
      await ok(manager.start(await addLoom(hall, { hall })));
      await ok(manager.write('/floor-stops', { hall, reasonId: reason.id, at: at('06:50') }));
    }
    await openAs(server, manager);

    await pressAtOnce('Resume', 300);
    await waitFor(() => expect(screen.getAllByLabelText('Resume')).toHaveLength(1));
    await pressAtOnce('Resume', 300);
    await gone('Waiting');

    expect((await manager.floor()).looms.filter(({ status }) => status === 'stopped')).toHaveLength(
      1,
    );
  });

  it('on Acknowledge does not resolve the alert', async () => {
    const { manager, loom } = await server.aMill();
    await ok(manager.startStoppage(loom, { kind: 'breakdown' }));
    const { phone } = await openAs(server, manager);
    await tap('Alerts, 1 open', 'Breakdown on L01');

    await pressAtOnce('Acknowledge', 500);
    await shown('Test Manager · 07:00');
    await pressAtOnce('Resolve', 500);
    await tap('Back');

    expect(phone.callsTo(/^PATCH \/alerts/)).toBe(1);
  });
});
