import {
  fill,
  gone,
  openAs,
  phoneOf,
  serverForFile,
  shown,
  startApp,
  tap,
  tile,
} from './support/app';
import { loseReply } from './support/network';

const server = serverForFile();
const { anEmail, call, ok } = backend;

describe('setting up', () => {
  const setUpInElevenSteps = async () => {
    const email = anEmail();
    await backend.signUp(server, { email });
    startApp(await phoneOf(server, { email }));
    const steps = [
      { 'Factory name': 'New Mill' },
      'Create factory',
      'Add looms',
      { Code: 'L01' },
      { 'Up to (optional)': 'L48' },
      { 'Rated picks/min': '600' },
      { 'Pick density': '60' },
      'Save',
      'Back',
      'Two shifts, from 08:00',
      'Add the usual weaving stop reasons',
    ];

    for (const step of steps) await (typeof step === 'string' ? tap(step) : fill(step));
  };

  it('takes under 25 taps for 48 looms and two shifts', async () => {
    await setUpInElevenSteps();

    expect(await shown(/^Idle\s48$/)).toBeOnTheScreen();
    await gone('Set up your shifts');
  });

  it('leaves the stop reasons ready for use', async () => {
    await setUpInElevenSteps();

    await tap(tile('L01'), 'Start stoppage');

    expect(await shown('Other')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  const openSettings = async (...labels) => {
    const mill = await server.aMill();
    await openAs(server, mill.manager);
    await tap('Settings', ...labels);
    return mill;
  };

  const save = async (fields) => {
    await fill(fields);
    await tap('Save');
  };

  it('store a density typed per inch as picks per metre', async () => {
    const { manager, loom } = await openSettings('Looms', 'L01', 'per inch');

    await save({ 'Pick density': '60' });

    expect(await shown('600 picks/min · 60 per inch')).toBeOnTheScreen();
    expect((await manager.detail(loom)).picksPerMetre).toBeCloseTo(2362.2047);
  });

  it('take a retired loom off the Floor', async () => {
    await openSettings('Looms', 'L01', 'Retire', 'Retire');
    await shown('Retired');

    await tap('Back', 'Floor');

    expect(await shown(/^No looms yet/)).toBeOnTheScreen();
  });

  it('name the limits of the rated speed', async () => {
    await openSettings('Looms', 'L01');

    await save({ 'Rated picks/min': '20' });

    expect(await shown('Use a whole number from 50 to 2000')).toBeOnTheScreen();
  });

  it('refuse a shift that overlaps another', async () => {
    await openSettings('Shifts', 'Add shift');

    await save({ Name: 'Extra', Starts: '9', Ends: '17.30' });

    expect(await shown(/^Shifts may not overlap: Extra, [AB]$/)).toBeOnTheScreen();
  });

  it('give a shift its weekdays', async () => {
    await openSettings('Shifts', 'B', 'Sun', 'Sat', 'Save');

    expect(await shown('14:00–22:00 · Mon, Tue, Wed, Thu, Fri')).toBeOnTheScreen();
  });

  it('change the factory’s name and target', async () => {
    await openSettings('UTC · Target 85.0%');

    await save({ 'Factory name': 'Renamed Mill', 'Efficiency target (%)': '82,5 %' });

    expect(await shown('UTC · Target 82.5%')).toBeOnTheScreen();
  });

  it('change all three alert rules', async () => {
    const { manager, loom, addGateway } = await server.aMill();
    await addGateway([loom]);
    await openAs(server, manager);
    await tap('Settings', 'Alert rules', 'Alert on a breakdown at once');

    await save({
      'Minutes stopped before an alert': '8',
      'Minutes of silence before a loom is offline': '20',
    });
    await gone('Save');

    expect(await ok(manager.get('/alert-rules'))).toEqual({
      stopMinutes: 8,
      offlineMinutes: 20,
      breakdownImmediate: false,
      escalateMinutes: null,
    });
  });

  it('add the usual defects with one tap', async () => {
    await openSettings('Defect types', 'Add the usual weaving defects');

    expect(await shown('Missing end')).toBeOnTheScreen();
  });

  it('create a gateway whose credential reports for the looms chosen', async () => {
    await openSettings('Gateways', 'Add gateway');
    await fill({ Name: 'Hall A' });
    await tap('Create credential');
    const credential = (await shown(/^wwg_/)).props.children;

    await tap('Choose its looms', 'L01, Manual', 'Save');
    await shown('1 loom · Last heard: never');

    const readings = [{ loom: 'L01', status: 'running', counter: 0 }];
    expect(
      await ok(call(server, 'POST', '/gateway/readings', { readings }, credential)),
    ).toMatchObject({ accepted: 1 });
  });

  it('show a gateway’s latest rejection', async () => {
    const { addGateway, loom } = await openSettings();
    await ok((await addGateway([loom])).send([{ loom: 'X9', status: 'running', counter: 0 }]));

    await tap('Gateways', 'Hall gateway');

    expect(await shown(/^X9: No loom with this code/)).toBeOnTheScreen();
  });

  it('revoke a gateway', async () => {
    const { addGateway, loom } = await openSettings();
    const gateway = await addGateway([loom]);

    await tap('Gateways', 'Hall gateway', 'Edit', 'Revoke', 'Revoke');
    await gone('Revoke');

    expect((await gateway.send([])).status).toBe(401);
  });
});

describe('an edit is kept', () => {
  const openLoom = async (settings) => {
    const mill = await server.aMill();
    await mill.addLooms(2, settings);
    await openAs(server, mill.manager);
    await tap('Settings', 'Looms');
    return async () => (await ok(mill.manager.get('/looms'))).slice(1);
  };

  it('that only mends the case of a hall', async () => {
    const looms = await openLoom({ hall: 'hall b' });

    await tap('M1');
    await fill({ 'Hall (optional)': 'Hall B' });
    await tap('Save');
    await gone('Save');

    expect(await looms()).toMatchObject([{ hall: 'Hall B' }, { hall: 'Hall B' }]);
  });

  it('that renames a hall', async () => {
    const looms = await openLoom({ hall: 'Hall B' });

    await tap('Rename a hall');
    await fill({ 'New name': 'North' });
    await tap('Save');
    await gone('Save');

    expect(await looms()).toMatchObject([{ hall: 'North' }, { hall: 'North' }]);
  });

  it('on a retired loom that is then brought back', async () => {
    const looms = await openLoom({ retired: true });

    await tap('M1');
    await fill({ 'Rated picks/min': '720' });
    await tap('Bring back');
    await gone('Save');

    expect((await looms())[0]).toMatchObject({ retired: false, ratedPicksPerMin: 720 });
  });
});

it('names the code in a range that is taken', async () => {
  await openAs(server, (await server.aMill()).manager);
  await tap('Settings', 'Looms', 'Add looms');

  await fill({
    Code: 'L00',
    'Up to (optional)': 'L05',
    'Rated picks/min': '600',
    'Pick density': '60',
  });
  await tap('Save');

  expect(await shown('A loom with this code already exists: L01')).toBeOnTheScreen();
});

it('adds all of a starter list although the network drops', async () => {
  const { manager } = await server.aMill();
  const { phone } = await openAs(server, manager);
  phone.disturb(/^POST/, loseReply);

  await tap('Settings', 'Defect types', 'Add the usual weaving defects');
  await shown(/^The server cannot be reached/);

  expect(await ok(manager.get('/defect-types'))).toHaveLength(10);
});

describe('a question comes before', () => {
  it('a manager steps down', async () => {
    await openAs(server, (await server.aMill()).manager);

    await tap('Settings', 'Users', /^Manager · /, 'Operator', 'Save');

    expect(await shown('Stop being a manager?')).toBeOnTheScreen();
  });

  it('a gateway’s credential is closed', async () => {
    await openAs(server, (await server.aMill()).manager);
    await tap('Settings', 'Gateways', 'Add gateway');
    await fill({ Name: 'Hall A' });
    await tap('Create credential');
    await shown(/^wwg_/);

    await tap('Close');

    expect(await shown('Have you copied the credential?')).toBeOnTheScreen();
  });

  it('ticked looms are left behind', async () => {
    await openAs(server, (await server.aMill()).manager);

    await tap('Actions', 'Assign looms', 'L01, No operator', 'Back');

    expect(await shown('Discard what you entered?')).toBeOnTheScreen();
  });
});
