import { act, waitFor } from '@testing-library/react-native';

import { fill, gone, openAs, shown, tap, tile } from './support/app';
import { aWorkingMill, serverForFile } from './support/server';

const server = serverForFile();
const { at, ok, TODAY } = backend;

/** In shift A, L01 wove 108 of 144 m. */
const afterTheBell = async (time = '14:20') => {
  const mill = await aWorkingMill(server);
  server.setTime(at(time));
  const run = { shiftId: mill.shifts.A.id, date: TODAY };
  await ok(mill.manager.startStoppage(mill.loom, { at: at('08:00'), endAt: at('09:30') }));
  await ok(mill.manager.count(mill.loom, 216_000, run));
  return { ...mill, run };
};

describe('the brief', () => {
  it('names the loom that lost most, and why', async () => {
    await openAs(server, (await afterTheBell()).manager);

    await tap('Reports', 'Shift brief');

    expect(await shown('−36.0 m')).toBeOnTheScreen();
    expect(await shown('Warp break · 1 h 30 min')).toBeOnTheScreen();
  });

  it('opens a loom on that shift', async () => {
    await openAs(server, (await afterTheBell()).manager);

    await tap('Reports', 'Shift brief', '−36.0 m');

    expect(await shown('Picks: 216,000')).toBeOnTheScreen();
  });

  it('is opened by its push', async () => {
    const { manager, run } = await afterTheBell();
    const { phone } = await openAs(server, manager);

    act(() => phone.push.openAlert(undefined, run));

    expect(await shown('Metres: 108.0')).toBeOnTheScreen();
  });

  it('is shared as a PDF in which a note stays text', async () => {
    const { manager, run } = await afterTheBell();
    await ok(manager.write('/handover-notes', { ...run, text: 'Keep <b> dry' }));
    const { phone } = await openAs(server, manager);

    await tap('Reports', 'Shift brief', 'Share as PDF');

    await waitFor(() =>
      expect(phone.sharing.sharePdf.mock.lastCall[1]).toContain('Keep &lt;b&gt; dry'),
    );
  });
});

it('a handover note that is written offline reaches the next supervisor’s Floor', async () => {
  const { supervisor, addMember } = await afterTheBell('14:02');
  const { app: nextApp } = await openAs(server, await addMember('supervisor', 'Next Supervisor'));
  const { phone } = await openAs(server, supervisor);
  phone.goOffline();

  await tap('Actions', 'Handover note');
  await fill({ 'Your note for the next shift': 'Watch L01' });
  await tap('Save');
  await gone('Save');
  phone.goOnline();

  expect(await nextApp.findByText('Watch L01')).toBeTruthy();
});

it('Loom detail steps back to the shift before', async () => {
  await openAs(server, (await afterTheBell()).manager);

  await tap(tile('L01'), 'Previous');

  expect(await shown('Picks: 216,000')).toBeOnTheScreen();
});

it('a note that is written just after the bell can be on the shift under way', async () => {
  const { supervisor, shifts } = await aWorkingMill(server);
  server.setTime(at('14:20'));
  await openAs(server, supervisor);

  await tap('Actions', 'Handover note', 'B, under way');
  await fill({ 'Your note for the next shift': 'Yarn is short' });
  await tap('Save');

  await waitFor(async () =>
    expect((await ok(supervisor.get('/floor/plan'))).handoverNotes).toMatchObject([
      { shiftId: shifts.B.id },
    ]),
  );
});

it('the brief says when a count of its shift is doubtful', async () => {
  const { manager, loom } = await aWorkingMill(server);
  server.setTime(at('13:55'));
  await ok(manager.count(loom, 500_000));
  server.setTime(at('14:20'));
  await openAs(server, manager);

  await tap('Reports', 'Shift brief');

  expect(await shown('1 figure is still doubtful')).toBeOnTheScreen();
});

it('a note on the shift that ended is not copied to the one under way', async () => {
  const { supervisor, shifts } = await aWorkingMill(server);
  await ok(
    supervisor.write('/handover-notes', { shiftId: shifts.A.id, date: TODAY, text: 'Oil L01' }),
  );
  server.setTime(at('14:20'));
  await openAs(server, supervisor);

  await tap('Actions', 'Handover note', 'B, under way');

  expect(await shown('Your note for the next shift')).toHaveDisplayValue('');
});
