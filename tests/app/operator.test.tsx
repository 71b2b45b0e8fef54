import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fill, gone, logPicks, openAs, serverForFile, shown, tap, tapKeys } from './support/app';

const server = serverForFile();
const { at, ok, TODAY } = backend;

const anOperatorAtWork = async () => {
  const mill = await server.aMill();
  await mill.assign(mill.operator, [mill.loom]);
  await ok(mill.operator.start(mill.loom));
  return mill;
};

describe('My Looms', () => {
  it('ends a stop with one tap', async () => {
    const { operator, loom } = await anOperatorAtWork();
    await ok(operator.startStoppage(loom, { at: at('06:57') }));
    await openAs(server, operator);

    await tap('End stop: L01');

    await waitFor(async () =>
      expect(await operator.detail(loom)).toMatchObject({ status: 'running', downtimeMinutes: 3 }),
    );
  });

  it('saves once on a double tap', async () => {
    const { operator, loom } = await anOperatorAtWork();
    await openAs(server, operator);
    await tap('Log: L01');
    await tapKeys('500');

    const save = await shown('Save');
    fireEvent.press(save);
    fireEvent.press(save);
    await gone('Save');
    await gone('Waiting');

    expect((await operator.detail(loom)).picks).toBe(500);
  });

  it('asks before a closing count is entered a second time', async () => {
    const { operator, loom, shifts } = await anOperatorAtWork();
    server.setTime(at('14:10'));
    await ok(operator.count(loom, 9000, { shiftId: shifts.A.id, date: TODAY }));
    await openAs(server, operator);
    await shown('Counted 14:00 · 3.1%');

    await logPicks('9000');

    expect(await shown('Count it again?')).toBeOnTheScreen();
  });

  it('refuses an impossible count at once, with no connection', async () => {
    const { phone } = await openAs(server, (await anOperatorAtWork()).operator);
    phone.goOffline();

    await logPicks('9900000');

    expect(await shown('That is more than any loom can weave in this shift')).toBeOnTheScreen();
  });

  it('can end a stoppage that someone else logged while this phone was offline', async () => {
    const { operator, supervisor, loom } = await anOperatorAtWork();
    const { phone } = await openAs(server, operator);
    phone.goOffline();
    await ok(supervisor.startStoppage(loom));
    server.setTime(at('07:05'));
    await tap('Stop: L01', 'Warp break', 'Confirm stop');
    await gone('Confirm stop');
    server.setTime(at('07:10'));
    await tap('End stop: L01');
    await shown('Stop: L01');
    phone.goOnline();

    await tap('2 not sent', 'L01 · Stoppage · Warp break', 'End that stoppage at 07:10 instead');

    await waitFor(async () =>
      expect(await supervisor.stoppages(loom)).toMatchObject([
        { startAt: at('07:00'), endAt: at('07:10') },
      ]),
    );
  });

  it('raises a quality issue, which becomes an alert', async () => {
    const { manager, operator } = await anOperatorAtWork();
    await ok(manager.post('/defect-types', { label: 'Float' }));
    await openAs(server, operator);

    await tap('Quality issue: L01', 'Float', '2', 'Decimal point', '5', 'Raise issue');
    await tap('Alerts, 1 open', 'Quality issue on L01');

    expect(await shown('2.5 m')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Acknowledge')).toBeNull();
  });

  it('shows a new assignment by itself', async () => {
    const { operator, loom, assign } = await server.aMill();
    await openAs(server, operator);

    await assign(operator, [loom]);

    expect(await shown('Start: L01')).toBeOnTheScreen();
  });

  it('shows the looms of a later shift without buttons', async () => {
    const { operator, loom, assign, shifts } = await server.aMill();
    await assign(operator, [loom], { shiftId: shifts.B.id });

    await openAs(server, operator);

    expect(await shown('Yours from 14:00')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/: L01$/)).toBeNull();
  });

  it('keeps the looms of a run that just ended, for their count alone', async () => {
    const { operator } = await anOperatorAtWork();
    server.setTime(at('14:20'));

    await openAs(server, operator);

    expect(await shown('Log: L01')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Stop: L01')).toBeNull();
  });

  it('gives a count to the run that just ended when that lacks its closing count', async () => {
    const { manager, operator, loom, assign, shifts } = await anOperatorAtWork();
    await assign(operator, [loom], { shiftId: shifts.B.id });
    server.setTime(at('14:20'));
    await openAs(server, operator);

    await logPicks('900');
    await waitFor(async () =>
      expect((await manager.report({ shiftId: shifts.A.id })).picks).toBe(900),
    );
  });

  it('lets whoever started a stop end it after the bell', async () => {
    const { manager, operator, loom } = await anOperatorAtWork();
    server.setTime(at('13:55'));
    await ok(operator.startStoppage(loom));
    server.setTime(at('14:05'));
    await openAs(server, operator);

    await tap('End stop: L01');

    await waitFor(async () => expect((await manager.detail(loom)).status).toBe('running'));
  });

  it('says when the next assigned shift starts', async () => {
    const { operator, loom, assign } = await server.aMill();
    await assign(operator, [loom], { date: '2027-01-14' });

    await openAs(server, operator);

    expect(await shown('Your next shift is A, from Jan 14, 06:00.')).toBeOnTheScreen();
  });
});

describe('Assignments', () => {
  const assigned = ({ supervisor, shifts }, date) =>
    ok(supervisor.get(`/assignments?date=${date}&shiftId=${shifts.A.id}`));

  it('give a range of looms to an operator, repeating daily', async () => {
    const mill = await server.aMill();
    await mill.addLooms(5);
    await openAs(server, mill.supervisor);

    await tap(
      'Actions',
      'Assign looms',
      'Operator',
      'Test Operator',
      'Range',
      'M2, No operator',
      'M4, No operator',
      'Assign 3 looms',
      'Assign',
    );
    await shown('Saved');

    expect(await assigned(mill, '2027-01-12')).toHaveLength(3);
    expect(await shown('3 looms have no operator')).toBeOnTheScreen();
  });

  it('give a hall for one day only', async () => {
    const mill = await server.aMill();
    await mill.addLooms(2, { hall: 'North' });
    await openAs(server, mill.supervisor);

    await tap(
      'Actions',
      'Assign looms',
      'Select all: North',
      'Assign 2 looms',
      'Test Operator',
      'This day only',
      'Assign',
    );
    await shown('Saved');

    expect(await assigned(mill, TODAY)).toHaveLength(2);
    expect(await assigned(mill, '2027-01-12')).toEqual([]);
  });

  it('move all of an operator’s looms, whose count so far stays with that operator', async () => {
    const mill = await anOperatorAtWork();
    await mill.addMember('operator', 'Relief Operator');
    await openAs(server, mill.supervisor);

    await tap(
      'Actions',
      'Assign looms',
      'L01, Test Operator · this day',
      'Operator',
      'Test Operator',
    );
    await tap('Move all of Test Operator’s looms to…', 'Relief Operator', 'Log production: L01');
    await fill({ 'Picks woven': '30000' });
    await tap('Save');
    await gone('Picks woven');
    await tap('Hand over');

    expect(await shown(/^L01, Relief Operator/)).toBeOnTheScreen();
    expect((await mill.manager.report()).operators).toMatchObject([
      { name: 'Test Operator', picks: 30_000 },
    ]);
  });
});
