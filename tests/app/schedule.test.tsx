import { act } from '@testing-library/react-native';

import { fill, openAs, shown, tap } from './support/app';
import { aWorkingMill, serverForFile } from './support/server';

const server = serverForFile();
const { at, ok } = backend;

describe('“From now” is preselected', () => {
  const assignAgain = async (handedTo, caption) => {
    const mill = await aWorkingMill(server);
    const relief = await mill.addMember('operator', 'Relief');
    await mill.assign(handedTo(relief), [mill.loom], { from: at('10:00') });
    server.setTime(at('10:15'));
    await openAs(server, mill.supervisor);
    await tap('Actions', 'Assign looms', caption, 'Assign 1 loom', 'Relief');
  };

  it('for a loom that has had no operator since mid-shift', async () => {
    await assignAgain(() => null, 'L01, No operator');

    expect(await shown('From now')).toBeChecked();
  });

  it('for a loom that is given again to the operator who took it over', async () => {
    await assignAgain((relief) => relief, /^L01, Relief/);

    expect(await shown('From now')).toBeChecked();
  });
});

it('changes the hours of two shifts in one save', async () => {
  const { manager } = await server.aMill({
    shifts: [
      { name: 'Day', start: '08:00', end: '20:00' },
      { name: 'Night', start: '20:00', end: '08:00' },
    ],
  });
  await openAs(server, manager);
  await tap('Settings', 'Shifts', 'Change all hours');

  await fill({
    'Day · Starts': '7',
    'Day · Ends': '19',
    'Night · Starts': '19',
    'Night · Ends': '7',
  });
  await tap('Save');

  expect(await shown('19:00–07:00 · Every day')).toBeOnTheScreen();
});

it('asks before a day off ends the shift under way', async () => {
  const { manager } = await aWorkingMill(server);
  const { phone } = await openAs(server, manager);
  await tap('Settings', 'Days off', 'Mark a day off');
  await fill({ Occasion: 'Festival' });
  // The sheet offers tomorrow, which now becomes today.
  server.setTime(at('07:00', '2027-01-12'));
  act(() => phone.goOnline());

  await tap('Save');

  expect(await shown('End A now?')).toBeOnTheScreen();
  expect(await ok(manager.get('/days-off'))).toEqual([]);
});

it('tells namesakes apart when looms are assigned', async () => {
  const { manager } = await server.aMill();
  await ok(manager.post('/members', { name: 'Asha', staffNumber: '41' }));
  await ok(manager.post('/members', { name: 'Asha', staffNumber: '42' }));
  await openAs(server, manager);

  await tap('Actions', 'Assign looms', 'Operator');

  expect(await shown('Asha (42)')).toBeOnTheScreen();
});
