import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakePush } from '@/dev/phone/fakePush';
import { alertPageArrived } from '@/services/redux/snapshot';

import {
  fill,
  openAs,
  phoneOf,
  pushIsRegistered,
  serverForFile,
  shown,
  startApp,
  tap,
  tile,
} from './support/app';
import { phoneFor } from './support/phone';
import { runAs } from './support/runtime';

const server = serverForFile();
const { ok, PASSWORD } = backend;

const aBreakdown = async () => {
  const mill = await server.aMill();
  await ok(mill.manager.startStoppage(mill.loom, { kind: 'breakdown', note: 'Belt snapped' }));
  const [alert] = await mill.manager.alerts();
  return { ...mill, alert };
};

describe('an alert', () => {
  it('is acknowledged on its own screen, which then says by whom', async () => {
    await openAs(server, (await aBreakdown()).supervisor);

    await tap('Alerts, 1 open', 'Breakdown on L01', 'Acknowledge');

    expect(await shown('Test Supervisor · 07:00')).toBeOnTheScreen();
    expect(await shown('Belt snapped')).toBeOnTheScreen();
  });

  it('is resolved by the button under a swipe, and can then be looked up', async () => {
    await openAs(server, (await aBreakdown()).supervisor);
    await tap('Alerts, 1 open');

    fireEvent.press(await screen.findByLabelText('Resolve', { includeHiddenElements: true }));
    await shown('No active alerts');

    await tap('Resolved');
    expect(await shown('Breakdown on L01')).toBeOnTheScreen();
  });

  it('is acknowledged by a screen reader’s action', async () => {
    await openAs(server, (await aBreakdown()).supervisor);
    await tap('Alerts, 1 open');

    fireEvent(await shown('Breakdown on L01'), 'accessibilityAction', {
      nativeEvent: { actionName: 'acknowledged' },
    });

    expect(await shown('Acknowledged')).toBeOnTheScreen();
  });

  it('can be read after a start with no network', async () => {
    const { phone, app } = await openAs(server, (await aBreakdown()).supervisor);
    app.unmount();
    phone.goOffline();

    startApp(phone);
    await tap('Alerts, 1 open', 'Breakdown on L01');

    expect(await shown('Belt snapped')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  const aSilentGateway = async () => {
    const { supervisor, addLooms, addGateway } = await server.aMill();
    await addGateway(await addLooms(120));
    server.passMinutes(10);
    await server.runRules();
    await openAs(server, supervisor);
    await tap('Alerts, 1 open');
    return supervisor;
  };

  it('has one row for a gateway’s 120 looms', async () => {
    await aSilentGateway();

    expect(await screen.findAllByText(/offline$/)).toHaveLength(1);
  });

  it('acknowledges such a row as a whole', async () => {
    const supervisor = await aSilentGateway();

    await tap(/offline$/, 'Acknowledge');

    await waitFor(async () => expect(await supervisor.alerts('?state=open')).toEqual([]));
  });

  it('is filtered by type', async () => {
    const { supervisor, addLooms } = await server.aMill();
    for (const loom of await addLooms(6))
      await ok(supervisor.startStoppage(loom, { kind: 'breakdown' }));
    await openAs(server, supervisor);

    await tap('Alerts, 6 open', 'Filter by type', 'Quality issues');

    expect(await shown('No such alerts')).toBeOnTheScreen();
  });

  it('keeps its later pages when the floor is fetched again', async () => {
    const { supervisor, addLooms } = await server.aMill();
    for (const loom of await addLooms(55))
      await ok(supervisor.startStoppage(loom, { kind: 'breakdown' }));
    const { runtime, state, settle } = await runAs(server, supervisor);
    const cursor = state().snapshot.alerts.nextCursor;
    runtime.store.dispatch(
      alertPageArrived(await ok(supervisor.get(`/alerts?groups=whole&cursor=${cursor}`))),
    );

    await settle();

    expect(state().snapshot.alerts.items).toHaveLength(55);
  });
});

describe('a tapped push', () => {
  it('opens its alert', async () => {
    const { supervisor, alert } = await aBreakdown();
    const { phone } = await openAs(server, supervisor);

    act(() => phone.push.openAlert(alert.id));

    expect(await shown('Belt snapped')).toBeOnTheScreen();
  });

  it('opens its alert from a cold start', async () => {
    const { supervisor, alert } = await aBreakdown();
    const phone = await phoneOf(server, supervisor);

    phone.push.openAlert(alert.id);
    startApp(phone);

    expect(await shown('Belt snapped')).toBeOnTheScreen();
  });

  it('opens its alert after a sign-in', async () => {
    const { supervisor, alert } = await aBreakdown();
    const phone = phoneFor(server);
    phone.push.openAlert(alert.id);
    startApp(phone);

    await fill({ 'E-mail': supervisor.email, Password: PASSWORD });
    await tap('Sign in');

    expect(await shown('Belt snapped')).toBeOnTheScreen();
  });

  it('opens the list if it stands for several alerts', async () => {
    const { phone } = await openAs(server, (await aBreakdown()).supervisor);
    await tap(tile('L01'));

    act(() => phone.push.openAlert());

    expect(await shown(/^Swipe an alert left/)).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  it('says how to allow denied notifications', async () => {
    await openAs(server, (await server.aMill()).supervisor, { push: fakePush('denied') });

    await tap('Settings', 'Profile');

    expect(await shown('Notifications are blocked')).toBeOnTheScreen();
    expect(await shown('Open settings')).toBeOnTheScreen();
  });

  it('leaves the Alerts tab working when notifications are denied', async () => {
    await openAs(server, (await aBreakdown()).supervisor, { push: fakePush('denied') });

    await tap('Alerts, 1 open');

    expect(await shown('Breakdown on L01')).toBeOnTheScreen();
  });

  it('turns pushes off', async () => {
    const { supervisor, loom } = await server.aMill();
    const { phone } = await openAs(server, supervisor);
    await pushIsRegistered(server, phone);

    await tap('Settings', 'Profile', 'Notifications');
    await waitFor(() => expect(screen.getByLabelText('Notifications')).not.toBeChecked());
    await ok(supervisor.startStoppage(loom, { kind: 'breakdown' }));

    expect(await server.pushesTo(phone.push.token)).toEqual([]);
  });

  it('says so when the server has no push relay', async () => {
    const { supervisor } = await server.aMill();
    const withoutRelay = jest.replaceProperty(server.services, 'push', null);
    await openAs(server, supervisor);

    await tap('Settings', 'Profile');

    expect(await shown(/^Push is not set up/)).toBeOnTheScreen();
    withoutRelay.restore();
  });
});
