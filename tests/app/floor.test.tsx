import { screen, waitFor } from '@testing-library/react-native';

import { CardGrid } from '@/components/layout/CardGrid';
import * as floorHooks from '@/services/floor/hooks';

import { fill, gone, openAs, serverForFile, shown, tap, tile } from './support/app';

const server = serverForFile();
const { at, ok } = backend;

const codesOnFloor = () =>
  screen
    .getAllByLabelText(/^\w+ · (Idle|Running|Stopped)/)
    .map(({ props }) => props.accessibilityLabel.split(' ')[0]);

describe('the Floor', () => {
  it('shows a tile’s code, status, minutes, efficiency and speed', async () => {
    const { manager, loom } = await server.aMill();
    await ok(manager.start(loom, { at: at('06:48') }));
    await ok(manager.count(loom, 27_018));

    await openAs(server, manager);

    expect(
      await shown('L01 · Running · 12 min · 75.1% · 450 picks/min · Counted 07:00'),
    ).toBeOnTheScreen();
    expect(await shown(/^Floor efficiency: 75\.1%/)).toBeOnTheScreen();
  });

  it('says “No count yet” in place of 0.0%', async () => {
    const { manager, loom } = await server.aMill();
    await ok(manager.start(loom));

    await openAs(server, manager);

    expect(await shown(tile('L01', 'Running · 0 min · No count yet'))).toBeOnTheScreen();
  });

  it('puts L2 before L10', async () => {
    const { manager, addLoom } = await server.aMill();
    await addLoom('L10');
    await addLoom('L2');

    await openAs(server, manager);

    expect(codesOnFloor()).toEqual(['L01', 'L2', 'L10']);
  });

  it('filters by status', async () => {
    const { manager, addLoom } = await server.aMill();
    await ok(manager.startStoppage(await addLoom('L02')));
    await openAs(server, manager);

    await tap(/^Stopped\s1$/);

    expect(codesOnFloor()).toEqual(['L02']);
  });

  it('filters by hall', async () => {
    const { manager, addLoom } = await server.aMill();
    await addLoom('N1', { hall: 'North' });
    await openAs(server, manager);

    await tap('Filter by hall', 'North');

    expect(codesOnFloor()).toEqual(['N1']);
  });

  it('shows the efficiency of the chosen hall', async () => {
    const { manager, loom, addLoom } = await server.aMill();
    await ok(manager.count(loom, 36_000));
    await ok(manager.count(await addLoom('N1', { hall: 'North' }), 18_000));
    await openAs(server, manager);

    await tap('Filter by hall', 'North');

    expect(await shown(/^North: 50\.0%/)).toBeOnTheScreen();
  });

  it('puts the looms that need attention first', async () => {
    const { manager, loom, addLooms } = await server.aMill();
    const [briefly, long] = await addLooms(2);
    await ok(manager.start(loom));
    await ok(manager.startStoppage(briefly, { at: at('06:50') }));
    await ok(manager.startStoppage(long, { at: at('06:20') }));
    await openAs(server, manager);

    await tap('Actions', 'Needs attention');

    // The list moves its cells without reordering them.
    expect(screen.UNSAFE_getByType(CardGrid).props.ids).toEqual([long.id, briefly.id, loom.id]);
  });

  it('goes to a loom by its number', async () => {
    const { manager, addLooms } = await server.aMill();
    await addLooms(200);
    await openAs(server, manager);

    await tap('Go to a loom', ...'147', 'M147');

    await shown('This shift');
    expect(await shown('M147')).toBeOnTheScreen();
  });

  it('mounts only the tiles in view, of 2,000', async () => {
    const { manager, addLooms } = await server.aMill();
    await addLooms(2000);

    await openAs(server, manager);

    await shown(/^Idle\s2001$/);
    expect(codesOnFloor().length).toBeLessThan(50);
  });

  it.each([
    ['tile', []],
    ['cell', ['Overview']],
  ])('draws one %s again for one status event, of 2,000', async (_name, labels) => {
    const { manager, loom, addLooms } = await server.aMill();
    const [other] = await addLooms(2000);
    let requests = 0;
    const counted = (request) => {
      requests += 1;
      return httpAdapter(request).finally(() => (requests -= 1));
    };
    await openAs(server, manager, { httpAdapter: counted });
    await tap(...labels);
    await ok(manager.start(other));
    await shown(tile('M1', 'Running'));
    await waitFor(() => expect(requests).toBe(0));
    // Each tile reads its loom once whenever it is drawn.
    const drawn = jest.spyOn(floorHooks, 'useLoom');

    await ok(manager.startStoppage(loom));
    await shown(tile('L01', 'Stopped'));

    expect(drawn.mock.calls).toEqual([[loom.id]]);
    drawn.mockRestore();
  });
});

describe('Loom detail', () => {
  it('stops a loom for a breakdown', async () => {
    await openAs(server, (await server.aMill()).supervisor);

    await tap(tile('L01'), 'Start stoppage', 'Warp break', 'Breakdown', 'Confirm stop');

    await gone('Confirm stop');
    expect(await shown('Breakdown · 0 min')).toBeOnTheScreen();
  });

  it('ends a stoppage', async () => {
    const { supervisor, loom } = await server.aMill();
    await ok(supervisor.startStoppage(loom, { kind: 'breakdown' }));
    await openAs(server, supervisor);
    server.passMinutes(4);

    await tap(tile('L01'), 'End stoppage');

    expect(await shown('Running · 0 min')).toBeOnTheScreen();
    expect(await shown(/^Downtime: 4\.0 min/)).toBeOnTheScreen();
  });

  it('sets a loom idle', async () => {
    const { supervisor, loom } = await server.aMill();
    await ok(supervisor.start(loom));
    await openAs(server, supervisor);

    await tap(tile('L01'), 'Set idle', 'Yes, set idle');

    expect(await shown('Idle · 0 min')).toBeOnTheScreen();
  });

  it('starts an idle loom', async () => {
    const { supervisor, loom } = await server.aMill();
    await ok(supervisor.idle(loom));
    await openAs(server, supervisor);

    await tap(tile('L01'), 'Start loom');

    expect(await shown('Running · 0 min')).toBeOnTheScreen();
  });

  it('describes its charts, reasons and operator in words', async () => {
    const { supervisor, operator, loom, assign } = await server.aMill();
    await assign(operator, [loom]);
    await ok(supervisor.startStoppage(loom, { at: at('06:10'), endAt: at('06:25') }));
    await ok(supervisor.count(loom, 27_000));
    await openAs(server, supervisor);

    await tap(tile('L01'));

    expect(await shown('Status timeline: Running 45 min, Stopped 15 min')).toBeOnTheScreen();
    expect(await shown(/At best 600 picks per minute, against a rated 600/)).toBeOnTheScreen();
    expect(await shown(/Warp break/)).toBeOnTheScreen();
    expect(await shown('Test Operator')).toBeOnTheScreen();
  });

  const saveTwiceTheCapacity = async () => {
    const { phone } = await openAs(server, (await server.aMill()).supervisor);
    await tap(tile('L01'), 'Log production');
    await fill({ 'Picks woven': '72000' });
    await tap('Save');
    return phone;
  };

  it('asks “Is this right?” about a count above 100%', async () => {
    await saveTwiceTheCapacity();

    expect(await shown('72,000 picks would put L01 at 200.0% for this shift.')).toBeOnTheScreen();
  });

  it('saves nothing when that question is answered with no', async () => {
    const phone = await saveTwiceTheCapacity();

    await tap('No, change it');
    await waitFor(async () => expect(await shown('Save')).toBeEnabled());

    expect(phone.callsTo('POST /production')).toBe(0);
  });
});

describe('a stoppage with no reason', () => {
  const twoLongAndAShortOne = async () => {
    const { supervisor, addLooms, addGateway } = await server.aMill();
    const { send } = await addGateway(await addLooms(3));
    await ok(
      send(
        Object.entries({ M1: '06:50', M2: '06:55', M3: '06:59' }).flatMap(([loom, time]) => [
          { loom, status: 'running', counter: 0, at: at('06:49') },
          { loom, status: 'stopped', counter: 600, at: at(time) },
        ]),
      ),
    );
    await openAs(server, supervisor);
    return supervisor;
  };

  it('is on the Floor’s to-do line if it lasted two minutes', async () => {
    await twoLongAndAShortOne();

    expect(await shown('To do · 2')).toBeOnTheScreen();
  });

  it('shares one reason with others that are ticked', async () => {
    const supervisor = await twoLongAndAShortOne();

    await tap(
      'To do · 2',
      'Needs a reason',
      'Choose M1',
      'Choose M2',
      'Give 2 stoppages one reason',
      'Warp break',
    );

    await waitFor(async () =>
      expect((await supervisor.report()).reasons[0]).toMatchObject({
        label: 'Warp break',
        minutes: 15,
      }),
    );
  });
  it('gets one in two taps from “Needs a reason”', async () => {
    const { supervisor, loom, addGateway } = await server.aMill();
    await ok(
      (await addGateway([loom])).send([
        { loom: 'L01', status: 'running', counter: 0, at: at('06:50') },
        { loom: 'L01', status: 'stopped', counter: 600, at: at('06:51') },
      ]),
    );
    await openAs(server, supervisor);
    await tap('Actions', 'Needs a reason');

    await tap('Since 06:51', 'Warp break');

    expect(await shown('Every longer stoppage has a reason')).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await supervisor.report()).reasons).toMatchObject([
        { label: 'Warp break', minutes: 9 },
      ]),
    );
  });
});
