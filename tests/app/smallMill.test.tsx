import { screen } from '@testing-library/react-native';

import { openAs, shown, tap, tile } from './support/app';
import { aWorkingMill, serverForFile } from './support/server';

const server = serverForFile();
const { ok } = backend;

const saying = (words) => [...screen.queryAllByText(words), ...screen.queryAllByLabelText(words)];

const aSmallMill = async () => {
  const mill = await aWorkingMill(server);
  await mill.addLooms(11);
  await openAs(server, mill.manager);
  return mill;
};

const addGateway = (mill) => mill.addGateway([mill.loom]);
const addLoom = (mill) => mill.addLoom('L13');
const loadBeam = ({ manager, loom }) =>
  ok(manager.write(`/looms/${loom.id}/beams`, { lengthMetres: 60 }));
const addFitter = ({ manager, operator }) =>
  ok(manager.patch(`/members/${operator.userId}`, { fitter: true }));

const RECORDS = [tile('L01'), 'Counts and stoppages'];

describe.each([
  { words: 'Needs a reason', way: ['Actions'], beside: 'Assign looms', need: addGateway },
  { words: 'Running out', way: ['Actions'], beside: 'Assign looms', need: loadBeam },
  { words: 'Go to a loom', way: [], beside: 'Shift-end counts', need: addLoom },
  { words: 'Repairs', way: RECORDS, beside: 'Idle time', need: addFitter },
  {
    words: 'Minutes of silence before a loom is offline',
    way: ['Settings', 'Alert rules'],
    beside: 'Minutes stopped before an alert',
    need: addGateway,
  },
])('“$words”', ({ words, way, beside, need }) => {
  it('is not shown to a mill of 12 hand-counted looms', async () => {
    await aSmallMill();

    await tap(...way);

    await shown(beside);
    expect(saying(words)).toHaveLength(0);
  });

  it('appears as soon as the mill has a use for it', async () => {
    const mill = await aSmallMill();
    await tap(...way);

    await need(mill);

    expect(await shown(words)).toBeOnTheScreen();
  });
});

it('new looms are started all at once', async () => {
  const { manager, addLooms } = await server.aMill();
  await addLooms(11);
  await openAs(server, manager);

  await tap('Actions', 'Start 12 new looms', 'Start them');

  expect(await shown('Running 12')).toBeOnTheScreen();
});
